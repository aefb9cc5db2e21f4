import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { Stat } from '@/components/shared/Details';
import { Row } from '@/components/shared/Layout';
import type { Situation } from '@/domain/ticketOperations';
import type { DriverAssignment } from '@/domain/work';
import { sumQuantities } from '@/domain/workQueries';
import { useFormat } from '@/hooks/useFormat';

/** "3:26" for 3 hours and 26 minutes. */
function formatElapsedTime(elapsedMs: number): string {
  const minuteCount = Math.max(0, Math.floor(elapsedMs / 60_000));
  return `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`;
}

interface DayStatsProps {
  situation: Situation;
  assignment: DriverAssignment;
}

export function DayStats({ situation: { work, now }, assignment }: DayStatsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const tickets = work.tickets.filter(({ workDate }) => workDate === assignment.date);
  if (!work.shift && tickets.length === 0) return null;
  const totals = sumQuantities(tickets);

  return (
    <Card>
      <Row align="flex-start">
        <Stat
          align="center"
          label={t('driver.home.loadsToday')}
          value={formatNumber(tickets.length)}
        />
        {(totals.t > 0 || totals.yd3 === 0) && (
          <Stat align="center" label={t('common.unit.t')} value={formatNumber(totals.t)} />
        )}
        {totals.yd3 > 0 && (
          <Stat align="center" label={t('common.unit.yd3')} value={formatNumber(totals.yd3)} />
        )}
        {work.shift && (
          <Stat
            align="center"
            label={t('driver.home.onShift')}
            value={formatElapsedTime(now - work.shift.startedAt)}
          />
        )}
      </Row>
    </Card>
  );
}
