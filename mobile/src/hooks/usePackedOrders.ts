import { useEffect } from 'react';
import type { Run } from '@/types/courierQueue';
import { toggleItem } from '@/utils/toggleItem';
import { useStoredDraft, useStoredState } from './useStoredDraft';

interface PackedOrders {
  packedOrderIds: string[];
  togglePackedOrder: (orderId: string) => void;
}

/** Stores the checks of the packing lists. A toggle drops the checks of orders that are not in `run`. */
export function usePackedOrders(run: Run | undefined): PackedOrders {
  const { draft = [], updateDraft } = useStoredState<string[]>('packing');
  return {
    packedOrderIds: draft,
    togglePackedOrder: orderId =>
      updateDraft((orderIds = []) =>
        toggleItem(orderIds, orderId).filter(id =>
          run?.items.some(order => order.id === id),
        ),
      ),
  };
}

/** Clears the checks while the courier is off duty, which returns their unstarted orders to dispatch. */
export function useClearPackedOrders({ isOnDuty }: Run): void {
  const { isRestoring, updateDraft } = useStoredDraft<string[]>('packing');
  useEffect(() => {
    if (!isOnDuty && !isRestoring) {
      updateDraft(() => []);
    }
  }, [isOnDuty, isRestoring, updateDraft]);
}
