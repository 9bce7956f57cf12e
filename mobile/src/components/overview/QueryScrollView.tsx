import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { QueryView } from '@/components/feedback/QueryView';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { spacing } from '@/theme';

/** A `QueryView` whose content scrolls, with pull-to-refresh. */
export function QueryScrollView<Data>({
  query,
  children,
}: Parameters<typeof QueryView<Data>>[0]): ReactElement {
  const refreshProps = usePullToRefresh(query.refetch);
  return (
    <QueryView query={query}>
      {data => (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={<RefreshControl {...refreshProps} />}
          contentContainerStyle={styles.content}>
          {children(data)}
        </ScrollView>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gutter,
    padding: spacing.md,
    paddingTop: spacing.sm,
  },
});
