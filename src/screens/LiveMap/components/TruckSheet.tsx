import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SheetBackground, SheetHandle } from '@/components/shared/ModalSheet';
import { useBottomInset } from '@/components/shared/Screen';
import { useCachedTruckStatuses, type TruckScope } from '@/hooks/useTruckStatuses';
import { radius, shadows, spacing } from '@/theme/theme';

import { TruckSummary } from './TruckSummary';
import { TruckTickets } from './TruckTickets';

interface TruckSheetProps {
  projectId: TruckScope;
  truckId: string;
  collapsedHeight: number;
  topInset: number;
  onClose: () => void;
}

/** Not modal: the map stays usable above it. */
export function TruckSheet(props: TruckSheetProps) {
  const { projectId, truckId, collapsedHeight, topInset, onClose } = props;
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);
  const truck = useCachedTruckStatuses(projectId, (trucks) =>
    trucks.find((candidate) => candidate.truckId === truckId),
  );
  if (!truck) return null;

  return (
    <BottomSheet
      snapPoints={snapPoints}
      topInset={topInset}
      enableDynamicSizing={false}
      enablePanDownToClose
      accessible={false}
      accessibilityRole="none"
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={styles.sheet}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={t('common.truck', { number: truck.truckNumber })}
          style={[styles.content, { paddingBottom: spacing.lg + bottomInset }]}
        >
          <TruckSummary truck={truck} onClose={onClose} />
          <TruckTickets projectId={truck.projectId} truckId={truckId} workDate={truck.workDate} />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { borderRadius: radius.sheet, ...shadows.floating },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
