import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/shared/Badge';
import { Card, ListCard } from '@/components/shared/Card';
import { IconLine } from '@/components/shared/Details';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { findCurrentVisit, type SiteType } from '@/domain/geofence';
import { getDumpArrival, getLoadArrival, type Situation } from '@/domain/ticketOperations';
import type { DriverAssignment, DriverTicket } from '@/domain/work';
import { getSiteName } from '@/domain/workQueries';
import { useFormat } from '@/hooks/useFormat';
import { getDumpReminder } from '@/sync/dumpReminders';
import { SITE_APPEARANCES } from '@/theme/appearances';

import { NotDumpedButton } from './NotDumpedButton';
import { SiteRow } from './SiteRow';
import { StatusButtons } from './StatusButtons';
import { TrackingLine } from './TrackingLine';

interface HaulViewProps {
  situation: Situation;
  assignment: DriverAssignment;
  ticket: DriverTicket | undefined;
}

function RouteCard({ situation, assignment, ticket }: HaulViewProps) {
  const { t } = useTranslation();
  const { formatTime, formatQuantity } = useFormat();
  const { timeZone } = assignment.project;

  function renderArrival(
    type: SiteType,
    { siteId, arrivedAt }: { siteId: string; arrivedAt: number },
  ) {
    const isHere = !!findCurrentVisit(situation.visits, type);
    return (
      <SiteRow
        type={type}
        name={getSiteName(assignment, siteId)}
        subtitle={
          isHere ? t('driver.home.arrivedAt', { time: formatTime(arrivedAt, timeZone) }) : undefined
        }
        trailing={
          isHere && <Badge tone={SITE_APPEARANCES[type].tone} label={t('driver.home.youAreHere')} />
        }
      />
    );
  }

  if (!ticket) {
    return (
      <ListCard>
        {renderArrival('load', getLoadArrival(situation, assignment))}
        <SiteRow type="dump" name={getSiteName(assignment, assignment.dumpSiteId)} />
        <TrackingLine />
      </ListCard>
    );
  }
  return (
    <ListCard>
      <ListRow
        icon={Check}
        tone="success"
        title={ticket.loadSiteName}
        subtitle={t('driver.home.loadedAt', {
          quantity: formatQuantity(ticket.quantity, ticket.unit),
          time: formatTime(ticket.loadedAt, timeZone),
        })}
      />
      {renderArrival('dump', getDumpArrival(situation, assignment, ticket))}
      <TrackingLine />
    </ListCard>
  );
}

/** The current trip: shown on shift, and after it for as long as a ticket is open. */
export function HaulView(props: HaulViewProps) {
  const { situation, assignment, ticket } = props;
  const { shift } = situation.work;
  const reminder = getDumpReminder(situation);
  return (
    <>
      {reminder && <Notice icon={BellRing} title={reminder.title} message={reminder.body} />}
      <RouteCard {...props} />
      {shift && <StatusButtons current={shift.status.status} />}
      {ticket && <NotDumpedButton />}
      {assignment.notes ? (
        <Card>
          <IconLine icon={StickyNote} text={assignment.notes} />
        </Card>
      ) : null}
    </>
  );
}
