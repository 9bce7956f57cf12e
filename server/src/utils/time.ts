import { TZDate, tzName, tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';

// Every zone changes its offset on a quarter hour.
const OFFSET_PERIOD_MS = 15 * millisecondsInMinute;

// Zone lookups and date parsing would dominate a batch, so their results are cached.
const zoneNumberCache = new LRUCache<string, number>({ max: 10_000 });
const zoneLabelCache = new Map<string, string>();

function getCachedNumber(key: string, compute: () => number): number {
  let value = zoneNumberCache.get(key);
  if (value === undefined) zoneNumberCache.set(key, (value = compute()));
  return value;
}

function toLocalIsoString(instant: Date, timezone: string): string {
  const period = Math.floor(instant.getTime() / OFFSET_PERIOD_MS);
  const offsetMinutes = getCachedNumber(`${timezone} ${period}`, () =>
    tzOffset(timezone, instant),
  );
  return new Date(
    instant.getTime() + offsetMinutes * millisecondsInMinute,
  ).toISOString();
}

/** Returns YYYY-MM-DD. */
export function toLocalDate(instant: Date, timezone: string): string {
  return toLocalIsoString(instant, timezone).slice(0, 10);
}

/** Returns HH:mm. */
export function toLocalTime(instant: Date, timezone: string): string {
  return toLocalIsoString(instant, timezone).slice(11, 16);
}

export function toInstant(
  date: string,
  localTime: string,
  timezone: string,
): Date {
  return new Date(
    getCachedNumber(`${timezone} ${date} ${localTime}`, () => {
      const fields = new Date(`${date}T${localTime}Z`);
      return new TZDate(
        fields.getUTCFullYear(),
        fields.getUTCMonth(),
        fields.getUTCDate(),
        fields.getUTCHours(),
        fields.getUTCMinutes(),
        timezone,
      ).getTime();
    }),
  );
}

/** Returns the midnight that ends `date`. */
export function getDayEnd(date: string, timezone: string): Date {
  return toInstant(shiftDate(date, 1), '00:00', timezone);
}

/** Returns the first instant after `now` at which the zone's clock shows `localTime`. */
export function getNextOccurrence(
  now: Date,
  localTime: string,
  timezone: string,
): Date {
  const today = toLocalDate(now, timezone);
  const occurrence = toInstant(today, localTime, timezone);
  return occurrence > now
    ? occurrence
    : toInstant(shiftDate(today, 1), localTime, timezone);
}

/** Returns a label such as "ET". */
export function getTimezoneLabel(timezone: string, instant: Date): string {
  let label = zoneLabelCache.get(timezone);
  if (label === undefined)
    zoneLabelCache.set(
      timezone,
      (label = tzName(timezone, instant, 'shortGeneric')),
    );
  return label;
}

export function shiftDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay)
    .toISOString()
    .slice(0, 10);
}

export function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) =>
    shiftDate(firstDate, index),
  );
}

/** Returns the number of days since 1970-01-01. */
export function toDayNumber(date: string): number {
  return getCachedNumber(date, () => Date.parse(date) / millisecondsInDay);
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(date: string): number {
  return new Date(toDayNumber(date) * millisecondsInDay).getUTCDay() || 7;
}

export function toMinuteOfDay(localTime: string): number {
  return Number(localTime.slice(0, 2)) * 60 + Number(localTime.slice(3));
}
