import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface StatTilesProps {
  tiles: { value: string; label: string }[];
  minTileWidth: DimensionValue;
}

export function StatTiles({
  tiles,
  minTileWidth,
}: StatTilesProps): ReactElement {
  return (
    <View style={styles.grid}>
      {tiles.map(({ value, label }) => (
        <Card
          key={label}
          variant="filled"
          padding="compact"
          style={[styles.tile, { minWidth: minTileWidth }]}>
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
  tile: { flexGrow: 1 },
});
