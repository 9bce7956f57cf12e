import type { Address, Preferences, Schedule } from '@noonplate/contracts';
import {
  ADDRESS_LABEL_NAMES,
  ALLERGEN_LABELS,
  DIET_LABELS,
} from '@/constants/labels';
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
export function summarizeDeliveryDays({ days }: Schedule): string {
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

export function summarizeAddresses(addresses: Address[]): string {
  return [
    ...new Set(addresses.map(({ label }) => ADDRESS_LABEL_NAMES[label])),
  ].join(', ');
}
