import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const DATE_PATTERNS = {
  full: 'EEEE, MMMM d',
  short: 'EEE, MMM d',
  shortWithYear: 'EEE, MMM d, yyyy',
  monthYear: 'MMMM yyyy',
  monthDay: 'MMMM d',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  dayOfMonth: 'd',
} as const;

const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** `date` is YYYY-MM-DD. It is parsed and formatted in one zone, so the device's zone has no effect. */
export function formatLocalDate(
  date: string,
  style: keyof typeof DATE_PATTERNS = 'full',
): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

/** "Yesterday", "Today", "Tomorrow" or the full date. `today` comes from the server. */
export function formatRelativeDate(date: string, today: string): string {
  return (
    RELATIVE_DAY_LABELS[
      differenceInCalendarDays(parseISO(date), parseISO(today))
    ] ?? formatLocalDate(date)
  );
}

/** YYYY-MM-DD of `date` in the device's zone: the inverse of `parseISO`. */
export function serializeLocalDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function shiftLocalDate(date: string, dayCount: number): string {
  return serializeLocalDate(addDays(parseISO(date), dayCount));
}
