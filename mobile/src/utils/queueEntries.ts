import type { CourierRun } from '@noonplate/contracts';
import type { PhotoStorage } from '@/platform/types';
import type { QueueEntry, Run, RunOrder } from '@/types/courierQueue';
import { isInProgress } from './deliveryStates';
import { toLocalTime } from './localTime';
import { formatCount } from './text';

type PhotoUriResolver = PhotoStorage['getPhotoUri'];

function getOrderChanges(
  { address }: RunOrder,
  { action, at }: QueueEntry,
  getPhotoUri: PhotoUriResolver,
): Partial<RunOrder> {
  switch (action.type) {
    case 'start':
      return { state: 'out_for_delivery' };
    case 'arrive':
      return { hasArrived: true };
    case 'photo':
      return { proofPhotoUrl: getPhotoUri(action.fileName) };
    case 'deliver': {
      const deliveredLocalTime = toLocalTime(at, address.timezone);
      return {
        state: 'delivered',
        deliveredAt: at,
        deliveredLocalTime,
        isLate: deliveredLocalTime > address.windowEnd,
      };
    }
    case 'fail':
      return { state: 'failed', failReason: action.reason };
    case 'report':
      return {};
  }
}

/** An order that has already ended on the server keeps the server's state. */
export function applyPendingEntries(
  run: CourierRun,
  pendingEntries: QueueEntry[],
  getPhotoUri: PhotoUriResolver,
): Run {
  return {
    ...run,
    items: run.items.map(serverOrder => {
      const entries = pendingEntries.filter(
        ({ orderId }) => orderId === serverOrder.id,
      );
      return entries.reduce<RunOrder>(
        (order, entry) =>
          isInProgress(order)
            ? { ...order, ...getOrderChanges(order, entry, getPhotoUri) }
            : order,
        { ...serverOrder, hasPendingEntries: entries.length > 0 },
      );
    }),
  };
}

/** Counts each order once: "2 deliveries and 1 update". Empty without entries. */
export function formatEntryCounts(entries: QueueEntry[]): string {
  const deliveryCount = entries.filter(
    ({ action }) => action.type === 'deliver',
  ).length;
  const updateCount =
    new Set(entries.map(({ orderId }) => orderId)).size - deliveryCount;
  return [
    deliveryCount > 0 && formatCount(deliveryCount, 'delivery', 'deliveries'),
    updateCount > 0 && formatCount(updateCount, 'update'),
  ]
    .filter(Boolean)
    .join(' and ');
}
