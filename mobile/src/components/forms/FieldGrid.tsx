import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useFontScale } from '@/hooks/useFontScale';
import { spacing } from '@/theme';

const MIN_COLUMN_WIDTH = 130;

interface FieldGridProps extends Omit<ViewProps, 'style'> {
  gap?: number;
}

/** Two equal columns, or one when the font is too large for two. */
export function FieldGrid({
  gap = spacing.gutter,
  children,
  ...viewProps
}: FieldGridProps): ReactElement {
  const minWidth = MIN_COLUMN_WIDTH * useFontScale();
  return (
    <View {...viewProps} style={[styles.grid, { gap }]}>
      {Children.map(children, child => (
        <View style={[styles.cell, { minWidth }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
