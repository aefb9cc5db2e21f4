import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Stat } from '@/components/shared/Details';
import { Column, Row } from '@/components/shared/Layout';
import { SegmentBar } from '@/components/shared/SegmentBar';
import { getToday } from '@/domain/dates';
import { countByStatus, DISPLAYED_STATUSES } from '@/domain/truckStatus';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useOpenProjectScreen } from '@/hooks/useProjectNavigation';
import { LIVE_REFETCH_INTERVAL_MS } from '@/hooks/useRealtime';
import { joinDetails } from '@/i18n/formatter';
import type { Schemas } from '@/services/api/client';
import { STATUS_APPEARANCES } from '@/theme/appearances';
import { colors, tones } from '@/theme/theme';

type Project = Schemas['ProjectSummaryOut'];

function TruckStatusBar({ trucks }: { trucks: Project['activeTrucks'] }) {
  const now = useNow(LIVE_REFETCH_INTERVAL_MS);
  const counts = countByStatus(trucks, now);
  const segments = DISPLAYED_STATUSES.map((status) => ({
    value: counts[status],
    color: tones[STATUS_APPEARANCES[status].tone].color,
  }));
  return <SegmentBar segments={segments} />;
}

export function ProjectCard({ project }: { project: Project }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const openProjectScreen = useOpenProjectScreen();

  function describeSchedule({ startDate, endDate, timeZone }: Project): string {
    const today = getToday(timeZone);
    if (startDate > today) return t('projects.list.starts', { date: formatDate(startDate) });
    if (endDate) return t('projects.list.until', { date: formatDate(endDate) });
    return t('projects.list.since', { date: formatDate(startDate) });
  }

  return (
    <Card onPress={() => openProjectScreen('ProjectDashboard', project.id)}>
      <Row>
        <Column fill>
          <AppText variant="button">{project.name}</AppText>
          <AppText variant="caption">
            {joinDetails(t('common.job', { number: project.jobNumber }), describeSchedule(project))}
          </AppText>
        </Column>
        <ChevronRight size={20} color={colors.textSecondary} />
      </Row>
      <Row align="flex-start">
        <Stat
          label={t('projects.activeTrucks')}
          value={formatNumber(project.activeTrucks.length)}
        />
        <Stat label={t('projects.loadsToday')} value={formatNumber(project.todayLoadCount)} />
        <Stat
          label={t('projects.list.toReview')}
          value={formatNumber(project.pendingTicketCount)}
        />
      </Row>
      {project.status === 'active' && <TruckStatusBar trucks={project.activeTrucks} />}
    </Card>
  );
}
