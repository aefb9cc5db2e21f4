import { View } from 'react-native';

import type { MapProps } from './types';

export function DeviceMap({ style }: MapProps) {
  return <View style={style} />;
}
