import { useState } from 'react';
import { shiftLocalDate } from '@/utils/localDate';

/** Selects the day after `today` until another date is chosen, and again once that date has passed. */
export function useSelectedDate(
  today: string,
): [string, (date: string) => void] {
  const [date, setDate] = useState(() => shiftLocalDate(today, 1));
  return [date >= today ? date : shiftLocalDate(today, 1), setDate];
}
