import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { Row } from '@/components/shared/Layout';
import { TextField } from '@/components/shared/TextField';
import { MAX_REQUEST_QUANTITY } from '@/domain/requests';
import { spacing } from '@/theme/theme';

interface QuantityFieldProps {
  /** 0 while the field is empty. */
  value: number;
  error: string | undefined;
  onChange: (value: number) => void;
}

/** A truck count that can be typed, or stepped by one. */
export function QuantityField({ value, error, onChange }: QuantityFieldProps) {
  const { t } = useTranslation();
  const label = t('dispatch.form.quantity');

  return (
    <TextField
      selectTextOnFocus
      inputMode="numeric"
      maxLength={3}
      label={label}
      error={error}
      value={value ? String(value) : ''}
      onChangeText={(text) => onChange(Number(text.replace(/\D/g, '')))}
      trailing={
        <Row style={styles.buttons}>
          <IconButton
            icon={Minus}
            label={t('common.decrease', { label })}
            disabled={value <= 1}
            onPress={() => onChange(value - 1)}
          />
          <IconButton
            icon={Plus}
            label={t('common.increase', { label })}
            disabled={value >= MAX_REQUEST_QUANTITY}
            onPress={() => onChange(value + 1)}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { marginRight: -spacing.sm, marginVertical: spacing.xs },
});
