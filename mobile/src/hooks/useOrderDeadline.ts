import type { Order } from '@noonplate/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { invalidateOrders } from './useOrders';
import { useHasTimePassed } from './useServerNow';

/** Whether server time has reached `deadline`. Reloads the orders at that moment. */
function useOrderDeadline(deadline: string): boolean {
  const queryClient = useQueryClient();
  const hasPassed = useHasTimePassed(Date.parse(deadline));
  const hadPassedRef = useRef(hasPassed);

  useEffect(() => {
    if (hasPassed && !hadPassedRef.current) {
      void invalidateOrders(queryClient);
    }
    hadPassedRef.current = hasPassed;
  }, [hasPassed, queryClient]);

  return hasPassed;
}

/** Turns false at `order.cutoffAt`, without waiting for a response. */
export function useIsOrderOpen(order: Order): boolean {
  return (
    !useOrderDeadline(order.cutoffAt) &&
    order.state !== 'locked' &&
    order.paymentStatus === null
  );
}
