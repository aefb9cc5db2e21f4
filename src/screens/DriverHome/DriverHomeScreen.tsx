import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationSheet } from '@/components/driver/LocationSheet';
import { QueueBanner } from '@/components/driver/QueueBanner';
import { EmptyState } from '@/components/shared/EmptyState';
import { Notice } from '@/components/shared/Notice';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { UrgentMessageCard } from '@/components/UrgentMessageCard';
import { getDeviceTimeZone, getToday } from '@/domain/dates';
import { findAssignment, findOpenTicket, groupAssignments } from '@/domain/workQueries';
import { useDriver, useSituation, useWorkQuery } from '@/hooks/useDriver';
import { useFormat } from '@/hooks/useFormat';

import { AssignmentCard } from './components/AssignmentCard';
import { DayStats } from './components/DayStats';
import { DumpButton } from './components/DumpButton';
import { HaulView } from './components/HaulView';
import { LoadButton } from './components/LoadButton';
import { OtherJobs } from './components/OtherJobs';
import { EndShiftButton, StartShiftButton } from './components/ShiftButtons';
import { useShiftChecks } from './useShiftChecks';
import { useShiftStart } from './useShiftStart';

export function DriverHomeScreen() {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormat();
  const workQuery = useWorkQuery();
  const situation = useSituation();
  const locationIssue = useDriver((state) => state.locationAccess?.issue);
  const [selectedId, setSelectedId] = useState<string>();
  const [isLocationSheetOpen, setIsLocationSheetOpen] = useState(false);
  const { startShift, isStarting } = useShiftStart(setIsLocationSheetOpen);
  useShiftChecks();

  const { work, now } = situation;
  const { today, upcoming } = groupAssignments(work, now);
  const ticket = findOpenTicket(work);
  const haulAssignment = findAssignment(work, ticket?.assignmentId ?? work.shift?.assignmentId);
  const assignment = haulAssignment ?? today.find(({ id }) => id === selectedId) ?? today[0];
  const otherAssignments = today.filter((other) => other !== assignment);
  const canRestart = !work.shift && assignment && today.includes(assignment);

  function renderMainAction() {
    if (!assignment) return null;
    if (ticket) return <DumpButton situation={situation} assignment={assignment} ticket={ticket} />;
    if (work.shift) return <LoadButton assignment={assignment} />;
    return (
      <StartShiftButton
        assignment={assignment}
        size="driverMain"
        isLoading={isStarting}
        onPress={startShift}
      />
    );
  }

  return (
    <Screen
      isTopLevel
      title={
        assignment ? t('common.truck', { number: assignment.truck.number }) : t('common.today')
      }
      subtitle={assignment?.project.name ?? formatWeekdayDate(getToday(getDeviceTimeZone()))}
      actions={work.shift && <EndShiftButton hasOpenTicket={!!ticket} />}
      footer={renderMainAction()}
      hasTransparentFooter
      onRefresh={workQuery.refetch}
    >
      {workQuery.data && <QueueBanner />}
      <UrgentMessageCard />
      {work.shift && locationIssue && (
        <Notice
          icon={LocateOff}
          title={t(`common.locationIssue.${locationIssue}`)}
          message={t('driver.tracking.tapToFix')}
          onPress={() => setIsLocationSheetOpen(true)}
        />
      )}
      <QueryView query={workQuery}>
        {() => (
          <>
            {haulAssignment && (
              <HaulView situation={situation} assignment={haulAssignment} ticket={ticket} />
            )}
            {ticket && canRestart && (
              <StartShiftButton
                assignment={assignment}
                size="driver"
                variant="secondary"
                isLoading={isStarting}
                onPress={startShift}
              />
            )}
            {!haulAssignment && assignment && <AssignmentCard assignment={assignment} />}
            {assignment && <DayStats situation={situation} assignment={assignment} />}
            {!assignment && (
              <EmptyState
                title={t('driver.home.noAssignmentTitle')}
                message={t(
                  upcoming.length
                    ? 'driver.home.nextJobMessage'
                    : 'driver.home.noAssignmentMessage',
                )}
              />
            )}
            <OtherJobs
              today={otherAssignments}
              upcoming={upcoming}
              isHauling={!!haulAssignment}
              onSelect={setSelectedId}
              onSwitch={startShift}
            />
          </>
        )}
      </QueryView>
      {isLocationSheetOpen && <LocationSheet onClose={() => setIsLocationSheetOpen(false)} />}
    </Screen>
  );
}
