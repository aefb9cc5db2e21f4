import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Stat } from '@/components/shared/Details';
import { Row } from '@/components/shared/Layout';
import { useFormat } from '@/hooks/useFormat';
import type { Schemas } from '@/services/api/client';

import { HourlyChart } from './HourlyChart';

export function TodayCard({ dashboard }: { dashboard: Schemas['DashboardOut'] }) {
  const { project, totals, hours, averageCycleSeconds } = dashboard;
  const { t } = useTranslation();
  const { formatNumber, formatDuration, formatQuantity } = useFormat();
  const hasCubicYards = Number(totals.cubicYards) > 0;
  const hasOnlyCubicYards = hasCubicYards && Number(totals.tons) === 0;

  return (
    <Card>
      <Row align="flex-start">
        <Stat label={t('projects.loadsToday')} value={formatNumber(totals.loadCount)} />
        <Stat
          label={t(hasOnlyCubicYards ? 'common.unit.yd3' : 'common.unit.t')}
          value={formatNumber(
            Math.round(Number(totals[hasOnlyCubicYards ? 'cubicYards' : 'tons'])),
          )}
        />
        <Stat label={t('projects.dashboard.cycle')} value={formatDuration(averageCycleSeconds)} />
      </Row>
      {hasCubicYards && !hasOnlyCubicYards && (
        <AppText variant="caption">
          {t('projects.dashboard.plusVolume', { volume: formatQuantity(totals.cubicYards, 'yd3') })}
        </AppText>
      )}
      {hours.length > 0 && <HourlyChart hours={hours} timeZone={project.timeZone} />}
    </Card>
  );
}
