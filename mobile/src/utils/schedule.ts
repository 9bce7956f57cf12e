import type {
  ScheduleDay,
  ScheduleRequest,
  ScheduleTerms,
} from '@noonplate/contracts';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { setISODay } from 'date-fns/setISODay';
import { array, type InferType, mixed, number, object, string } from 'yup';
import { formatLocalDate, shiftLocalDate } from './localDate';

export const WORKWEEK_DAYS = [1, 2, 3, 4, 5];
export const WEEKEND_DAYS = [6, 7];

const NO_DAYS_MESSAGE = 'Choose at least one delivery day.';

export const deliveryDaysSchema = object({
  days: mixed<ScheduleDay[]>()
    .defined()
    .test(
      'nonEmpty',
      `${NO_DAYS_MESSAGE} To stop all meals, pause them from your week.`,
      days => days.length > 0,
    ),
});

export const scheduleSchema = object({
  weekdays: array(number().defined()).defined().min(1, NO_DAYS_MESSAGE),
  /** Null until the customer selects a date. */
  startDate: string().nullable().defined(),
});
export type ScheduleValues = InferType<typeof scheduleSchema>;

/** `weekday` is 1 for Monday to 7 for Sunday. */
export function formatWeekday(
  weekday: number,
  style: 'long' | 'short',
): string {
  return format(setISODay(0, weekday), style === 'long' ? 'EEEE' : 'EEE');
}

export function formatSchedule({ days, startDate }: ScheduleRequest): string {
  const names = days
    .map(day => day.weekday)
    .sort()
    .map(weekday => formatWeekday(weekday, 'short'));
  return `${names.join(', ')} from ${formatLocalDate(startDate, 'monthDay')}`;
}

/** `selectedDate` while it is available, otherwise tomorrow. */
export function resolveStartDate(
  { startDates, today }: ScheduleTerms,
  selectedDate: string | null,
): string {
  return (
    startDates.find(date => date === selectedDate) ?? startDates.at(-1) ?? today
  );
}

/** The first date from `startDate` on that is one of `weekdays`, which must not be empty. */
export function computeFirstDeliveryDate(
  startDate: string,
  weekdays: number[],
): string {
  const start = parseISO(startDate);
  const dayOffsets = weekdays.map(
    weekday => (weekday - getISODay(start) + 7) % 7,
  );
  return shiftLocalDate(startDate, Math.min(...dayOffsets));
}

/** Both dates are inclusive; a null `endDate` is an open-ended pause. */
export function formatPauseDates(
  startDate: string,
  endDate: string | null,
): string {
  const startText = formatLocalDate(startDate, 'short');
  if (endDate === null) {
    return `From ${startText} until you resume`;
  }
  return endDate === startDate
    ? startText
    : `${startText} to ${formatLocalDate(endDate, 'short')}`;
}
