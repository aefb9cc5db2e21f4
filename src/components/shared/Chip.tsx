import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, radius, spacing, tones, touchTarget, type Tone } from '@/theme/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  count?: number;
  icon?: LucideIcon;
  tone?: Tone;
  size?: 'regular' | 'driver';
  /** On a white card or sheet, where a white chip would not show. */
  isOnSurface?: boolean;
}

export function Chip(props: ChipProps) {
  const { label, isSelected, onPress, count, icon: Icon, tone = 'neutral' } = props;
  const isDriverSize = props.size === 'driver';
  const textColor = isSelected ? colors.textInverse : colors.text;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        props.isOnSurface && styles.onSurface,
        isDriverSize && styles.driver,
        isSelected && styles.selected,
      ]}
    >
      {Icon && <Icon size={16} color={isSelected ? textColor : tones[tone].color} />}
      <AppText variant={isDriverSize ? 'bodyMedium' : 'label'} color={textColor} numberOfLines={1}>
        {count === undefined ? label : `${label} ${count}`}
      </AppText>
    </Touchable>
  );
}

/** A row of chips that scrolls to the screen's edges, through the parent's side padding. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: 280,
    minHeight: touchTarget.minimum,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  onSurface: { backgroundColor: colors.field },
  driver: { minHeight: touchTarget.driver, paddingHorizontal: spacing.lg + spacing.xs },
  selected: { backgroundColor: colors.text },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
