import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { HAUL_STATUSES, type HaulStatus } from '@/domain/statusTransitions';
import { useDriverAction } from '@/hooks/useDriver';
import { STATUS_APPEARANCES } from '@/theme/appearances';
import { colors, radius, shadows, spacing, tones, touchTarget } from '@/theme/theme';

export function StatusButtons({ current }: { current: HaulStatus }) {
  const { t } = useTranslation();
  const { runAction } = useDriverAction();

  return (
    <View role="radiogroup" aria-label={t('driver.home.statusLabel')} style={styles.grid}>
      {HAUL_STATUSES.map((status) => {
        const { tone, icon: Icon } = STATUS_APPEARANCES[status];
        const isCurrent = status === current;
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={isCurrent}
            onPress={() => void runAction((driver) => driver.setStatus(status))}
            style={[styles.button, isCurrent && { backgroundColor: tones[tone].color }]}
          >
            <Icon size={26} color={isCurrent ? colors.textInverse : tones[tone].color} />
            <AppText
              variant="button"
              color={isCurrent ? colors.textInverse : colors.text}
              style={styles.label}
            >
              {t(`common.status.${status}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    flexGrow: 1,
    maxHeight: 220,
    gap: 10,
  },
  button: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: touchTarget.driver,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  label: { flexShrink: 1, fontSize: 18, lineHeight: 24 },
});
