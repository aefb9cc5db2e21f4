import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useRuntime';

import { Button } from './Button';
import { PickerField, type FieldProps } from './Field';
import { Column } from './Layout';
import { Sheet } from './Sheet';

interface TimeFieldProps extends FieldProps {
  /** A wall-clock time as `HH:mm`, or an empty string before one is chosen. */
  value: string;
  /** Where the picker starts while `value` is empty. */
  suggestedValue?: string;
  onChange: (time: string) => void;
}

export function TimeField({ value, suggestedValue, onChange, ...field }: TimeFieldProps) {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { locale, formatClockTime } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const pickerValue = value || suggestedValue || '07:00';

  function confirmTime(): void {
    setIsOpen(false);
    onChange(pickerValue);
  }

  return (
    <>
      <PickerField
        {...field}
        icon={Clock}
        valueText={value ? formatClockTime(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={field.label} onClose={() => setIsOpen(false)}>
          <Column align="center">
            <TimePicker
              value={pickerValue}
              locale={locale}
              accessibilityLabel={field.label}
              onChange={onChange}
            />
          </Column>
          <Button label={t('common.done')} onPress={confirmTime} />
        </Sheet>
      )}
    </>
  );
}
