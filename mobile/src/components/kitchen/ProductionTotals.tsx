import type { KitchenDay } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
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
    <View style={styles.row}>
      {tiles.map(({ value, label }) => (
        <Card
          key={label}
          variant="filled"
          padding="compact"
          style={styles.tile}>
          <AppText variant="heading">{value}</AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: 80 },
});
