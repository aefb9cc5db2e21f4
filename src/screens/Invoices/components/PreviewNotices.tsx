import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import type { DateRange } from '@/domain/dates';
import { getScope, hasTimeToCheck, type InvoicePreview } from '@/domain/invoices';
import { useFormat } from '@/hooks/useFormat';

import { ExclusionNotice } from './ExclusionNotice';

interface PreviewNoticesProps {
  preview: InvoicePreview;
  onPeriodChange: (period: DateRange) => void;
}

/** What a manager should know before issuing. */
export function PreviewNotices({ preview, onPeriodChange }: PreviewNoticesProps) {
  const { earlierUnbilled, hourlyDays } = preview;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const convertedCount = preview.volumeTickets.filter((ticket) => ticket.billableTons).length;
  const dayToCheckCount = hourlyDays.filter(hasTimeToCheck).length;

  return (
    <>
      {preview.exclusions.length > 0 && <ExclusionNotice preview={preview} />}
      {hourlyDays.length > 0 && (
        <Notice
          icon={Clock}
          tone={dayToCheckCount ? 'warning' : 'accent'}
          message={
            dayToCheckCount
              ? t('invoices.preview.hourlyToCheck', { count: dayToCheckCount })
              : t('invoices.preview.hourly', { count: hourlyDays.length })
          }
          onPress={() => navigation.navigate('InvoiceHours', getScope(preview))}
        />
      )}
      {convertedCount > 0 && (
        <Notice
          icon={Scale}
          tone="accent"
          message={t('invoices.preview.converted', { count: convertedCount })}
          onPress={() => navigation.navigate('InvoiceTons', getScope(preview))}
        />
      )}
      {earlierUnbilled && (
        <Notice
          icon={CalendarClock}
          tone="accent"
          message={t('invoices.preview.earlier', {
            count: earlierUnbilled.ticketCount,
            date: formatDate(earlierUnbilled.firstWorkDate),
          })}
          onPress={() =>
            onPeriodChange({ start: earlierUnbilled.firstWorkDate, end: preview.periodEnd })
          }
        />
      )}
    </>
  );
}
