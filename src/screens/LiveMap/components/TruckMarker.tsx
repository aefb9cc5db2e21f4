import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { joinDetails } from '@/i18n/formatter';
import { STATUS_APPEARANCES, type DisplayedStatus } from '@/theme/appearances';
import { colors, radius, spacing, tones, touchTarget } from '@/theme/theme';

interface TruckMarkerProps {
  truckNumber: string;
  status: DisplayedStatus;
  isSelected: boolean;
}

export function TruckMarker({ truckNumber, status, isSelected }: TruckMarkerProps) {
  const { t } = useTranslation();
  const { tone, icon: Icon } = STATUS_APPEARANCES[status];
  const { color } = tones[tone];

  return (
    <View style={[styles.halo, isSelected && { backgroundColor: `${color}38` }]}>
      <View style={[styles.pill, { backgroundColor: color }]}>
        <Icon size={isSelected ? 15 : 13} color={colors.textInverse} strokeWidth={2.25} />
        <AppText
          variant={isSelected ? 'bodyStrong' : 'badge'}
          color={colors.textInverse}
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.label}
        >
          {joinDetails(truckNumber, status === 'no_signal' && t('common.status.no_signal'))}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    justifyContent: 'center',
    height: touchTarget.minimum,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    boxShadow: '0 1px 4px rgba(20, 20, 31, 0.3)',
  },
  label: { maxWidth: 170 },
});
