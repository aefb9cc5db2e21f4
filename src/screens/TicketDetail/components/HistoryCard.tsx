import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Column, Row } from '@/components/shared/Layout';
import { useFormat } from '@/hooks/useFormat';
import type { TicketDetail } from '@/hooks/useTickets';
import { joinDetails, MISSING_FIGURE } from '@/i18n/formatter';
import type { Schemas } from '@/services/api/client';
import { colors, radius, spacing, tones } from '@/theme/theme';

type FieldChange = Schemas['TicketFieldChange'];

function ChangeLine({ change, timeZone }: { change: FieldChange; timeZone: string }) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormat();
  const { field, before, after } = change;

  function formatValue(value: string | null): string {
    if (value === null) return MISSING_FIGURE;
    if (field === 'quantity') return formatNumber(value);
    if (field === 'unit') return t(`common.unit.${value as Schemas['Unit']}`);
    if (field === 'notDumpedReason') {
      return t(`tickets.notDumpedReason.${value as Schemas['NotDumpedReason']}`);
    }
    return field.endsWith('At') ? formatDateTime(value, timeZone) : value;
  }

  return (
    <AppText variant="caption" color={colors.text}>
      {t('tickets.detail.change', {
        field: t(`tickets.field.${field}`),
        before: formatValue(before),
        after: formatValue(after),
      })}
    </AppText>
  );
}

export function HistoryCard({ ticket }: { ticket: TicketDetail }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();

  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {t('tickets.detail.history')}
      </AppText>
      <View>
        {ticket.history.map((event, index) => {
          const isLatest = index === ticket.history.length - 1;
          return (
            <Row key={event.id} gap="md" align="stretch">
              <Column align="center">
                <View style={[styles.dot, isLatest && styles.latestDot]} />
                {!isLatest && <View style={styles.connector} />}
              </Column>
              <Column fill accessible style={!isLatest && styles.earlierEvent}>
                <AppText variant="bodyMedium">{t(`tickets.action.${event.action}`)}</AppText>
                <AppText variant="caption">
                  {joinDetails(
                    event.actorName ?? t('common.formerUser'),
                    formatDateTime(event.at, ticket.timeZone),
                  )}
                </AppText>
                {event.changes.map((change) => (
                  <ChangeLine key={change.field} change={change} timeZone={ticket.timeZone} />
                ))}
                {event.note ? (
                  <AppText variant="caption" color={colors.text} style={styles.note}>
                    {event.note}
                  </AppText>
                ) : null}
              </Column>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 10,
    height: 10,
    marginVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.chartMuted,
  },
  latestDot: { backgroundColor: tones.accent.color },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  earlierEvent: { paddingBottom: spacing.md },
  note: {
    marginTop: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.small,
    backgroundColor: colors.field,
  },
});
