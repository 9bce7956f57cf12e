import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { colors } from '@/theme';
import { useIsOnline } from './useIsOnline';

/** Props for a RefreshControl that spins for a pull, but not for a background refetch. */
export function usePullToRefresh(
  refetch?: () => Promise<unknown>,
): RefreshControlProps {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  return {
    // An offline refetch stays pending until reconnection.
    refreshing: isRefreshing && isOnline,
    colors: [colors.brand],
    tintColor: colors.brand,
    onRefresh: () => {
      setIsRefreshing(true);
      void refetch?.().finally(() => setIsRefreshing(false));
    },
  };
}
