import Weight from 'lucide-react-native/icons/weight';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { DividedRows } from '@/components/shared/Card';
import { Column, Row } from '@/components/shared/Layout';
import { Notice } from '@/components/shared/Notice';
import { QueryView } from '@/components/shared/QueryView';
import { TicketRow } from '@/components/tickets/TicketRow';
import type { CalendarDate } from '@/domain/dates';
import { useFormat } from '@/hooks/useFormat';
import { useTicketDayTotals, useTickets } from '@/hooks/useTickets';

interface TruckTicketsProps {
  projectId: string;
  truckId: string;
  workDate: CalendarDate;
}

/** The truck's current load, and its tickets of the shift's work date. */
export const TruckTickets = memo(function TruckTickets(props: TruckTicketsProps) {
  const { projectId, truckId, workDate } = props;
  const { t } = useTranslation();
  const { formatQuantity, formatLoadTotals } = useFormat();
  const filters = { projectId, truckId, startDate: workDate, endDate: workDate };
  const query = useTickets(filters);
  const totals = useTicketDayTotals(filters, workDate).data?.[0];
  // An open ticket below a later one was stranded, and is no longer on the truck.
  const latestTicket = query.data?.[0];

  return (
    <>
      {latestTicket?.state === 'open' && (
        <Notice
          tone="accent"
          icon={Weight}
          message={t('map.sheet.load', {
            quantity: formatQuantity(latestTicket.quantity, latestTicket.unit),
            material: latestTicket.material,
            site: latestTicket.dumpSiteName,
          })}
        />
      )}
      <Column>
        <Row align="baseline" justify="space-between" wrap>
          <AppText role="heading" variant="bodyStrong">
            {t('map.sheet.tickets')}
          </AppText>
          {totals && <AppText variant="caption">{formatLoadTotals(totals)}</AppText>}
        </Row>
        <QueryView query={query}>
          {(tickets) =>
            tickets.length === 0 ? (
              <AppText variant="caption">{t('map.sheet.noTickets')}</AppText>
            ) : (
              <DividedRows>
                {tickets.map((ticket) => (
                  <TicketRow key={ticket.id} ticket={ticket} isTruckHidden />
                ))}
              </DividedRows>
            )
          }
        </QueryView>
      </Column>
      {query.hasNextPage && (
        <Button
          variant="tinted"
          label={t('common.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
});
