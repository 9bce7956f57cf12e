import type { Order } from '@noonplate/contracts';

export function isSkippedOrCancelled({ state }: Pick<Order, 'state'>): boolean {
  return state === 'skipped' || state === 'cancelled';
}
