import type { StaticScreenProps } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/shared/Notice';
import { BackButton } from '@/components/shared/ScreenHeader';
import { colors, spacing } from '@/theme/theme';

import { ZoomableView } from './components/ZoomableView';
import { usePhotoProps } from './usePhotoProps';

export function TicketPhotoScreen({ route }: StaticScreenProps<{ ticketId: string }>) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const photoProps = usePhotoProps(route.params.ticketId);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      {status === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.textInverse} />
      )}
      {status === 'failed' ? (
        <Notice message={t('tickets.detail.photoFailed')} onPress={() => setStatus('loading')} />
      ) : (
        <ZoomableView>
          <Image
            {...photoProps}
            accessibilityLabel={t('tickets.detail.photo')}
            contentFit="contain"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
          />
        </ZoomableView>
      )}
      <View style={[styles.backButton, { top: top + spacing.sm }]}>
        <BackButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: spacing.lg, backgroundColor: colors.text },
  backButton: { position: 'absolute', left: spacing.lg },
});
