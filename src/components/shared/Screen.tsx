import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use, useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { colors, spacing } from '@/theme/theme';

import { Backdrop, Skyline } from './Backdrop';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Fixed below the header, such as filter chips or a search field. */
  toolbar?: ReactNode;
  /** A row of actions at the bottom edge, which stays above the keyboard. */
  footer?: ReactNode;
  /** Draws the footer on the backdrop instead of a white bar. */
  hasTransparentFooter?: boolean;
  /** False when the child scrolls itself, as PagedList does. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
}

/** Returns the inset of the home indicator, or 0 where the tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

export function Screen(props: ScreenProps) {
  const { children, toolbar, footer, isScrollable = true, onRefresh } = props;
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const pullToRefresh = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Backdrop style={{ paddingTop: top }}>
      {props.isTopLevel && <Skyline top={top} />}
      <ScreenHeader {...props} />
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl {...pullToRefresh} />}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset + tabBarHeight }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[
              styles.footer,
              !props.hasTransparentFooter && styles.opaqueFooter,
              { paddingBottom: spacing.md + bottomInset },
            ]}
          >
            {props.hasTransparentFooter && (
              <LinearGradient colors={colors.footerFade} style={styles.fade} />
            )}
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  fade: {
    position: 'absolute',
    top: -spacing.lg,
    left: 0,
    right: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
  opaqueFooter: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
