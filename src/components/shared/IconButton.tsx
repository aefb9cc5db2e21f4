import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, shadows, tones, touchTarget } from '@/theme/theme';

import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { color: colors.text, style: { backgroundColor: colors.surface } },
  floating: { color: colors.text, style: { backgroundColor: colors.surface, ...shadows.floating } },
  field: { color: colors.text, style: { backgroundColor: colors.field } },
  primary: { color: colors.textInverse, style: { backgroundColor: tones.accent.color } },
  plain: { color: colors.textSecondary, style: {} },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: number;
  isLoading?: boolean;
  disabled?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { icon: Icon, label, onPress, isLoading, disabled } = props;
  const { variant = 'surface', size = touchTarget.minimum } = props;
  const { color, style } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, style, { width: size, height: size }, disabled && styles.disabled]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon size={22} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  disabled: { opacity: 0.45 },
});
