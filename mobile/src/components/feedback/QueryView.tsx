import { useIsRestoring } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { CachedQuery } from '@/types/queries';
import { getErrorMessage } from '@/utils/errors';
import { EmptyView } from './EmptyView';
import { LoadingView } from './LoadingView';

interface QueryViewProps<Data> {
  query: Pick<CachedQuery<Data>, 'data' | 'error' | 'refetch'>;
  children: (data: Data) => ReactNode;
}

/** Cached data takes precedence over the offline and error states. */
export function QueryView<Data>({
  query,
  children,
}: QueryViewProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  const isRestoring = useIsRestoring();
  const { data, error, refetch } = query;

  if (data !== undefined) {
    return children(data);
  }
  if (!isOnline && !isRestoring) {
    return (
      <EmptyView
        icon="wifi-off"
        title="No connection"
        message="This will load as soon as you're back online."
      />
    );
  }
  if (error) {
    return (
      <EmptyView
        icon="alert-circle"
        title="We couldn't load this"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    );
  }
  return <LoadingView />;
}
