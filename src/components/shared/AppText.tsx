import { Text, type TextProps } from 'react-native';

import { colors, MAX_FONT_SCALE, typography } from '@/theme/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  /** Defaults to the secondary color for `label`, `caption` and `small`. */
  color?: string;
  align?: 'center' | 'right';
}

const SECONDARY_VARIANTS = ['label', 'caption', 'small'];

export function AppText({ variant = 'body', color, align, style, ...props }: AppTextProps) {
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? colors.textSecondary : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: color ?? defaultColor, textAlign: align }, style]}
      {...props}
    />
  );
}
