import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Column } from '@/components/shared/Layout';
import { ListRow } from '@/components/shared/ListRow';
import { useFormat } from '@/hooks/useFormat';
import type { Ticket } from '@/hooks/useTickets';
import { formatTicketNumber, joinDetails } from '@/i18n/formatter';

import { TicketBadge } from './TicketBadge';

interface TicketRowProps {
  ticket: Ticket;
  /** For a list of one truck's tickets. */
  isTruckHidden?: boolean;
}

/** A ticket in a list. Pressing it opens the ticket. */
export const TicketRow = memo(function TicketRow({ ticket, isTruckHidden }: TicketRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQuantity, formatTime } = useFormat();

  return (
    <ListRow
      title={joinDetails(
        formatTicketNumber(ticket.number),
        !isTruckHidden && t('common.truck', { number: ticket.truckNumber }),
      )}
      subtitle={joinDetails(ticket.material, formatTime(ticket.loadedAt, ticket.timeZone))}
      trailing={
        <Column align="flex-end">
          <AppText variant="bodyStrong">{formatQuantity(ticket.quantity, ticket.unit)}</AppText>
          <TicketBadge ticket={ticket} />
        </Column>
      }
      onPress={() => navigation.navigate('TicketDetail', { ticketId: ticket.id })}
    />
  );
});
