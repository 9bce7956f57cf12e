import type { DailyTotal } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { spacing } from '@/theme';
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
  return (
    <View style={styles.grid}>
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: '48%' },
});
