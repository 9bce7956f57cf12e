import type { DailyTotal } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StatTile } from '@/components/base/StatTile';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { spacing } from '@/theme';
import {
  formatAverageRating,
  formatOnTimeShare,
  sumTotals,
} from '@/utils/dailyTotals';
import { formatCents } from '@/utils/money';

export function TotalTiles({ days }: { days: DailyTotal[] }): ReactElement {
  const orderCount = sumTotals(days, 'orderCount');
  const failedCount = sumTotals(days, 'failedCount');
  const tiles = [
    {
      value: orderCount.toLocaleString('en-US'),
      label: orderCount === 1 ? 'paid order' : 'paid orders',
    },
    {
      value: formatCents(sumTotals(days, 'revenueCents')),
      label: 'net revenue',
    },
    {
      value: failedCount.toLocaleString('en-US'),
      label: failedCount === 1 ? 'failed order' : 'failed orders',
    },
    { value: formatCents(sumTotals(days, 'refundedCents')), label: 'refunded' },
    { value: formatOnTimeShare(days), label: 'on time' },
    { value: formatAverageRating(days), label: 'average rating' },
  ];
  return (
    <FieldGrid gap={spacing.sm}>
      {tiles.map(tile => (
        <StatTile key={tile.label} {...tile} />
      ))}
    </FieldGrid>
  );
}
