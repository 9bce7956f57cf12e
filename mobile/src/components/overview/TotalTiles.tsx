import type { DailyTotal } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StatTiles } from '@/components/base/StatTiles';
import {
  formatAverageRating,
  formatOnTimeShare,
  sumTotals,
} from '@/utils/dailyTotals';
import { formatCents } from '@/utils/money';

export function TotalTiles({ days }: { days: DailyTotal[] }): ReactElement {
  const orderCount = sumTotals(days, 'orderCount');
  const tiles = [
    {
      value: orderCount.toLocaleString('en-US'),
      label: orderCount === 1 ? 'paid order' : 'paid orders',
    },
    {
      value: formatCents(sumTotals(days, 'revenueCents')),
      label: 'net revenue',
    },
    { value: formatOnTimeShare(days), label: 'on time' },
    { value: formatAverageRating(days), label: 'average rating' },
  ];
  return <StatTiles tiles={tiles} minTileWidth="48%" />;
}
