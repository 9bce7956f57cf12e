import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { LoadingView } from '@/components/feedback/LoadingView';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { spacing } from '@/theme';
import { getErrorMessage } from '@/utils/errors';

interface PagedListProps<Item> {
  /** A plain query is a list with one page. */
  query: PagedQuery<Item> | UseQueryResult<Item[]>;
  /** Rows are recycled, so they must keep no state of their own. */
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
  getItemKey: (item: Item) => string;
  /** Usually an `EmptyView`. */
  emptyView: ReactElement;
  header?: ReactElement;
  /** Space below each row. */
  gap?: number;
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Notice icon="wifi-off" message="Reconnect to see more." />;
  }
  return query.isError && !query.isFetching ? (
    <Notice
      tone="error"
      message={getErrorMessage(query.error)}
      action={{ label: 'Retry', onPress: () => void query.fetchNextPage() }}
    />
  ) : (
    <LoadingView label="Loading more" />
  );
}

/** A virtualized list with pull-to-refresh and every query state. Its `ScreenLayout` needs `isScrollable={false}`. */
export function PagedList<Item>({
  query,
  renderItem,
  getItemKey,
  emptyView,
  header,
  gap = spacing.sm,
}: PagedListProps<Item>): ReactElement {
  const refreshControl = (
    <RefreshControl {...usePullToRefresh(query.refetch)} />
  );
  const incompleteQuery =
    'hasNextPage' in query && query.hasNextPage ? query : undefined;
  // FlashList reports the end once, possibly during a refetch, so the request waits for an idle query.
  const [endItemCount, setEndItemCount] = useState<number | null>(null);
  const fetchNextPage =
    endItemCount === query.data?.length &&
    query.fetchStatus === 'idle' &&
    !query.isError
      ? incompleteQuery?.fetchNextPage
      : undefined;
  useEffect(() => {
    void fetchNextPage?.();
  }, [fetchNextPage, endItemCount]);

  return (
    <QueryView<Item[]> query={query}>
      {items =>
        items.length === 0 ? (
          <ScrollView
            tabIndex={0}
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, styles.empty]}>
            {header}
            {emptyView}
          </ScrollView>
        ) : (
          <FlashList
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            data={items}
            keyExtractor={getItemKey}
            renderItem={({ item, index }) => (
              <View style={{ paddingBottom: gap }}>
                {renderItem(item, items[index - 1])}
              </View>
            )}
            ListHeaderComponent={header}
            ListFooterComponent={
              incompleteQuery && <NextPageStatus query={incompleteQuery} />
            }
            onEndReached={() => setEndItemCount(items.length)}
            onEndReachedThreshold={1}
            // The default anchors the first row, which leaves new rows above the viewport.
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  empty: { flexGrow: 1 },
});
