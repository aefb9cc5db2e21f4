import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Ticket from 'lucide-react-native/icons/ticket';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { getDisplayedStatus, type TruckStatus } from '@/domain/truckStatus';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useOpenProjectScreen } from '@/hooks/useProjectNavigation';
import { LIVE_REFETCH_INTERVAL_MS } from '@/hooks/useRealtime';
import { useCachedTruckStatuses } from '@/hooks/useTruckStatuses';
import { joinDetails } from '@/i18n/formatter';
import type { Schemas } from '@/services/api/client';

const MAX_WARNING_COUNT = 3;

interface DashboardProps {
  dashboard: Schemas['DashboardOut'];
}

function ReviewRow({ dashboard: { project, review } }: DashboardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingCount = review.verifiedCount + review.flaggedCount;
  const counts = (['verified', 'flagged', 'disputed'] as const).map((kind) => {
    const count = review[`${kind}Count`];
    return count > 0 && t(`projects.dashboard.${kind}`, { count });
  });

  return (
    <ListRow
      icon={pendingCount ? Ticket : CircleCheck}
      tone={pendingCount ? 'accent' : 'success'}
      title={
        pendingCount
          ? t('projects.dashboard.toReview', { count: pendingCount })
          : t('projects.dashboard.nothingToReview')
      }
      subtitle={joinDetails(...counts)}
      onPress={() => navigation.navigate('Tickets', { projectId: project.id, view: 'submitted' })}
    />
  );
}

function WarningRow({ truck, now }: { truck: TruckStatus; now: number }) {
  const { projectId, truckId, truckNumber: number, locationIssue } = truck;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNoSignal = getDisplayedStatus(truck, now) === 'no_signal';

  return (
    <ListRow
      icon={hasNoSignal ? WifiOff : MapPinOff}
      tone="warning"
      title={t(`projects.dashboard.${hasNoSignal ? 'noSignal' : 'limitedLocation'}`, { number })}
      subtitle={locationIssue ? t(`common.locationIssue.${locationIssue}`) : truck.fleetName}
      onPress={() => navigation.navigate('LiveMap', { projectId, truckId })}
    />
  );
}

function RequestsRow({ dashboard: { project, openRequests } }: DashboardProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const openProjectScreen = useOpenProjectScreen();
  const [request] = openRequests;

  return (
    <ListRow
      icon={ClipboardList}
      title={t('projects.dashboard.openRequests', { count: openRequests.length })}
      subtitle={
        request &&
        joinDetails(
          t('projects.dashboard.assignedOf', {
            assignedCount: request.assignedCount,
            trucks: t(`common.truckTypeCount.${request.truckType}`, { count: request.quantity }),
          }),
          formatRelativeDate(request.date, project.timeZone),
        )
      }
      onPress={() => openProjectScreen('ProjectRequests', project.id)}
    />
  );
}

/** Tickets to review, location warnings and open requests. */
export function AttentionCard({ dashboard }: DashboardProps) {
  const projectId = dashboard.project.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(LIVE_REFETCH_INTERVAL_MS);
  const warnedTrucks =
    useCachedTruckStatuses(projectId, (trucks) =>
      trucks.filter(
        (truck) => truck.locationIssue || getDisplayedStatus(truck, now) === 'no_signal',
      ),
    ) ?? [];
  const hiddenWarningCount = warnedTrucks.length - MAX_WARNING_COUNT;

  return (
    <ListCard>
      <ReviewRow dashboard={dashboard} />
      {warnedTrucks.slice(0, MAX_WARNING_COUNT).map((truck) => (
        <WarningRow key={truck.truckId} truck={truck} now={now} />
      ))}
      {hiddenWarningCount > 0 && (
        <ListRow
          icon={WifiOff}
          tone="warning"
          title={t('projects.dashboard.moreWarnings', { count: hiddenWarningCount })}
          onPress={() => navigation.navigate('LiveMap', { projectId })}
        />
      )}
      {dashboard.openRequests.length > 0 && <RequestsRow dashboard={dashboard} />}
    </ListCard>
  );
}
