import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TRACKING_APPEARANCES } from '@/components/driver/trackingAppearances';
import { IconLine } from '@/components/shared/Details';
import { useTrackingState } from '@/hooks/useTrackingState';
import { spacing, tones } from '@/theme/theme';

/** Tells the driver whether they are being tracked. */
export function TrackingLine() {
  const { t } = useTranslation();
  const trackingState = useTrackingState();
  const { tone, icon } = TRACKING_APPEARANCES[trackingState];
  return (
    <View style={styles.line}>
      <IconLine
        icon={icon}
        color={tones[tone].color}
        text={t(`driver.tracking.${trackingState}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
});
