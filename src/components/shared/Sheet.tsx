import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { colors, radius, spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** While true, a swipe or a tap outside does not close the sheet; the close button does. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

/**
 * A modal bottom sheet that is open while it is mounted. Its content is drawn outside the
 * screen's tree, so it does not receive the screen's contexts.
 */
export function Sheet({ title, subtitle, onClose, hasUnsavedInput, children }: SheetProps) {
  const { t } = useTranslation();
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  useAndroidBack(onClose);
  useEffect(() => {
    void KeyboardController.dismiss();
    modalRef.current?.present();
  }, []);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.4}
        accessible={false}
        accessibilityRole="none"
        pressBehavior={hasUnsavedInput ? 0 : 'close'}
      />
    ),
    [hasUnsavedInput],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // The closing animation after an unmount also reports a dismissal.
      onDismiss={() => modalRef.current && onClose()}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      topInset={insets.top + spacing.lg}
      bottomInset={keyboardHeight}
      enablePanDownToClose={!hasUnsavedInput}
      enableContentPanningGesture={false}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.content,
            { paddingBottom: spacing.lg + (keyboardHeight ? 0 : insets.bottom) },
          ]}
        >
          <Row gap="md">
            <Column fill>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
            </Column>
            <IconButton icon={X} variant="field" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

// The library's own background and handle announce themselves in English as sliders.
export function SheetBackground() {
  return <View style={styles.background} />;
}

export function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  background: {
    ...StyleSheet.absoluteFill,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
});
