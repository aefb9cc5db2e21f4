import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/theme/theme';

interface SegmentBarProps {
  /** Each segment's width is its share of the summed values. */
  segments: { value: number; color: string }[];
  height?: number;
}

/** Decorative: the figures that it shows must also appear as text. */
export function SegmentBar({ segments, height = 8 }: SegmentBarProps) {
  const visibleSegments = segments.filter(({ value }) => value > 0);
  return (
    <View aria-hidden style={[styles.bar, { height }, !visibleSegments.length && styles.empty]}>
      {visibleSegments.map(({ value, color }, index) => (
        <View key={index} style={{ flex: value, backgroundColor: color }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radius.pill },
  empty: { backgroundColor: colors.track },
});
