import type { DailyTotal } from '@noonplate/contracts';

export function sumTotals(
  days: DailyTotal[],
  key: Exclude<keyof DailyTotal, 'date'>,
): number {
  return days.reduce((sum, day) => sum + day[key], 0);
}

/** Rounds down, so that one late order never reads as 100%. */
export function formatOnTimeShare(days: DailyTotal[]): string {
  const deliveredCount = sumTotals(days, 'deliveredCount');
  return deliveredCount === 0
    ? '–'
    : `${Math.floor((100 * sumTotals(days, 'onTimeCount')) / deliveredCount)}%`;
}

export function formatAverageRating(days: DailyTotal[]): string {
  const ratingCount = sumTotals(days, 'ratingCount');
  return ratingCount === 0
    ? '–'
    : (sumTotals(days, 'starSum') / ratingCount).toFixed(1);
}
