import { useState } from 'react';
import { shiftLocalDate } from '@/utils/localDate';

/** Returns `chosenDate`, or the day after `today` until one is chosen and once it has passed. */
export function useSelectedDate(
  today: string,
  chosenDate: string | undefined,
): string {
  const tomorrow = shiftLocalDate(today, 1);
  // Midnight must not move the selection to another date.
  const [initialDate] = useState(tomorrow);
  const date = chosenDate ?? initialDate;
  return date >= today ? date : tomorrow;
}
