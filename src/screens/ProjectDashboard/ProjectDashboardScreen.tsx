import { useIsFocused, type StaticScreenProps } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import { getVisibleData, QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useDashboard } from '@/hooks/useProjects';
import { joinDetails } from '@/i18n/formatter';

import { AttentionCard } from './components/AttentionCard';
import { FleetActivity } from './components/FleetActivity';
import { LinkGrid } from './components/LinkGrid';
import { LiveBadge } from './components/LiveBadge';
import { NextStepsCard } from './components/NextStepsCard';
import { StatusTiles } from './components/StatusTiles';
import { TodayCard } from './components/TodayCard';

export function ProjectDashboardScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormat();
  const queryClient = useQueryClient();
  const query = useDashboard(projectId, useIsFocused());
  const dashboard = getVisibleData(query);
  const isActive = dashboard?.project.status === 'active';

  return (
    <Screen
      title={dashboard?.project.name ?? t('projects.project')}
      subtitle={
        dashboard &&
        joinDetails(
          t('common.job', { number: dashboard.project.jobNumber }),
          formatWeekdayDate(dashboard.date),
        )
      }
      actions={isActive && <LiveBadge />}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <QueryView query={query}>
        {(data) => (
          <>
            {isActive ? (
              <>
                {!data.setup.hasRequest && <NextStepsCard dashboard={data} />}
                <StatusTiles projectId={projectId} />
              </>
            ) : (
              <Notice
                tone="neutral"
                icon={Archive}
                title={t('projects.dashboard.closedTitle')}
                message={t('projects.dashboard.closedMessage')}
              />
            )}
            <TodayCard dashboard={data} />
            <AttentionCard dashboard={data} />
            {isActive && data.setup.hasRequest && <NextStepsCard dashboard={data} />}
            <LinkGrid projectId={projectId} />
            <FleetActivity fleets={data.fleets} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
