import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Row } from '@/components/shared/Layout';
import { OptionSheet } from '@/components/shared/SelectField';
import { Touchable } from '@/components/shared/Touchable';
import { spacing, touchTarget } from '@/theme/theme';

import { MEASURES, type Measure } from '../measures';

interface MeasurePickerProps {
  title: string;
  value: Measure;
  onChange: (measure: Measure) => void;
}

/** A section's heading, with the choice of the measure that it shows. */
export function MeasurePicker({ title, value, onChange }: MeasurePickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`reports.measure.${value}`);
  const options = (Object.keys(MEASURES) as Measure[]).map((measure) => ({
    value: measure,
    label: t(`reports.measure.${measure}`),
  }));

  return (
    <Row justify="space-between" style={styles.row}>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      <Touchable
        aria-label={t('reports.measure.choose', { measure: label })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Badge tone="accent" icon={ChevronDown} label={label} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('reports.measure.title')}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.sm },
  button: { justifyContent: 'center', minHeight: touchTarget.minimum },
});
