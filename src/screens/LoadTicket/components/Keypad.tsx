import Delete from 'lucide-react-native/icons/delete';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Column, Row } from '@/components/shared/Layout';
import { Touchable } from '@/components/shared/Touchable';
import { BACKSPACE_KEY, DECIMAL_KEY } from '@/domain/ticketRules';
import { colors, radius, spacing, touchTarget } from '@/theme/theme';

import { useIsShortWindow } from '../useIsShortWindow';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [DECIMAL_KEY, '0', BACKSPACE_KEY],
];

export function Keypad({ onPress }: { onPress: (key: string) => void }) {
  const { t } = useTranslation();
  const isCompact = useIsShortWindow();
  const labels: Record<string, string> = {
    [DECIMAL_KEY]: t('driver.load.decimalPoint'),
    [BACKSPACE_KEY]: t('driver.load.backspace'),
  };

  return (
    <Column gap={isCompact ? 'xs' : 'sm'} style={styles.growing}>
      {KEY_ROWS.map((keys) => (
        <Row key={keys[0]} align="stretch" style={styles.growing}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={labels[key] ?? key}
              onPress={() => onPress(key)}
              style={[styles.key, isCompact && styles.compactKey]}
            >
              {key === BACKSPACE_KEY ? (
                <Delete size={26} color={colors.text} />
              ) : (
                <AppText variant="figure">{key}</AppText>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: touchTarget.driver,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  compactKey: { minHeight: touchTarget.minimum + spacing.xs },
});
