import type { Order, Tracking } from '@noonplate/contracts';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getTracking } from '@/services/trackingService';
import { isInProgress } from '@/utils/deliveryStates';
import { invalidateOrders, ORDERS_QUERY_KEY, useOrder } from './useOrders';

const TRACKING_POLL_INTERVAL_MS = 5_000;

interface TrackedOrder {
  data: { order: Order; tracking: Tracking } | undefined;
  error: Error | null;
  hasPollFailed: boolean;
  refetch: () => Promise<unknown>;
}

/** Polls the tracking while the order is in progress, and reloads the order when their states differ. */
export function useTrackedOrder(orderId: string): TrackedOrder {
  const queryClient = useQueryClient();
  const orderQuery = useOrder(orderId);
  const trackingQuery = useQuery({
    queryKey: [...ORDERS_QUERY_KEY, orderId, 'tracking'],
    queryFn: ({ signal }) => getTracking(orderId, signal),
    refetchInterval: ({ state: { data } }) =>
      data && isInProgress(data) ? TRACKING_POLL_INTERVAL_MS : false,
    // A cached position would be shown as live.
    gcTime: 0,
  });

  const order = orderQuery.data;
  const tracking = trackingQuery.data;
  const orderState = order?.state;
  const trackingState = tracking?.state;
  useEffect(() => {
    if (orderState && trackingState && orderState !== trackingState) {
      void invalidateOrders(queryClient);
    }
  }, [orderState, trackingState, queryClient]);

  return {
    data: order && tracking && { order, tracking },
    error: orderQuery.error ?? trackingQuery.error,
    hasPollFailed: trackingQuery.isError,
    refetch: () => Promise.all([orderQuery.refetch(), trackingQuery.refetch()]),
  };
}
