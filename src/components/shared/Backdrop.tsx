import { LinearGradient } from 'expo-linear-gradient';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, Path, Stop, LinearGradient as SvgGradient } from 'react-native-svg';

import { colors } from '@/theme/theme';

export function Backdrop({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  return (
    <LinearGradient colors={colors.backdrop} style={[styles.backdrop, style]}>
      {children}
    </LinearGradient>
  );
}

/** The faint hills and crane behind a top-level title. */
export function Skyline({ top }: { top: number }) {
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[styles.skyline, { top }]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 190" preserveAspectRatio="none">
        <Defs>
          <SvgGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="#B4C9E8" stopOpacity={0.36} />
            <Stop offset="1" stopColor="#B4C9E8" stopOpacity={0} />
          </SvgGradient>
        </Defs>
        <Path
          d="M0 84l36-16 44 22 62-18 44-30 40 22 22-36 56 46 40-22 46 34v104H0z"
          fill={`url(#${gradientId})`}
        />
        <Path
          d="M0 104c50-18 96-8 140 0s90-2 130-8 84 0 120 14v80H0z"
          fill={`url(#${gradientId})`}
        />
        <Path
          d="M336 98V10M342 98V10M342 86l-6-10 6-10-6-10 6-10-6-10 6-10M270 18h96M339 2l27 16M339 2l-60 16M286 18v24M281 43h10v5h-10z"
          fill="none"
          stroke="#B4C9E8"
          strokeOpacity={0.6}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  skyline: { position: 'absolute', left: 0, right: 0, height: 190, pointerEvents: 'none' },
});
