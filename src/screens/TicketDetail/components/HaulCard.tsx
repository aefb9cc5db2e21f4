import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { Column, Row } from '@/components/shared/Layout';
import { useFormat } from '@/hooks/useFormat';
import type { TicketDetail } from '@/hooks/useTickets';
import { MISSING_FIGURE } from '@/i18n/formatter';
import { colors, spacing } from '@/theme/theme';

import { TrailMap } from './TrailMap';

const PHASES = [
  { name: 'wait', tone: 'onSite' },
  { name: 'haul', tone: 'enRoute' },
  { name: 'dump', tone: 'dumping' },
] as const;

/** The trail, the four times and the durations between them. */
export function HaulCard({ ticket }: { ticket: TicketDetail }) {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormat();
  const navigation = useNavigation();
  const endField = ticket.closedAt ? 'closedAt' : 'dumpedAt';
  // An office entry without an arrival time has no duration for that phase.
  const times = [
    ['arrivedLoadAt', ticket.waitSeconds === null ? null : ticket.arrivedLoadAt],
    ['loadedAt', ticket.loadedAt],
    ['arrivedDumpAt', ticket.haulSeconds === null ? null : ticket.arrivedDumpAt],
    [endField, ticket[endField]],
  ] as const;

  return (
    <Card style={styles.card}>
      <TrailMap ticket={ticket} isInteractive={false} style={styles.map} />
      <View style={styles.expandButton}>
        <IconButton
          icon={Maximize2}
          variant="floating"
          label={t('tickets.detail.openTrail')}
          onPress={() => navigation.navigate('TicketTrail', { ticketId: ticket.id })}
        />
      </View>
      <Row gap="xs" align="flex-start" style={styles.inset}>
        {times.map(([field, time]) => (
          <Column key={field} fill accessible>
            <AppText variant="badge" color={colors.text} align="center" style={styles.time}>
              {time ? formatTime(time, ticket.timeZone) : MISSING_FIGURE}
            </AppText>
            <AppText variant="small" align="center">
              {t(`tickets.field.${field}`)}
            </AppText>
          </Column>
        ))}
      </Row>
      <Row wrap gap="xs" justify="center" style={styles.inset}>
        {PHASES.map(({ name, tone }) => {
          const seconds = ticket[`${name}Seconds`];
          if (seconds === null) return null;
          const label = t(`tickets.detail.${name}`, { duration: formatDuration(seconds) });
          return <Badge key={name} tone={tone} label={label} />;
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: spacing.lg, overflow: 'hidden' },
  map: { height: 190 },
  expandButton: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  inset: { paddingHorizontal: spacing.sm },
  time: { fontSize: 14, lineHeight: 20 },
});
