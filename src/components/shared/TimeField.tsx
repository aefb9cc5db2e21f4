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
  /** A wall-clock time as `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps) {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { locale, formatClockTime } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...field}
        icon={Clock}
        valueText={formatClockTime(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={field.label} onClose={() => setIsOpen(false)}>
          <Column align="center">
            <TimePicker
              value={value}
              locale={locale}
              accessibilityLabel={field.label}
              onChange={onChange}
            />
          </Column>
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
