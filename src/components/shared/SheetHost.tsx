import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** Hides the screens from screen readers while the calling sheet is mounted. */
export function useScreenReaderModality(): void {
  useEffect(() => {
    useOpenSheetCount.setState((sheetCount) => sheetCount + 1);
    return () => useOpenSheetCount.setState((sheetCount) => sheetCount - 1);
  }, []);
}

/** Draws modal sheets above `children`. */
export function SheetHost({ children }: { children: ReactNode }) {
  const isCovered = useOpenSheetCount((sheetCount) => sheetCount > 0);
  return (
    <BottomSheetModalProvider>
      {/* `aria-modal` on a sheet is iOS-only, and hides only the sheet's own siblings. */}
      <View
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
