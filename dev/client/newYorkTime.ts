import { tz } from '@date-fns/tz';
import { addDays, format, parse } from 'date-fns';

const IN_NEW_YORK = { in: tz('America/New_York') };

/** Formats `instant` in New York with a date-fns `pattern`. */
export function formatNewYorkTime(
  instant: Date | string,
  pattern: string,
): string {
  return format(instant, pattern, IN_NEW_YORK);
}

/** Returns the instant of `localTime` (HH:mm) in New York, `dayOffset` days after the date of `now`. */
export function computeNewYorkInstant(
  now: Date,
  localTime: string,
  dayOffset = 0,
): Date {
  const date = addDays(now, dayOffset, IN_NEW_YORK);
  return new Date(parse(localTime, 'HH:mm', date, IN_NEW_YORK).getTime());
}
