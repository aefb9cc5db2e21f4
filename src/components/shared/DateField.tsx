import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getToday, type CalendarDate, type DateRange } from '@/domain/dates';
import { useFormat } from '@/hooks/useFormat';

import { Button } from './Button';
import { PickerField, type FieldProps } from './Field';
import { MonthCalendar } from './MonthCalendar';
import { Sheet } from './Sheet';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  /** Decides which date is today. */
  timeZone: string;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
}

export function DateField(props: DateFieldProps) {
  const { value, timeZone, minDate, maxDate, onChange, onClear, ...field } = props;
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...field}
        icon={CalendarDays}
        valueText={value ? formatRelativeDate(value, timeZone) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={field.label} onClose={() => setIsOpen(false)}>
          <MonthCalendar
            selection={value ? { start: value, end: value } : null}
            today={getToday(timeZone)}
            minDate={minDate}
            maxDate={maxDate}
            onSelect={(date) => {
              setIsOpen(false);
              onChange(date);
            }}
          />
          {onClear && value ? (
            <Button
              variant="secondary"
              label={t('common.clear')}
              onPress={() => {
                setIsOpen(false);
                onClear();
              }}
            />
          ) : null}
        </Sheet>
      )}
    </>
  );
}

interface DateRangeSheetProps {
  title: string;
  value: DateRange | null;
  timeZone: string;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

/** Picks a range with two taps, in either order. */
export function DateRangeSheet({ title, value, timeZone, onChange, onClose }: DateRangeSheetProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const [range, setRange] = useState(value);
  const [anchor, setAnchor] = useState<CalendarDate | null>(null);

  function selectDate(date: CalendarDate): void {
    const other = anchor ?? date;
    setRange(other < date ? { start: other, end: date } : { start: date, end: other });
    setAnchor(anchor ? null : date);
  }

  function confirmRange(): void {
    onClose();
    if (range) onChange(range);
  }

  return (
    <Sheet title={title} subtitle={t('common.calendar.pickFirstDay')} onClose={onClose}>
      <MonthCalendar selection={range} today={getToday(timeZone)} onSelect={selectDate} />
      <Button
        label={range ? `${t('common.done')} · ${formatDateRange(range)}` : t('common.done')}
        disabled={!range}
        onPress={confirmRange}
      />
    </Sheet>
  );
}
