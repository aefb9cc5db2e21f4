import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueueBanner } from '@/components/driver/QueueBanner';
import { Button } from '@/components/shared/Button';
import { ListCard } from '@/components/shared/Card';
import { SectionTitle } from '@/components/shared/Details';
import { EmptyState } from '@/components/shared/EmptyState';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { getDeviceTimeZone, type CalendarDate } from '@/domain/dates';
import type { DriverTicket } from '@/domain/work';
import { sumQuantities } from '@/domain/workQueries';
import { useWorkQuery } from '@/hooks/useDriver';
import { useFormat } from '@/hooks/useFormat';

import { DriverTicketRow } from './components/DriverTicketRow';

function TicketDay({ date, tickets }: { date: CalendarDate; tickets: DriverTicket[] }) {
  const { formatRelativeDate, formatLoadTotals } = useFormat();
  const { t: tons, yd3: cubicYards } = sumQuantities(tickets);
  return (
    <>
      <SectionTitle
        title={formatRelativeDate(date, tickets[0]?.timeZone ?? getDeviceTimeZone())}
        detail={formatLoadTotals({ loadCount: tickets.length, tons, cubicYards })}
      />
      <ListCard>
        {tickets.map((ticket) => (
          <DriverTicketRow key={ticket.id} ticket={ticket} />
        ))}
      </ListCard>
    </>
  );
}

function TicketDays({ tickets }: { tickets: DriverTicket[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (tickets.length === 0) {
    return (
      <EmptyState
        title={t('driver.tickets.emptyTitle')}
        message={t('driver.tickets.emptyMessage')}
      />
    );
  }
  const dates = [...new Set(tickets.map(({ workDate }) => workDate))];
  return (
    <>
      {dates.map((date) => (
        <TicketDay
          key={date}
          date={date}
          tickets={tickets.filter(({ workDate }) => workDate === date)}
        />
      ))}
      <Button
        size="driver"
        variant="secondary"
        label={t('driver.tickets.seeAll')}
        onPress={() => navigation.navigate('Tickets', { view: 'all' })}
      />
    </>
  );
}

/** The latest tickets, from the phone's own storage. */
export function DriverTicketsScreen() {
  const { t } = useTranslation();
  const workQuery = useWorkQuery();
  return (
    <Screen isTopLevel title={t('driver.tickets.title')} onRefresh={workQuery.refetch}>
      {workQuery.data && <QueueBanner />}
      <QueryView query={workQuery}>{({ tickets }) => <TicketDays tickets={tickets} />}</QueryView>
    </Screen>
  );
}
