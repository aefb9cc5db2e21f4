import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { CardSlice } from '@/components/shared/Card';
import { Column } from '@/components/shared/Layout';
import { Notice } from '@/components/shared/Notice';
import { useBottomInset } from '@/components/shared/Screen';
import { SearchField } from '@/components/shared/TextField';
import { matchesFilter, searchTrucks, type TruckFilter } from '@/domain/truckFilter';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { TruckScope } from '@/hooks/useTruckStatuses';
import { spacing } from '@/theme/theme';

import { useLiveTrucks } from '../useLiveTrucks';
import { TruckRow } from './TruckRow';

interface TruckListProps {
  projectId: TruckScope;
  filter: TruckFilter;
  notice: ReactNode;
  /** Shown instead of the rows when no truck is on shift. */
  empty: ReactElement | false;
  onRefresh: () => Promise<unknown>;
  onSelectTruck: (truckId: string) => void;
}

export function TruckList(props: TruckListProps) {
  const { projectId, filter, onSelectTruck } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { trucks, now } = useLiveTrucks(projectId);
  const pullToRefresh = usePullToRefresh(props.onRefresh);
  const bottomInset = useBottomInset();
  const shownTrucks = searchTrucks(trucks, search).filter((truck) =>
    matchesFilter(truck, filter, now),
  );

  const selectTruck = useCallback(
    (truckId: string) => {
      void KeyboardController.dismiss();
      onSelectTruck(truckId);
    },
    [onSelectTruck],
  );

  return (
    <>
      <Column gap="md" style={styles.toolbar}>
        <SearchField
          isOnBackdrop
          placeholder={t('map.search')}
          value={search}
          onChangeText={setSearch}
        />
        {props.notice}
      </Column>
      <FlashList
        {...pullToRefresh}
        data={shownTrucks}
        keyExtractor={({ truckId }) => truckId}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: spacing.lg + bottomInset,
        }}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === shownTrucks.length - 1}>
            <TruckRow truck={item} now={now} onSelect={selectTruck} />
          </CardSlice>
        )}
        ListEmptyComponent={
          props.empty || (
            <Notice
              tone="accent"
              icon={SearchX}
              message={t(search.trim() ? 'common.noMatches' : 'map.empty.filtered')}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
