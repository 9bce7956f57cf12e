import {
  CUTOFF_LOCAL_TIME,
  type OrderState,
  type PaymentStatus,
  PLANNED_STATES,
  type SkipReason,
} from '@noonplate/contracts';
import { ApiError } from '../../errors';
import { toInstant } from '../../utils/time';

/** Every allowed state change. */
const TRANSITIONS: Record<OrderState, readonly OrderState[]> = {
  recommended: ['confirmed', 'skipped', 'cancelled', 'locked'],
  confirmed: ['recommended', 'skipped', 'cancelled', 'locked'],
  skipped: ['recommended', 'confirmed', 'cancelled'],
  cancelled: ['confirmed', 'skipped'],
  locked: ['preparing', 'out_for_delivery', 'failed'],
  preparing: ['out_for_delivery', 'failed'],
  out_for_delivery: ['delivered', 'failed'],
  delivered: [],
  failed: [],
};

/** States between the cutoff and the courier's start. */
export const IN_KITCHEN_STATES: readonly OrderState[] = ['locked', 'preparing'];

/** States between the cutoff and the end of the order. */
export const FULFILLMENT_STATES: readonly OrderState[] = [
  ...IN_KITCHEN_STATES,
  'out_for_delivery',
];

/** Skip reasons of a date whose menu has no available, eligible dish. */
export const MENU_SKIP_REASONS = ['no_safe_meal', 'sold_out'] as const;

export function isMenuSkipReason(
  skipReason: SkipReason | null,
): skipReason is (typeof MENU_SKIP_REASONS)[number] {
  return MENU_SKIP_REASONS.some(reason => reason === skipReason);
}

export function assertTransition(from: OrderState, to: OrderState): void {
  if (!TRANSITIONS[from].includes(to))
    throw new ApiError(
      'invalid_state',
      `state cannot change from ${from} to ${to}`,
    );
}

export function holdsPortions(state: OrderState): boolean {
  return state !== 'skipped' && state !== 'cancelled';
}

export function computeCutoffTime(date: string, timezone: string): Date {
  return toInstant(date, CUTOFF_LOCAL_TIME, timezone);
}

/** A planned order reads as locked from its cutoff on, whether or not the cutoff job has run. */
export function getVisibleState(
  order: { state: OrderState; cutoffAt: Date },
  now: Date,
): OrderState {
  return now >= order.cutoffAt && PLANNED_STATES.includes(order.state)
    ? 'locked'
    : order.state;
}

/** A payment status also closes the order, in case the worker's clock is ahead of this process's. */
export function isOrderOpen(
  order: { cutoffAt: Date; paymentStatus: PaymentStatus | null },
  now: Date,
): boolean {
  return now < order.cutoffAt && order.paymentStatus === null;
}

export function assertOrderOpen(
  order: Parameters<typeof isOrderOpen>[0],
  now: Date,
): void {
  if (!isOrderOpen(order, now))
    throw new ApiError(
      'cutoff_passed',
      `cutoffAt ${order.cutoffAt.toISOString()} has passed`,
    );
}
