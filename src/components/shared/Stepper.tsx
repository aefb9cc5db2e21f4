import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { Field, fieldStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';

interface StepperProps extends FieldProps {
  value: number;
  /** Defaults to the bare number. */
  valueText?: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
  ...field
}: StepperProps) {
  const { t } = useTranslation();
  return (
    <Field {...field}>
      <View style={[fieldStyles.box, styles.box]}>
        <IconButton
          icon={Minus}
          label={t('common.decrease', { label: field.label })}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <AppText aria-live="polite" variant="heading">
          {valueText ?? value}
        </AppText>
        <IconButton
          icon={Plus}
          label={t('common.increase', { label: field.label })}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between', padding: spacing.xs, paddingHorizontal: 6 },
});
