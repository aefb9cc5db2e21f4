import Constants from 'expo-constants';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { PROVIDER_DEFAULT, PROVIDER_GOOGLE } from 'react-native-maps';

import { colors, spacing, typography } from '@/theme/theme';

import { NativeMap } from './NativeMap';
import type { MapProps } from './types';

function UnavailableMap({ style, onUnavailable }: MapProps) {
  const { t } = useTranslation();
  useEffect(() => onUnavailable?.(), [onUnavailable]);
  return (
    <View style={[style, styles.notice]}>
      <MapPinOff size={28} color={colors.textSecondary} />
      <Text style={styles.message}>{t('map.unavailable')}</Text>
    </View>
  );
}

/** The Google map crashes without a key. An iPhone then shows Apple's; Android has no other. */
export function DeviceMap(props: MapProps) {
  if (Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS]) {
    return <NativeMap provider={PROVIDER_GOOGLE} {...props} />;
  }
  if (Platform.OS === 'ios') return <NativeMap provider={PROVIDER_DEFAULT} {...props} />;
  return <UnavailableMap {...props} />;
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    backgroundColor: colors.field,
  },
  message: { ...typography.label, color: colors.textSecondary, textAlign: 'center' },
});
