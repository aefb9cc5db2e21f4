import { memo, useImperativeHandle } from 'react';
import { Pressable, Text } from 'react-native';

import type { MapMarker, MapProps } from '@/services/map/types';

/** Records the camera moves of every FakeMap. */
export const fakeCamera = { fitTo: jest.fn(), centerOn: jest.fn() };

const FakeMarker = memo(function FakeMarker({ marker }: { marker: MapMarker }) {
  return (
    <Pressable role="button" aria-label={marker.accessibilityLabel} onPress={marker.onPress}>
      {marker.content}
    </Pressable>
  );
});

/** Lists its markers and circle labels. Tap it with `fireEvent.press(map, { lat, lng })`. */
export function FakeMap({ ref, accessibilityLabel, circles, markers, onPress }: MapProps) {
  useImperativeHandle(ref, () => fakeCamera);
  return (
    <Pressable accessible={false} aria-label={accessibilityLabel} onPress={onPress as () => void}>
      {circles?.map(({ id, label }) => (
        <Text key={id}>{label}</Text>
      ))}
      {markers?.map((marker) => (
        <FakeMarker key={marker.id} marker={marker} />
      ))}
    </Pressable>
  );
}
