import type { ReactNode } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/utils/errors';
import { EmptyView } from './EmptyView';
import { LoadingView } from './LoadingView';

interface QueryViewProps<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    refetch: () => Promise<unknown>;
  };
  children: (data: Data) => ReactNode;
}

/** Cached data takes precedence over the offline and error states. */
export function QueryView<Data>({
  query,
  children,
}: QueryViewProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  const { data, error, refetch } = query;

  if (data !== undefined) {
    return children(data);
  }
  if (!isOnline) {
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
