import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { RuntimeContext } from '@/hooks/useRuntime';
import { i18n } from '@/i18n/i18n';
import type { Runtime } from '@/runtime';
import { colors, radius, spacing, tones, typography } from '@/theme/theme';

import { ErrorBoundary } from './ErrorBoundary';

export function AppProviders({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <RuntimeContext value={runtime}>
            <QueryClientProvider client={runtime.queryClient}>
              <I18nextProvider i18n={i18n}>
                <ErrorBoundary>{children}</ErrorBoundary>
                <Toaster theme="light" position="top-center" toastOptions={toastStyles} />
              </I18nextProvider>
            </QueryClientProvider>
          </RuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.backdrop[0] },
});

const toastStyles = StyleSheet.create({
  style: { borderRadius: radius.card },
  titleStyle: { ...typography.bodyMedium, fontWeight: 'normal', color: colors.text },
  descriptionStyle: { ...typography.caption, color: colors.textSecondary },
  actionButtonStyle: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 0,
    backgroundColor: tones.accent.tint,
  },
  actionButtonTextStyle: {
    ...typography.bodyStrong,
    fontWeight: 'normal',
    color: tones.accent.color,
  },
});
