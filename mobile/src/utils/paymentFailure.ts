import {
  type FailReason,
  PAYMENT_FAIL_REASONS,
} from '@noonplate/contracts/constants';

export function isPaymentFailure(failReason: FailReason | null): boolean {
  return PAYMENT_FAIL_REASONS.some(reason => reason === failReason);
}
