import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PagedQuery } from '@/hooks/usePagedQuery';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { spacing, tones } from '@/theme/theme';

import { Column } from './Layout';
import { getVisibleData, QueryView, StaleNotice, type Query } from './QueryView';
import { useBottomInset } from './Screen';

type PagingProperty = 'hasNextPage' | 'fetchNextPage' | 'isFetchingNextPage';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType'
> {
  query: Query<unknown> & Partial<Pick<PagedQuery<unknown>, PagingProperty>>;
  /** The rows to show: `query.data`, or rows derived from it. */
  items: Item[] | undefined;
  empty: ReactElement;
  header?: ReactNode;
  /** False when the rows are CardSlice elements, which must touch. */
  hasGaps?: boolean;
}

function Gap() {
  return <View style={styles.gap} />;
}

/** A virtualized list with pull to refresh, paging and every query state. */
export function PagedList<Item>(props: PagedListProps<Item>) {
  const { query, items, empty, header, hasGaps = true, ...listProps } = props;
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const visibleItems = getVisibleData(query) === undefined ? [] : (items ?? []);
  const isStale = !!query.error && visibleItems.length > 0;

  return (
    <FlashList
      {...listProps}
      {...pullToRefresh}
      data={visibleItems}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // New rows arrive at the top, and must show there instead of above the viewport.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 1 }}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.lg + bottomInset,
      }}
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (query.hasNextPage) void query.fetchNextPage?.({ cancelRefetch: false });
      }}
      ItemSeparatorComponent={hasGaps ? Gap : undefined}
      ListHeaderComponent={
        isStale || header ? (
          <Column gap="md" style={styles.header}>
            {isStale && <StaleNotice onRetry={() => void query.refetch()} />}
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        <Column gap="md">
          <QueryView query={query}>{() => empty}</QueryView>
        </Column>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={tones.accent.color}
            style={styles.spinner}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: spacing.md },
  header: { paddingBottom: spacing.md },
  spinner: { padding: spacing.lg },
});
