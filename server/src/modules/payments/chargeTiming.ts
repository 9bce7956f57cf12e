import { addMinutes, min } from 'date-fns';
import { computeRetryTime } from '../../database/workQueue';
import type { AttemptRecord } from './attemptRepository';

const PAYMENT_TIMEOUT_MINUTES = 45;
const MAX_RETRY_DELAY_MS = 60_000;

/** From this instant the charge is not sent again. */
export function getPaymentDeadline(attempt: AttemptRecord): Date {
  return addMinutes(attempt.createdAt, PAYMENT_TIMEOUT_MINUTES);
}

export function computeChargeRetryTime(
  attempt: AttemptRecord,
  now: Date,
): Date {
  const retryTime = computeRetryTime(
    attempt.createdAt,
    now,
    MAX_RETRY_DELAY_MS,
  );
  const deadline = getPaymentDeadline(attempt);
  return now < deadline ? min([retryTime, deadline]) : retryTime;
}
