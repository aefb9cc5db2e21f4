import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSlice } from '@/components/shared/Card';
import { SectionTitle } from '@/components/shared/Details';
import { PagedList } from '@/components/shared/PagedList';
import { TicketRow } from '@/components/tickets/TicketRow';
import { useFormat } from '@/hooks/useFormat';
import {
  useTicketDayTotals,
  useTickets,
  type Ticket,
  type TicketFilters,
} from '@/hooks/useTickets';
import { spacing } from '@/theme/theme';

interface DayListRow {
  ticket: Ticket;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

function markDayBoundaries(tickets: Ticket[]): DayListRow[] {
  return tickets.map((ticket, index) => ({
    ticket,
    isFirstOfDay: tickets[index - 1]?.workDate !== ticket.workDate,
    isLastOfDay: tickets[index + 1]?.workDate !== ticket.workDate,
  }));
}

/** The matching tickets, newest first, in one card per work date. */
export function TicketDayList({ filters, empty }: { filters: TicketFilters; empty: ReactElement }) {
  const { formatLoadTotals, formatRelativeDate } = useFormat();
  const query = useTickets(filters);
  const rows = useMemo(() => markDayBoundaries(query.data ?? []), [query.data]);
  const dayTotals = useTicketDayTotals(filters, query.data?.at(-1)?.workDate).data;

  function renderDayTitle({ workDate, timeZone }: Ticket, isFirstRow: boolean) {
    const totals = dayTotals?.find((day) => day.workDate === workDate);
    return (
      <View style={[styles.dayTitle, !isFirstRow && styles.laterDayTitle]}>
        <SectionTitle
          title={formatRelativeDate(workDate, timeZone)}
          detail={totals && formatLoadTotals(totals)}
        />
      </View>
    );
  }

  return (
    <PagedList
      query={query}
      items={rows}
      empty={empty}
      hasGaps={false}
      keyExtractor={({ ticket }) => ticket.id}
      getItemType={({ isFirstOfDay }) => (isFirstOfDay ? 'titled' : 'plain')}
      renderItem={({ item: { ticket, isFirstOfDay, isLastOfDay }, index }) => (
        <>
          {isFirstOfDay && renderDayTitle(ticket, index === 0)}
          <CardSlice isFirst={isFirstOfDay} isLast={isLastOfDay}>
            <TicketRow ticket={ticket} />
          </CardSlice>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  dayTitle: { paddingBottom: spacing.md },
  laterDayTitle: { paddingTop: spacing.lg },
});
