import type { Address, Preferences, Schedule } from '@noonplate/contracts';
import {
  ADDRESS_LABEL_NAMES,
  ALLERGEN_LABELS,
  DIET_LABELS,
} from '@/constants/labels';
import { formatLocalDate } from './localDate';
import { formatWeekday } from './schedule';

/** "Halal · no peanuts, sesame". */
export function summarizePreferences({
  diets,
  allergens,
  otherAllergies,
}: Preferences): string {
  const dietText = diets.map(diet => DIET_LABELS[diet]).join(', ');
  const allergyText = [
    ...allergens.map(allergen => ALLERGEN_LABELS[allergen]),
    ...otherAllergies,
  ].join(', ');
  return `${dietText || 'Any diet'} · no ${allergyText.toLowerCase() || 'allergies'}`;
}

/** "Every day", "Monday to Friday" or "Mon, Wed". */
export function summarizeWeekdays(days: Schedule['days']): string {
  const weekdays = days.map(day => day.weekday).sort();
  const first = Math.min(...weekdays);
  const last = Math.max(...weekdays);
  if (weekdays.length === 7) {
    return 'Every day';
  }
  return weekdays.length > 2 && last - first + 1 === weekdays.length
    ? `${formatWeekday(first, 'long')} to ${formatWeekday(last, 'long')}`
    : weekdays.map(weekday => formatWeekday(weekday, 'short')).join(', ');
}

/** "Every day", "Every day · paused from March 2" or "Every day · paused March 2 to March 15". */
export function summarizeDeliveryDays({ days, pause }: Schedule): string {
  const weekdayText = summarizeWeekdays(days);
  if (!pause) {
    return weekdayText;
  }
  const { startDate, endDate } = pause;
  const dateText = [...new Set([startDate, endDate ?? startDate])]
    .map(date => formatLocalDate(date, 'monthDay'))
    .join(' to ');
  return `${weekdayText} · paused ${endDate === null ? 'from ' : ''}${dateText}`;
}

export function summarizeAddresses(addresses: Address[]): string {
  return [
    ...new Set(addresses.map(({ label }) => ADDRESS_LABEL_NAMES[label])),
  ].join(', ');
}
