import { useState } from 'react';
import type { RunOrder } from '@/types/courierQueue';
import { isInProgress } from '@/utils/deliveryStates';
import { findOpenOrder } from '@/utils/stops';

export interface OrderSelection {
  openOrders: RunOrder[];
  /** Undefined once the stop is finished. */
  selectedOrder: RunOrder | undefined;
  selectOrder: (orderId: string) => void;
}

/** Selects one open order of a stop. When it ends, the next open one is selected. */
export function useOrderSelection(
  stopOrders: RunOrder[],
  initialOrderId: string,
): OrderSelection {
  const [orderId, setOrderId] = useState(initialOrderId);
  return {
    openOrders: stopOrders.filter(isInProgress),
    selectedOrder: findOpenOrder(stopOrders, orderId),
    selectOrder: setOrderId,
  };
}
