import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/Card';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { SectionTitle } from '@/components/shared/Details';
import { ListRow } from '@/components/shared/ListRow';
import type { DriverAssignment } from '@/domain/work';
import { getSiteName } from '@/domain/workQueries';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/i18n/formatter';

interface JobListProps {
  title: string;
  assignments: DriverAssignment[];
  onPress?: (assignment: DriverAssignment) => void;
}

function JobList({ title, assignments, onPress }: JobListProps) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatClockTime } = useFormat();
  if (assignments.length === 0) return null;

  function describeJob(assignment: DriverAssignment): string {
    const { project, truck, loadSiteId, dumpSiteId } = assignment;
    const sites = {
      from: getSiteName(assignment, loadSiteId),
      to: getSiteName(assignment, dumpSiteId),
    };
    const job = joinDetails(project.name, t('common.truck', { number: truck.number }));
    return `${job}\n${t('driver.tickets.route', sites)}`;
  }

  return (
    <>
      <SectionTitle title={title} />
      <ListCard>
        {assignments.map((assignment) => (
          <ListRow
            key={assignment.id}
            icon={CalendarDays}
            title={joinDetails(
              formatRelativeDate(assignment.date, assignment.project.timeZone),
              formatClockTime(assignment.startTime),
            )}
            subtitle={describeJob(assignment)}
            onPress={onPress && (() => onPress(assignment))}
          />
        ))}
      </ListCard>
    </>
  );
}

interface OtherJobsProps {
  today: DriverAssignment[];
  upcoming: DriverAssignment[];
  /** While hauling, choosing another job switches the shift; otherwise it only shows that job. */
  isHauling: boolean;
  onSelect: (assignmentId: string) => void;
  onSwitch: (assignmentId: string) => void;
}

export function OtherJobs({ today, upcoming, isHauling, onSelect, onSwitch }: OtherJobsProps) {
  const { t } = useTranslation();
  const [switchTarget, setSwitchTarget] = useState<DriverAssignment | null>(null);

  function switchJob({ id }: DriverAssignment): void {
    setSwitchTarget(null);
    onSwitch(id);
  }

  return (
    <>
      <JobList
        title={t('driver.home.alsoToday')}
        assignments={today}
        onPress={isHauling ? setSwitchTarget : ({ id }) => onSelect(id)}
      />
      <JobList title={t('driver.home.upcoming')} assignments={upcoming} />
      {switchTarget && (
        <ConfirmSheet
          title={t('driver.shift.switchTitle')}
          message={t('driver.shift.switchMessage', { project: switchTarget.project.name })}
          confirmLabel={t('driver.shift.switch')}
          onConfirm={() => switchJob(switchTarget)}
          onClose={() => setSwitchTarget(null)}
        />
      )}
    </>
  );
}
