import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { colors, radius, spacing, tones, touchTarget } from '@/theme/theme';

import { AppText } from './AppText';
import { Column } from './Layout';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  hint?: string;
  /** A translation key, or a sentence that is already translated. */
  error?: string;
}

export function FieldError({ error }: Pick<FieldProps, 'error'>) {
  const { t } = useTranslation();
  const message = error && t(error, { defaultValue: error, nsSeparator: false });

  // On a phone, the alert role alone announces nothing.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText role="alert" variant="label" color={tones.danger.color}>
      {message}
    </AppText>
  );
}

/** A control with its label above and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      <FieldError error={error} />
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </Column>
  );
}

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A field that opens a picker. */
export function PickerField({ valueText, icon: Icon, onPress, ...field }: PickerFieldProps) {
  const { t } = useTranslation();
  const text = valueText ?? t('common.field.choose');
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        onPress={onPress}
        style={[fieldStyles.box, !!field.error && fieldStyles.invalid]}
      >
        {Icon && <Icon size={20} color={tones.accent.color} />}
        <AppText color={valueText ? colors.text : colors.textSecondary} style={styles.value}>
          {text}
        </AppText>
        {!Icon && <ChevronDown size={20} color={colors.textSecondary} />}
      </Touchable>
    </Field>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: touchTarget.regular,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: tones.accent.color },
  invalid: { borderColor: tones.danger.color },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  value: { flex: 1, paddingVertical: spacing.sm },
});
