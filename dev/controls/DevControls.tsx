import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { useSession } from '@/hooks/useSession';
import { colors, radius, shadows, spacing, tones, touchTarget } from '@/theme/theme';

import type { DevPlatform } from '../devPlatform';
import { connectionSwitch } from './connectionSwitch';
import { ControlsSheet } from './ControlsSheet';
import { TestLogins } from './TestLogins';

// End-to-end tests and screenshots set this key.
const HIDE_CONTROLS_KEY = 'dev.hideControls';

/** The test logins while signed out, and a tab at the screen's edge that opens the controls. */
export function DevControls({ platform }: { platform: DevPlatform }) {
  const [isVisible, setIsVisible] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSignedIn = useSession((state) => state.status === 'signedIn');
  const isCut = useStore(connectionSwitch, (state) => state.isCut);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    void platform.services.storage.getItem(HIDE_CONTROLS_KEY).then((value) => setIsVisible(!value));
  }, [platform]);

  if (!isVisible) return null;
  const Icon = isCut ? WifiOff : Wrench;
  return (
    <>
      {!isSignedIn && (
        <View style={[styles.logins, { top: insets.top + LOGINS_TOP }]}>
          <AppText variant="small" align="center">
            Test logins
          </AppText>
          <TestLogins />
        </View>
      )}
      <Touchable
        aria-label="Dev controls"
        hitSlop={{ right: spacing.md }}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.tab, isCut && styles.cutTab]}
      >
        <Icon size={12} color={colors.textInverse} />
      </Touchable>
      {isSheetOpen && <ControlsSheet platform={platform} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const LOGINS_TOP = spacing.sm;

const styles = StyleSheet.create({
  logins: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  // As narrow as the screens' side padding, so that it covers no content.
  tab: {
    position: 'absolute',
    top: '50%',
    left: 0,
    width: spacing.lg,
    height: touchTarget.regular,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: radius.small,
    borderBottomRightRadius: radius.small,
    backgroundColor: colors.scrim,
  },
  cutTab: { backgroundColor: tones.danger.color },
});
