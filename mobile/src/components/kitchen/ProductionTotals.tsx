import type { KitchenDay } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StatTiles } from '@/components/base/StatTiles';
import { formatLocalTime } from '@/utils/localTime';

export function ProductionTotals({ day }: { day: KitchenDay }): ReactElement {
  const { portionCount, orderCount, firstWindowStart } = day;
  const tiles = [
    {
      value: portionCount.toLocaleString('en-US'),
      label: portionCount === 1 ? 'portion' : 'portions',
    },
    {
      value: orderCount.toLocaleString('en-US'),
      label: orderCount === 1 ? 'order' : 'orders',
    },
    {
      value: firstWindowStart ? formatLocalTime(firstWindowStart) : '–',
      label: 'first window',
    },
  ];
  return <StatTiles tiles={tiles} minTileWidth={80} />;
}
