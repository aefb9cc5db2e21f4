import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Column } from '@/components/shared/Layout';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import type { LoadInput } from '@/domain/ticketOperations';
import { findQuantityProblem, getMaxHundredths, UNITS, type Unit } from '@/domain/ticketRules';
import type { DriverAssignment } from '@/domain/work';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/i18n/formatter';
import { colors, spacing, tones } from '@/theme/theme';

import { useIsShortWindow } from '../useIsShortWindow';

interface QuantityCardProps {
  assignment: DriverAssignment;
  input: LoadInput;
  isRepeated: boolean;
  problem: ReturnType<typeof findQuantityProblem>;
  onUnitChange: (unit: Unit) => void;
}

export function QuantityCard({
  assignment,
  input,
  isRepeated,
  problem,
  onUnitChange,
}: QuantityCardProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isCompact = useIsShortWindow();
  const { capacityTons } = assignment.truck;
  const capacity = formatNumber(capacityTons);
  const shownQuantity = input.quantityText || '0';

  const errors = {
    missing: t('driver.load.quantityRequired'),
    overCapacity: t('driver.load.overCapacity', {
      capacity,
      limit: formatNumber(getMaxHundredths(capacityTons) / 100),
    }),
  };
  const prompt = assignment.requiresQuantityEntry ? 'enterWeight' : 'enterQuantity';
  const quantityColor = input.quantityText ? colors.text : colors.textSecondary;

  return (
    <Card style={isCompact && styles.compactCard}>
      <Column>
        <AppText
          aria-label={`${t('driver.load.quantity')}: ${shownQuantity}`}
          aria-live="polite"
          variant="display"
          align="center"
          color={problem ? tones.danger.color : quantityColor}
          style={!isCompact && styles.largeQuantity}
        >
          {shownQuantity}
        </AppText>
        {problem ? (
          <AppText role="alert" variant="label" align="center" color={tones.danger.color}>
            {errors[problem]}
          </AppText>
        ) : (
          <AppText variant="caption" align="center">
            {joinDetails(
              t(`driver.load.${isRepeated ? 'sameAsLast' : prompt}`),
              t('driver.load.truckHolds', { capacity }),
            )}
          </AppText>
        )}
      </Column>
      <SegmentedControl
        size={isCompact ? 'minimum' : 'driver'}
        label={t('driver.load.unit')}
        options={UNITS.map((unit) => ({ value: unit, label: t(`common.unit.${unit}`) }))}
        value={input.unit}
        onChange={onUnitChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  compactCard: { gap: spacing.xs, paddingVertical: spacing.sm },
  largeQuantity: { fontSize: 60, lineHeight: 70, letterSpacing: -1.5 },
});
