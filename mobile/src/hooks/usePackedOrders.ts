import type { Run } from '@/types/courierQueue';
import { toggleItem } from '@/utils/toggleItem';
import { useStoredState } from './useStoredDraft';

interface PackedOrders {
  packedOrderIds: string[];
  togglePackedOrder: (orderId: string) => void;
  clearPackedOrders: () => void;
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
    clearPackedOrders: () => updateDraft(() => []),
  };
}
