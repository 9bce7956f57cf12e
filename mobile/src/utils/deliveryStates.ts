import type { OrderState } from '@noonplate/contracts/constants';

export function isAwaitingStart({ state }: { state: OrderState }): boolean {
  return state === 'locked' || state === 'preparing';
}

export function isOutForDelivery({ state }: { state: OrderState }): boolean {
  return state === 'out_for_delivery';
}

/** True from the cutoff until the order is delivered or has failed. */
export function isInProgress(order: { state: OrderState }): boolean {
  return isAwaitingStart(order) || isOutForDelivery(order);
}
