import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet } from 'react-native';

import { colors, spacing, tones, touchTarget } from '@/theme/theme';

import { AppText } from './AppText';
import { Column } from './Layout';
import { Touchable } from './Touchable';

const ICONS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface OptionRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  description?: string;
  isChecked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function OptionRow({
  role,
  label,
  description,
  isChecked,
  disabled,
  onPress,
}: OptionRowProps) {
  const Icon = ICONS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled]}
    >
      <Column fill>
        <AppText variant="bodyMedium">{label}</AppText>
        {description ? <AppText variant="caption">{description}</AppText> : null}
      </Column>
      <Icon size={24} color={isChecked ? tones.accent.color : colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.driver,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: 0.45 },
});
