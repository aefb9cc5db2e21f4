import { View } from 'react-native';

import type { MapProps } from '@/services/map/types';

export function PreviewMap({ style }: MapProps) {
  return <View style={style} />;
}
