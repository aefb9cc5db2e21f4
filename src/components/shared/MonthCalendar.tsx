import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { addCalendarDays, type CalendarDate, type DateRange } from '@/domain/dates';
import { useFormat } from '@/hooks/useFormat';
import { colors, radius, tones, touchTarget } from '@/theme/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

const A_SUNDAY = '2023-01-01';
const WEEKDAYS = Array.from({ length: 7 }, (_, index) => addCalendarDays(A_SUNDAY, index));

interface MonthCalendarProps {
  selection: DateRange | null;
  today: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

function NoHeader() {
  return null;
}

export function MonthCalendar(props: MonthCalendarProps) {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const [month, setMonth] = useState(props.selection?.start ?? props.today);

  function moveMonth(monthCount: number): void {
    setMonth(lightFormat(addMonths(parseISO(month), monthCount), 'yyyy-MM-dd'));
  }

  return (
    <Column>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t('common.calendar.previousMonth')}
          onPress={() => moveMonth(-1)}
        />
        <AppText variant="bodyStrong">
          {formatInstant(month, { month: 'long', year: 'numeric', timeZone: 'UTC' })}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('common.calendar.nextMonth')}
          onPress={() => moveMonth(1)}
        />
      </Row>
      <Row aria-hidden style={styles.weekdays}>
        {WEEKDAYS.map((date) => (
          <AppText key={date} variant="small" align="center" style={styles.weekday}>
            {formatInstant(date, { weekday: 'short', timeZone: 'UTC' })}
          </AppText>
        ))}
      </Row>
      <Calendar
        key={month}
        current={month}
        hideExtraDays
        customHeader={NoHeader}
        theme={{ weekVerticalMargin: 0 }}
        style={styles.calendar}
        dayComponent={({ date }) => date && <Day date={date.dateString} {...props} />}
      />
    </Column>
  );
}

function Day(props: MonthCalendarProps & { date: CalendarDate }) {
  const { date, selection, today, minDate = date, maxDate = date, onSelect } = props;
  const { formatDate } = useFormat();
  const isEdge = date === selection?.start || date === selection?.end;
  const isSelected = !!selection && selection.start <= date && date <= selection.end;
  const isDisabled = date < minDate || date > maxDate;

  return (
    <Touchable
      role="radio"
      aria-label={formatDate(date, { month: 'long' })}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        date === today && styles.today,
        isSelected && styles.selected,
        isEdge && styles.edge,
        isDisabled && styles.disabled,
      ]}
    >
      <AppText variant="bodyMedium" color={isEdge ? colors.textInverse : colors.text}>
        {Number(date.slice(-2))}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  weekdays: { gap: 0, paddingVertical: 6 },
  weekday: { flex: 1 },
  // Six weeks high, so that the sheet keeps its height from month to month.
  calendar: { minHeight: 6 * touchTarget.minimum, paddingLeft: 0, paddingRight: 0 },
  day: {
    width: touchTarget.minimum,
    height: touchTarget.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { borderWidth: 1.5, borderColor: tones.accent.color },
  selected: { backgroundColor: tones.accent.tint },
  edge: { backgroundColor: tones.accent.color },
  disabled: { opacity: 0.35 },
});
