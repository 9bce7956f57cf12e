import { useState } from 'react';
import type { RunOrder } from '@/types/courierQueue';
import { isInProgress } from '@/utils/deliveryStates';
import { toggleItem } from '@/utils/toggleItem';

export interface OrderSelection {
  openOrders: RunOrder[];
  selectedOrders: RunOrder[];
  toggleOrder: (orderId: string) => void;
  selectAllOrders: () => void;
  resetSelection: () => void;
}

function getUnitKey(order: RunOrder | undefined): string | undefined {
  return order?.address.unit?.toLowerCase().replace(/[\s.#]/g, '');
}

/** Selects among a stop's open orders. The default is every order with the first one's unit. */
export function useOrderSelection(stopOrders: RunOrder[]): OrderSelection {
  const [chosenIds, setChosenIds] = useState<string[]>();
  const openOrders = stopOrders.filter(isInProgress);
  const selectedOrders = openOrders.filter(order =>
    chosenIds && openOrders.length > 1
      ? chosenIds.includes(order.id)
      : getUnitKey(order) === getUnitKey(openOrders[0]),
  );
  return {
    openOrders,
    selectedOrders,
    toggleOrder: orderId =>
      setChosenIds(
        toggleItem(
          selectedOrders.map(({ id }) => id),
          orderId,
        ),
      ),
    selectAllOrders: () => setChosenIds(openOrders.map(({ id }) => id)),
    resetSelection: () => setChosenIds(undefined),
  };
}
