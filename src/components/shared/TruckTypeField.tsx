import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TRUCK_TYPES } from '@/domain/fleets';
import type { Schemas } from '@/services/api/client';

import { Chip } from './Chip';
import { Field } from './Field';
import { Row } from './Layout';

interface TruckTypeFieldProps {
  label: string;
  value: Schemas['TruckType'];
  onChange: (type: Schemas['TruckType']) => void;
}

/** The truck types as chips, two to a row. */
export function TruckTypeField({ label, value, onChange }: TruckTypeFieldProps) {
  const { t } = useTranslation();
  return (
    <Field label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {TRUCK_TYPES.map((type) => (
          <View key={type} style={styles.cell}>
            <Chip
              isOnSurface
              label={t(`common.truckType.${type}`)}
              isSelected={type === value}
              onPress={() => onChange(type)}
            />
          </View>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '48%' },
});
