import {
  type FailReason,
  type OrderState,
  PAYMENT_FAIL_REASONS,
} from './enums';

/** States that the cutoff locks and charges. */
export const PLANNED_STATES: readonly OrderState[] = [
  'recommended',
  'confirmed',
];

export function isPaymentFailure(failReason: FailReason | null): boolean {
  return PAYMENT_FAIL_REASONS.some(reason => reason === failReason);
}
