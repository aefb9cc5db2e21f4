import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, shadows, spacing, tones, touchTarget } from '@/theme/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: colors.textInverse, style: { backgroundColor: tones.accent.color } },
  secondary: {
    color: colors.text,
    style: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  },
  tinted: { color: tones.accent.color, style: { backgroundColor: tones.accent.tint } },
  plain: { color: tones.accent.color, style: {} },
  danger: { color: colors.textInverse, style: { backgroundColor: tones.danger.color } },
  dangerTinted: { color: tones.danger.color, style: { backgroundColor: tones.danger.tint } },
} as const;

const SIZES = {
  small: { minHeight: touchTarget.minimum, iconSize: 17, text: 'bodyStrong' },
  regular: { minHeight: touchTarget.regular, iconSize: 20, text: 'button' },
  driver: { minHeight: touchTarget.driver, iconSize: 20, text: 'button' },
  driverMain: { minHeight: touchTarget.driverMain, iconSize: 26, text: 'heading' },
} as const;

export interface ButtonProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  isLoading?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its siblings. */
  fill?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, icon: Icon, isLoading, disabled, fill, style } = props;
  const { variant = 'primary', size = 'regular' } = props;
  const { color, style: variantStyle } = VARIANTS[variant];
  const { minHeight, iconSize, text } = SIZES[size];

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        variantStyle,
        { minHeight },
        size === 'driverMain' && variant === 'primary' && shadows.action,
        fill && styles.fill,
        disabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Icon && <Icon size={iconSize} color={color} />
      )}
      <AppText variant={text} color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  fill: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
