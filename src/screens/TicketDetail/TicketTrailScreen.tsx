import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/shared/Layout';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { useTicket } from '@/hooks/useTickets';
import { formatTicketNumber } from '@/i18n/formatter';
import { radius } from '@/theme/theme';

import { TrailMap } from './components/TrailMap';

export function TicketTrailScreen({ route }: StaticScreenProps<{ ticketId: string }>) {
  const { t } = useTranslation();
  const query = useTicket(route.params.ticketId);
  const ticket = query.data;

  return (
    <Screen
      title={t('tickets.detail.trail')}
      subtitle={
        ticket && t('tickets.numberedTicket', { number: formatTicketNumber(ticket.number) })
      }
      isScrollable={!ticket}
    >
      {ticket ? (
        <Column fill style={styles.frame}>
          <TrailMap ticket={ticket} isInteractive style={StyleSheet.absoluteFill} />
        </Column>
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
