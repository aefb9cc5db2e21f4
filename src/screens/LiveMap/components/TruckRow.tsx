import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { StatusBadge } from '@/components/shared/Badge';
import { Row } from '@/components/shared/Layout';
import { Touchable } from '@/components/shared/Touchable';
import {
  getDisplayedStatus,
  getStatusDurationMs,
  isWaitingLong,
  type TruckStatus,
} from '@/domain/truckStatus';
import { useFormat } from '@/hooks/useFormat';
import { spacing, tones } from '@/theme/theme';

import { describeCrew, describeLastPing } from '../describeTruck';

interface TruckRowProps {
  truck: TruckStatus;
  now: number;
  onSelect: (truckId: string) => void;
}

export const TruckRow = memo(function TruckRow({ truck, now, onSelect }: TruckRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const status = getDisplayedStatus(truck, now);
  const duration = format.formatDuration(getStatusDurationMs(truck, now) / 1000);
  const warning = truck.locationIssue
    ? t(`common.locationIssue.${truck.locationIssue}`)
    : isWaitingLong(truck, now) && t('map.sheet.waiting', { duration });

  return (
    <Touchable style={styles.row} onPress={() => onSelect(truck.truckId)}>
      <Row>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.fill}>
          {t('common.truck', { number: truck.truckNumber })}
        </AppText>
        <StatusBadge status={status} />
      </Row>
      <Row align="baseline">
        <AppText variant="caption" numberOfLines={2} style={styles.fill}>
          {describeCrew(t, truck)}
        </AppText>
        <AppText variant="small">
          {status === 'no_signal' ? describeLastPing(t, format, truck, now) : duration}
        </AppText>
      </Row>
      {warning && (
        <AppText variant="label" color={tones.warning.color}>
          {warning}
        </AppText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.md },
  fill: { flex: 1 },
});
