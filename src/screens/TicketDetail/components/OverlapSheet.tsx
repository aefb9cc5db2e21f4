import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Column, Row } from '@/components/shared/Layout';
import { Sheet } from '@/components/shared/Sheet';
import { TicketStateBadge } from '@/components/tickets/TicketBadge';
import { useFormat } from '@/hooks/useFormat';
import type { Ticket, TicketDetail } from '@/hooks/useTickets';
import { formatTicketNumber, MISSING_FIGURE } from '@/i18n/formatter';
import { colors, radius, spacing } from '@/theme/theme';

function ComparedTicket({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const { formatQuantity, formatTime } = useFormat();
  const endedAt = ticket.dumpedAt ?? ticket.closedAt;
  const lines = [
    ticket.material,
    `${t('tickets.field.loadedAt')} ${formatTime(ticket.loadedAt, ticket.timeZone)}`,
    `${t(ticket.closedAt ? 'tickets.field.closedAt' : 'tickets.field.dumpedAt')} ${endedAt ? formatTime(endedAt, ticket.timeZone) : MISSING_FIGURE}`,
    ticket.driverName ?? t('common.formerUser'),
    ticket.scaleTicketNumber &&
      t('tickets.detail.scaleTicket', { number: ticket.scaleTicketNumber }),
  ];

  return (
    <Column gap="xs" align="flex-start" style={styles.ticket}>
      <AppText variant="bodyStrong">{formatTicketNumber(ticket.number)}</AppText>
      <TicketStateBadge state={ticket.state} />
      <AppText variant="heading">{formatQuantity(ticket.quantity, ticket.unit)}</AppText>
      <AppText variant="caption">{lines.filter(Boolean).join('\n')}</AppText>
    </Column>
  );
}

interface OverlapSheetProps {
  ticket: TicketDetail;
  isSaving: boolean;
  onApprove: () => void;
  onDispute: (note: string) => void;
  onClose: () => void;
}

/** Shows overlapping tickets side by side: they may be one load entered twice. */
export function OverlapSheet({
  ticket,
  isSaving,
  onApprove,
  onDispute,
  onClose,
}: OverlapSheetProps) {
  const { t } = useTranslation();
  const numbers = ticket.overlappingTickets
    .map(({ number }) => formatTicketNumber(number))
    .join(', ');

  return (
    <Sheet
      title={t('tickets.review.overlapTitle')}
      subtitle={t('tickets.review.overlapMessage')}
      onClose={onClose}
    >
      <Row wrap align="stretch">
        {[ticket, ...ticket.overlappingTickets].map((comparedTicket) => (
          <ComparedTicket key={comparedTicket.id} ticket={comparedTicket} />
        ))}
      </Row>
      <Button label={t('tickets.review.bothReal')} disabled={isSaving} onPress={onApprove} />
      <Button
        variant="dangerTinted"
        label={t('tickets.review.disputeDuplicate')}
        disabled={isSaving}
        onPress={() => onDispute(t('tickets.review.duplicateNote', { numbers }))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ticket: {
    flexGrow: 1,
    flexBasis: '45%',
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
});
