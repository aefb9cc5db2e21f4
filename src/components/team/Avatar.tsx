import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { radius, tones } from '@/theme/theme';

const SIZES = {
  regular: { diameter: 40, text: 'bodyStrong' },
  large: { diameter: 56, text: 'heading' },
} as const;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([initial = '']) => initial.toUpperCase()).join('');
}

export function Avatar({ name, size = 'regular' }: { name: string; size?: keyof typeof SIZES }) {
  const { diameter, text } = SIZES[size];
  return (
    <View aria-hidden style={[styles.circle, { width: diameter, height: diameter }]}>
      <AppText variant={text} color={tones.accent.color} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tones.accent.tint,
  },
});
