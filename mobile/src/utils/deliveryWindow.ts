import type { ZipAvailability } from '@noonplate/contracts';
import { LIMITS } from '@noonplate/contracts/constants';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { FIELD_ERROR_MESSAGES } from '@/constants/errorMessages';
import { formatLocalTime } from './localTime';

/** The end of the shortest allowed window. Both times are HH:mm. */
export function computeEarliestWindowEnd(windowStart: string): string {
  return format(
    addMinutes(parseISO(`2000-01-01T${windowStart}`), LIMITS.windowMinutes.min),
    'HH:mm',
  );
}

export function findWindowError(
  windowStart: string,
  windowEnd: string,
  deliveryHours: ZipAvailability['deliveryHours'],
): string | undefined {
  if (
    deliveryHours &&
    [windowStart, windowEnd].some(
      time => time < deliveryHours.start || time > deliveryHours.end,
    )
  ) {
    return `Choose times between ${formatLocalTime(deliveryHours.start)} and ${formatLocalTime(deliveryHours.end)}.`;
  }
  return windowEnd < computeEarliestWindowEnd(windowStart)
    ? FIELD_ERROR_MESSAGES.window_too_short
    : undefined;
}
