import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/shared/Chip';
import { DateField } from '@/components/shared/DateField';
import { Column, Row } from '@/components/shared/Layout';
import { addCalendarDays, getToday, type CalendarDate } from '@/domain/dates';
import { useFormat } from '@/hooks/useFormat';

interface WorkDateFieldProps {
  value: CalendarDate;
  timeZone: string;
  onChange: (date: CalendarDate) => void;
}

/** A date picker with shortcuts for the two usual dates. */
export function WorkDateField({ value, timeZone, onChange }: WorkDateFieldProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const today = getToday(timeZone);

  return (
    <Column gap="sm">
      <DateField
        label={t('dispatch.form.date')}
        hint={value < today ? t('dispatch.form.pastDate') : undefined}
        timeZone={timeZone}
        value={value}
        onChange={onChange}
      />
      <Row wrap>
        {[today, addCalendarDays(today, 1)].map((date) => (
          <Chip
            key={date}
            isOnSurface
            label={formatRelativeDate(date, timeZone)}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
      </Row>
    </Column>
  );
}
