import Shapes from 'lucide-react-native/icons/shapes';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconLine } from '@/components/shared/Details';
import { Column } from '@/components/shared/Layout';
import { OptionRow } from '@/components/shared/OptionRow';
import { SelectField } from '@/components/shared/SelectField';
import type { CandidateTruck, DraftPairing } from '@/domain/assignments';
import { spacing, tones } from '@/theme/theme';

import type { useCandidateText } from '../useCandidateText';

interface TruckChoiceProps {
  truck: CandidateTruck;
  isRequestedType: boolean;
  pairings: DraftPairing[];
  text: ReturnType<typeof useCandidateText>;
  canAddTruck: boolean;
  isDriverRequired: boolean;
  onToggle: () => void;
  onDriverChange: (driverId: string) => void;
}

/** A truck to tick, and once it is ticked its driver and warnings. */
export function TruckChoice({ truck, pairings, text, ...props }: TruckChoiceProps) {
  const { t } = useTranslation();
  const pairing = pairings.find(({ truckId }) => truckId === truck.id);
  const driverId = pairing?.driverId ?? null;
  const isDriverRepeated = pairings.some(
    (other) => other !== pairing && driverId && other.driverId === driverId,
  );
  const driverWarning = isDriverRepeated
    ? t('dispatch.assign.driverRepeated')
    : text.describeBooking('driverId', driverId);
  const { label, description } = text.createTruckOption(truck);
  const warningColor = tones.warning.color;

  return (
    <Column>
      <OptionRow
        role="checkbox"
        label={label}
        description={description}
        isChecked={!!pairing}
        disabled={!pairing && !props.canAddTruck}
        onPress={props.onToggle}
      />
      {pairing && (
        <Column gap="sm" style={styles.driver}>
          <SelectField
            label={t('dispatch.assign.driverOf', { number: truck.number })}
            options={text.driverOptions}
            value={driverId}
            error={props.isDriverRequired && !driverId ? 'dispatch.assign.chooseDriver' : undefined}
            onChange={props.onDriverChange}
          />
          {driverWarning && (
            <IconLine icon={TriangleAlert} color={warningColor} text={driverWarning} />
          )}
          {!props.isRequestedType && (
            <IconLine icon={Shapes} color={warningColor} text={t('dispatch.assign.otherType')} />
          )}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  driver: { paddingBottom: spacing.md },
});
