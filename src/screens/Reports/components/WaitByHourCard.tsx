import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Stat } from '@/components/shared/Details';
import { Column, Row } from '@/components/shared/Layout';
import { useFormat } from '@/hooks/useFormat';
import type { Report } from '@/hooks/useReport';

import { ColumnChart } from './ColumnChart';

const MIN_COLUMN_WIDTH = 26;
const SECONDS_PER_HOUR = 3600;

/** Requires at least one entry in `hours`. */
export function WaitByHourCard({ report: { hours, overall } }: { report: Report }) {
  const { t } = useTranslation();
  const { formatDuration, formatHour, formatNumber } = useFormat();
  const longest = hours.reduce((a, b) => (b.averageWaitSeconds > a.averageWaitSeconds ? b : a));
  const columns = hours.map(({ hour, averageWaitSeconds }) => ({
    key: String(hour),
    // "6 AM" on two lines, so that a working day fits without scrolling.
    label: formatHour(hour).replace(/\s/, '\n').replace(/[. ]/g, ''),
    value: averageWaitSeconds,
    valueText: formatNumber(Math.round(averageWaitSeconds / 60)),
    isMuted: hour !== longest.hour,
  }));
  const waitingHours = (overall.totalWaitSeconds ?? 0) / SECONDS_PER_HOUR;

  return (
    <Card>
      <Column>
        <AppText role="heading" variant="bodyStrong">
          {t('reports.waitByHour.title')}
        </AppText>
        <AppText variant="caption">{t('reports.waitByHour.caption')}</AppText>
      </Column>
      <ColumnChart columns={columns} minColumnWidth={MIN_COLUMN_WIDTH} />
      <Row align="flex-start">
        <Stat
          value={formatNumber(waitingHours, { maximumFractionDigits: 1 })}
          label={t('reports.waitByHour.total')}
        />
        <Stat
          value={formatDuration(longest.averageWaitSeconds)}
          label={t('reports.waitByHour.longest', { hour: formatHour(longest.hour) })}
        />
      </Row>
    </Card>
  );
}
