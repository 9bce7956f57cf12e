import type { ReactNode } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { CachedQuery } from '@/types/queries';
import { Notice } from './Notice';

interface PartialErrorNoticeProps {
  queries: readonly CachedQuery<unknown>[];
  /** Names what is missing. */
  message: string;
}

/** Offers Retry for failed `queries` on a screen that also renders without their data. */
export function PartialErrorNotice({
  queries,
  message,
}: PartialErrorNoticeProps): ReactNode {
  const isOnline = useIsOnline();
  const failedQueries = queries.filter(
    query => query.error && query.data === undefined,
  );
  return (
    isOnline &&
    failedQueries.length > 0 && (
      <Notice
        tone="warning"
        message={message}
        action={{
          label: 'Retry',
          onPress: () => failedQueries.forEach(query => void query.refetch()),
        }}
      />
    )
  );
}
