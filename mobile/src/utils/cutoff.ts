import type { Order } from '@noonplate/contracts';
import { CUTOFF_LOCAL_TIME } from '@noonplate/contracts/constants';
import { milliseconds } from 'date-fns/milliseconds';
import { formatLocalTime } from './localTime';
import { formatCount } from './text';

/** "9:30 AM ET". */
export function formatCutoffTime({
  timezoneLabel,
}: Pick<Order, 'timezoneLabel'>): string {
  return `${formatLocalTime(CUTOFF_LOCAL_TIME)} ${timezoneLabel}`;
}

/** "2 days", "1 h 12 min", "12 min" or "45 sec". Rounds down, so it never overstates `remainingMs`. */
export function formatRemainingTime(remainingMs: number): string {
  const seconds = Math.max(0, Math.floor(remainingMs / 1000));
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (hours >= 24) {
    return formatCount(Math.floor(hours / 24), 'day');
  }
  if (hours > 0) {
    return `${hours} h ${minutes % 60} min`;
  }
  return minutes > 0 ? `${minutes} min` : `${seconds} sec`;
}

function parseLocalTimeMs(localTime: string): number {
  const [hours, minutes] = localTime.split(':').map(Number);
  return milliseconds({ hours, minutes });
}

/** The epoch milliseconds at which the order's delivery window ends. */
export function computeWindowEndMs({ cutoffAt, address }: Order): number {
  return (
    Date.parse(cutoffAt) -
    parseLocalTimeMs(CUTOFF_LOCAL_TIME) +
    parseLocalTimeMs(address.windowEnd)
  );
}

/**
 * The epoch milliseconds of `localTime` (HH:mm) on the day that ends at `dayEndsAt`.
 * `localTime` must be 03:00 or later, after any daylight saving transition.
 */
export function computeTimeOfDayMs(
  dayEndsAt: string,
  localTime: string,
): number {
  return (
    Date.parse(dayEndsAt) -
    milliseconds({ days: 1 }) +
    parseLocalTimeMs(localTime)
  );
}
