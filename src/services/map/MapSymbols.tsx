/** The parts that every map adapter draws alike. */
import { StyleSheet, Text, View } from 'react-native';

import { colors, radius, spacing, touchTarget, typography } from '@/theme/theme';

import type { MapCircle } from './types';

export const CIRCLE_STROKE_WIDTH = 2;
export const LINE_WIDTH = 4;
export const CIRCLE_LABEL_HEIGHT = 30;
export const Z_INDEXES = { label: 1, marker: 2, cluster: 3, raisedMarker: 4 };

/** `color` is a six-digit hex color. */
export function getCircleFill(color: string): string {
  return `${color}24`;
}

export function ClusterSymbol({ count }: { count: number }) {
  return (
    <View style={styles.cluster}>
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
    width: touchTarget.minimum,
    height: touchTarget.minimum,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
  count: { ...typography.bodyStrong, color: colors.textInverse },
  labelFrame: { justifyContent: 'flex-end', height: CIRCLE_LABEL_HEIGHT },
  label: {
    maxWidth: 160,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.small,
    backgroundColor: colors.surface,
  },
});
