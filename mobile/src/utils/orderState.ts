import type { Order } from '@noonplate/contracts';

export function isSkippedOrCancelled({ state }: Pick<Order, 'state'>): boolean {
  return state === 'skipped' || state === 'cancelled';
}

/** A customer who was told not to eat a meal is not asked to rate it. */
export function isRatingOffered({ state, isRecalled, rating }: Order): boolean {
  return state === 'delivered' && (!isRecalled || rating !== null);
}
