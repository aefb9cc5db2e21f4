import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Column, Row } from '@/components/shared/Layout';
import { Touchable } from '@/components/shared/Touchable';
import { TicketStateBadge } from '@/components/tickets/TicketBadge';
import { useFormat } from '@/hooks/useFormat';
import type { TicketDetail } from '@/hooks/useTickets';
import { joinDetails } from '@/i18n/formatter';
import { colors, radius } from '@/theme/theme';

import { usePhotoProps } from '../usePhotoProps';

export function SummaryCard({ ticket }: { ticket: TicketDetail }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const navigation = useNavigation();
  const photoProps = usePhotoProps(ticket.id);

  const lines = [
    joinDetails(ticket.material, t('common.truck', { number: ticket.truckNumber })),
    joinDetails(ticket.fleetName, ticket.driverName ?? t('common.formerUser')),
    joinDetails(
      ticket.scaleTicketNumber &&
        t('tickets.detail.scaleTicket', { number: ticket.scaleTicketNumber }),
      ticket.billableTons &&
        t('tickets.detail.billedAs', { quantity: formatQuantity(ticket.billableTons, 't') }),
    ),
  ];

  return (
    <Card>
      <Row gap="md">
        <Column fill align="flex-start">
          <TicketStateBadge state={ticket.state} />
          <AppText variant="title">{formatQuantity(ticket.quantity, ticket.unit)}</AppText>
          {lines.filter(Boolean).map((line) => (
            <AppText key={line} variant="caption">
              {line}
            </AppText>
          ))}
        </Column>
        {ticket.photoUrl ? (
          <Touchable
            aria-label={t('tickets.detail.openPhoto')}
            onPress={() => navigation.navigate('TicketPhoto', { ticketId: ticket.id })}
          >
            <Image {...photoProps} accessibilityLabel="" style={styles.photo} />
          </Touchable>
        ) : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 84, height: 84, borderRadius: radius.field, backgroundColor: colors.field },
});
