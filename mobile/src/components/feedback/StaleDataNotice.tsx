import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerTimeSelector } from '@/hooks/useServerNow';
import { spacing } from '@/theme';
import type { CachedQuery } from '@/types/queries';
import { formatRemainingTime } from '@/utils/cutoff';
import { getErrorMessage } from '@/utils/errors';
import { Notice } from './Notice';

function formatDataAge(dataUpdatedAt: number): string {
  const ageMs = Date.now() - dataUpdatedAt;
  return ageMs < millisecondsInMinute
    ? 'Last updated under a minute ago'
    : `Last updated ${formatRemainingTime(ageMs)} ago`;
}

/** Shows the age of cached data that cannot be refreshed, with Retry when a request failed. */
export function StaleDataNotice({
  query,
}: {
  query: CachedQuery<unknown>;
}): ReactNode {
  const isOnline = useIsOnline();
  const ageText = useServerTimeSelector(() =>
    formatDataAge(query.dataUpdatedAt),
  );

  if (query.data === undefined) {
    return null;
  }
  if (!isOnline) {
    return (
      <View style={styles.age}>
        <Icon name="clock" size={14} color="textSecondary" />
        <AppText variant="caption" color="textSecondary">
          {ageText}
        </AppText>
      </View>
    );
  }
  return (
    query.error && (
      <Notice
        tone="warning"
        title="We couldn't refresh this"
        message={`${query.isFetching ? 'Trying again…' : getErrorMessage(query.error)} ${ageText}.`}
        action={{
          label: 'Retry',
          isDisabled: query.isFetching,
          onPress: () => void query.refetch(),
        }}
      />
    )
  );
}

const styles = StyleSheet.create({
  age: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
