import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Column } from '@/components/shared/Layout';
import { ListRow } from '@/components/shared/ListRow';
import { TicketStateBadge } from '@/components/tickets/TicketBadge';
import { getTicketSyncState } from '@/domain/operations';
import type { DriverTicket } from '@/domain/work';
import { useDriver } from '@/hooks/useDriver';
import { useFormat } from '@/hooks/useFormat';
import { formatTicketNumber, joinDetails } from '@/i18n/formatter';

const SYNC_APPEARANCES = {
  waiting: { tone: 'warning', icon: CloudOff },
  photoWaiting: { tone: 'warning', icon: Camera },
  refused: { tone: 'danger', icon: TriangleAlert },
} as const;

export function DriverTicketRow({ ticket }: { ticket: DriverTicket }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQuantity, formatTime } = useFormat();
  const syncState = useDriver((state) => getTicketSyncState(state.operations, ticket.id));

  const times = [ticket.loadedAt, ticket.dumpedAt].flatMap((time) =>
    time ? formatTime(time, ticket.timeZone) : [],
  );
  const route = ticket.closedAt
    ? t('driver.tickets.notDumped')
    : t('driver.tickets.route', { from: ticket.loadSiteName, to: ticket.dumpSiteName });

  function openTicket(): void {
    if (syncState === 'waiting' || syncState === 'refused') navigation.navigate('SyncQueue');
    else navigation.navigate('TicketDetail', { ticketId: ticket.id });
  }

  return (
    <ListRow
      title={joinDetails(
        ticket.number !== null && formatTicketNumber(ticket.number),
        ticket.material,
      )}
      subtitle={`${times.join(' – ')}\n${route}`}
      trailing={
        <Column align="flex-end" gap="xs">
          <AppText variant="bodyStrong">{formatQuantity(ticket.quantity, ticket.unit)}</AppText>
          {syncState === 'sent' ? (
            <TicketStateBadge state={ticket.state} />
          ) : (
            <Badge
              label={t(`driver.tickets.syncState.${syncState}`)}
              {...SYNC_APPEARANCES[syncState]}
            />
          )}
        </Column>
      }
      onPress={openTicket}
    />
  );
}
