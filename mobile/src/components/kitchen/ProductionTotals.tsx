import type { KitchenDay } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatTile } from '@/components/base/StatTile';
import { spacing } from '@/theme';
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
  return (
    <View style={styles.tiles}>
      {tiles.map(tile => (
        <StatTile key={tile.label} {...tile} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
