import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Minus from 'lucide-react-native/icons/minus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { Column, Row } from '@/components/shared/Layout';
import { Notice } from '@/components/shared/Notice';
import type { HourlyDay } from '@/domain/invoices';
import { useFormat } from '@/hooks/useFormat';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { joinDetails } from '@/i18n/formatter';
import { getData, type Schemas } from '@/services/api/client';

function DeductionRow({ deduction }: { deduction: Schemas['PendingDeductionOut'] }) {
  const { id, reason, seconds } = deduction;
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const api = useApi();
  const params = { path: { deduction_id: id } };
  const { save, isSaving } = useSave({
    request: () => getData(api.DELETE('/hourly-deductions/{deduction_id}', { params })),
  });

  return (
    <Row>
      <Column fill>
        <AppText variant="bodyMedium">
          {t('invoices.hours.deducted', { duration: formatDuration(seconds) })}
        </AppText>
        <AppText variant="caption">{reason}</AppText>
      </Column>
      <IconButton
        icon={Trash2}
        variant="field"
        label={t('invoices.hours.removeDeduction', { reason })}
        isLoading={isSaving}
        onPress={save}
      />
    </Row>
  );
}

interface HourlyDayCardProps {
  day: HourlyDay;
  timeZone: string;
  onDeduct: () => void;
}

export function HourlyDayCard({ day, timeZone, onDeduct }: HourlyDayCardProps) {
  const { t } = useTranslation();
  const { formatDuration, formatTime, formatWeekdayDate } = useFormat();
  const span = `${formatTime(day.startedAt, timeZone)} – ${formatTime(day.endedAt, timeZone)}`;

  return (
    <Card>
      <Column>
        <Row justify="space-between" wrap>
          <AppText variant="bodyStrong">{t('common.truck', { number: day.truckNumber })}</AppText>
          <AppText variant="bodyStrong">{formatDuration(day.unbilledSeconds)}</AppText>
        </Row>
        <AppText variant="caption">{joinDetails(formatWeekdayDate(day.workDate), span)}</AppText>
      </Column>
      {day.earlyMinutes > 0 && (
        <Notice
          icon={AlarmClock}
          message={t('invoices.hours.early', {
            duration: formatDuration(day.earlyMinutes * 60),
            time: formatTime(day.requestedStartAt, timeZone),
          })}
        />
      )}
      {day.gaps.map(({ startedAt, endedAt }) => (
        <Notice
          key={startedAt}
          icon={CirclePause}
          message={t('invoices.hours.gap', {
            start: formatTime(startedAt, timeZone),
            end: formatTime(endedAt, timeZone),
            duration: formatDuration((Date.parse(endedAt) - Date.parse(startedAt)) / 1000),
          })}
        />
      ))}
      {day.deductions.map((deduction) => (
        <DeductionRow key={deduction.id} deduction={deduction} />
      ))}
      {day.deductibleMinutes > 0 && (
        <Button
          size="small"
          variant="tinted"
          icon={Minus}
          label={t('invoices.hours.deduct')}
          onPress={onDeduct}
        />
      )}
    </Card>
  );
}
