import { View } from 'react-native';

import type { MapProps } from '@/services/map/types';

export function FakeMap({ style }: MapProps) {
  return <View style={style} />;
}
