import type { TimePickerProps } from '@/services/timePicker/types';
import { colors, fonts } from '@/theme/theme';

export function PreviewTimePicker({ value, accessibilityLabel, onChange }: TimePickerProps) {
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        padding: 24,
        border: 0,
        fontFamily: fonts.semibold,
        fontSize: 32,
        color: colors.text,
      }}
    />
  );
}
