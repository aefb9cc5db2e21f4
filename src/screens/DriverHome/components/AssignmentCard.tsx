import Clock from 'lucide-react-native/icons/clock';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import type { DriverAssignment } from '@/domain/work';
import { getSiteName } from '@/domain/workQueries';
import { useFormat } from '@/hooks/useFormat';

import { SiteRow } from './SiteRow';
import { TrackingLine } from './TrackingLine';

/** The job before its shift starts, or after it has ended. */
export function AssignmentCard({ assignment }: { assignment: DriverAssignment }) {
  const { t } = useTranslation();
  const { formatClockTime, formatTime, formatQuantity } = useFormat();
  const { project, truck, endedAt, notes } = assignment;

  return (
    <ListCard>
      <ListRow
        icon={Clock}
        title={
          endedAt
            ? t('driver.home.endedAt', { time: formatTime(endedAt, project.timeZone) })
            : t('driver.home.startsAt', { time: formatClockTime(assignment.startTime) })
        }
        subtitle={t('driver.home.truckDetails', {
          type: t(`common.truckType.${truck.type}`),
          capacity: formatQuantity(truck.capacityTons, 't'),
        })}
      />
      <SiteRow type="load" name={getSiteName(assignment, assignment.loadSiteId)} />
      <SiteRow type="dump" name={getSiteName(assignment, assignment.dumpSiteId)} />
      {notes ? (
        <ListRow icon={StickyNote} tone="neutral" title={t('driver.home.notes')} subtitle={notes} />
      ) : null}
      <TrackingLine />
    </ListCard>
  );
}
