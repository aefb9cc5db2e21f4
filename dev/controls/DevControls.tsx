import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { Row } from '@/components/shared/Layout';
import { Touchable } from '@/components/shared/Touchable';
import { useSession } from '@/hooks/useSession';
import { colors, radius, shadows, spacing, tones, touchTarget } from '@/theme/theme';

import type { DevPlatform } from '../devPlatform';
import { connectionSwitch } from './connectionSwitch';
import { ControlsSheet } from './ControlsSheet';
import { TestLogins } from './TestLogins';

// End-to-end tests and screenshots set this key.
const HIDE_CONTROLS_KEY = 'dev.hideControls';

function TestLoginCard() {
  const [isDismissed, setIsDismissed] = useState(false);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isDismissed || isKeyboardVisible) return null;
  return (
    <View style={styles.logins}>
      <Row justify="space-between" style={styles.loginsHeader}>
        <AppText variant="label">Test logins</AppText>
        <IconButton
          icon={X}
          variant="plain"
          size={spacing.xxl}
          label="Hide the test logins"
          onPress={() => setIsDismissed(true)}
        />
      </Row>
      <TestLogins />
    </View>
  );
}

/** The test logins while signed out, and a tab at the screen's edge that opens the controls. */
export function DevControls({ platform }: { platform: DevPlatform }) {
  const [isVisible, setIsVisible] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSignedIn = useSession((state) => state.status === 'signedIn');
  const isCut = useStore(connectionSwitch, (state) => state.isCut);

  useEffect(() => {
    void platform.services.storage.getItem(HIDE_CONTROLS_KEY).then((value) => setIsVisible(!value));
  }, [platform]);

  if (!isVisible) return null;
  const Icon = isCut ? WifiOff : Wrench;
  return (
    // The app's own provider is inside the navigator, which the controls are not.
    <BottomSheetModalProvider>
      {!isSignedIn && <TestLoginCard />}
      <Touchable
        aria-label="Dev controls"
        hitSlop={{ right: spacing.md }}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.tab, isCut && styles.cutTab]}
      >
        <Icon size={12} color={colors.textInverse} />
      </Touchable>
      {isSheetOpen && <ControlsSheet platform={platform} onClose={() => setIsSheetOpen(false)} />}
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  // Over the sign-in screen's illustration.
  logins: {
    position: 'absolute',
    top: '32%',
    left: spacing.sm,
    right: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  loginsHeader: { paddingLeft: spacing.sm },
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
