import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useIsScreenCovered } from '@/hooks/useIsScreenCovered';
import { colors, radius, spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { useScreenReaderModality } from './SheetHost';

const HANDLE_HEIGHT = 24;
// Room below the focused field for its error or hint.
const FOCUSED_FIELD_MARGIN = spacing.xxl;

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** While true, a swipe or a tap outside does not close the sheet; the close button does. */
  hasUnsavedInput?: boolean;
  /** Fixed below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

interface ModalSheetProps extends SheetProps {
  /** Defaults to `onClose`. */
  onAndroidBack?: () => void;
}

/** The base of Sheet and ConfirmSheet. It is hidden while another screen covers its own. */
export function ModalSheet(props: ModalSheetProps) {
  return useIsScreenCovered() ? null : <PresentedSheet {...props} />;
}

function PresentedSheet(props: ModalSheetProps) {
  const { title, subtitle, onClose, hasUnsavedInput, footer, children } = props;
  const { t } = useTranslation();
  const modalRef = useRef<BottomSheetModal>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [footerHeight, setFooterHeight] = useState(0);

  const topInset = insets.top + spacing.lg;
  // The content grows by what covers it, which raises the sheet. The library's `bottomInset`
  // cannot serve, because a mounted sheet keeps the height that its first value gave.
  const edgeHeight = Math.max(keyboardHeight, insets.bottom);
  const coveredHeight = edgeHeight + (footer ? footerHeight : 0);

  useScreenReaderModality();
  useAndroidBack(props.onAndroidBack ?? onClose);
  useEffect(() => {
    void KeyboardController.dismiss();
    modalRef.current?.present();
  }, []);

  /** A sheet that has reached the top of the screen scrolls the remaining distance. */
  function revealFocusedField(): void {
    if (keyboardHeight === 0 || !contentRef.current) return;
    const visibleHeight = frame.height - topInset - HANDLE_HEIGHT - coveredHeight;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = top + height + FOCUSED_FIELD_MARGIN - visibleHeight;
        if (offset > 0) scrollRef.current?.scrollTo({ y: offset });
      },
    );
  }

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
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
      topInset={topInset}
      enablePanDownToClose={!hasUnsavedInput}
      enableContentPanningGesture={false}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <View role="dialog" aria-label={title} style={styles.dialog}>
        <BottomSheetScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={revealFocusedField}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.content, { paddingBottom: spacing.lg + coveredHeight }]}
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
        {footer ? (
          <View style={[styles.footerBar, { paddingBottom: edgeHeight }]}>
            <View
              style={styles.footer}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        ) : null}
      </View>
    </BottomSheetModal>
  );
}

// The library's own background and handle announce themselves in English as sliders.
export function SheetBackground() {
  return <View style={styles.background} />;
}

export function SheetHandle() {
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: { flexGrow: 1, flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footerBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.surface,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  background: {
    ...StyleSheet.absoluteFill,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: { alignItems: 'center', justifyContent: 'center', height: HANDLE_HEIGHT },
  handle: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.track },
});
