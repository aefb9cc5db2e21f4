/** The parts that every map adapter draws alike. */
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, radius, spacing, touchTarget, typography } from '@/theme/theme';

import type { ColorShare } from './colorShares';
import type { MapCircle } from './types';

export const CIRCLE_STROKE_WIDTH = 2;
export const LINE_WIDTH = 4;
export const CIRCLE_LABEL_HEIGHT = 30;
export const Z_INDEXES = { label: 1, marker: 2, cluster: 3, raisedMarker: 4 };

const CLUSTER_SIZE = touchTarget.minimum;
const RING_WIDTH = 6;
const RING_RADIUS = CLUSTER_SIZE / 2 - RING_WIDTH / 2 - 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** `color` is a six-digit hex color. */
export function getCircleFill(color: string): string {
  return `${color}24`;
}

/** The number of merged markers, inside a ring of their colors. */
export function ClusterSymbol({ count, shares }: { count: number; shares: ColorShare[] }) {
  return (
    <View style={styles.cluster}>
      <Svg width={CLUSTER_SIZE} height={CLUSTER_SIZE} style={styles.ring}>
        {shares.map(({ color, start, length }) => (
          <Circle
            key={color}
            cx={CLUSTER_SIZE / 2}
            cy={CLUSTER_SIZE / 2}
            r={RING_RADIUS}
            fill="none"
            stroke={color}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[length * RING_LENGTH, RING_LENGTH]}
            strokeDashoffset={-start * RING_LENGTH}
          />
        ))}
      </Svg>
      <Text allowFontScaling={false} style={styles.count}>
        {count}
      </Text>
    </View>
  );
}

/** Hangs from the circle's southern edge. */
export function CircleLabel({ circle }: { circle: MapCircle }) {
  return (
    <View style={styles.labelFrame}>
      <View style={styles.label}>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[typography.badge, { color: circle.color }]}
        >
          {circle.label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cluster: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CLUSTER_SIZE,
    height: CLUSTER_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  ring: { position: 'absolute' },
  count: { ...typography.bodyStrong, color: colors.text },
  labelFrame: { justifyContent: 'flex-end', height: CIRCLE_LABEL_HEIGHT },
  label: {
    maxWidth: 160,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.small,
    backgroundColor: colors.surface,
  },
});
