import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '@/hooks/useFontScale';
import { spacing } from '@/theme';

interface TextRowProps {
  /** One or more `AppText`. */
  children: ReactNode;
  trailing: ReactNode;
  /** At a font scale of 1. */
  minTextWidth?: number;
}

/** Fills the rest of its parent row. `trailing` wraps below text that would be narrower than `minTextWidth`. */
export function TextRow({
  children,
  trailing,
  minTextWidth = 80,
}: TextRowProps): ReactElement {
  const flexBasis = minTextWidth * useFontScale();
  return (
    <View style={styles.row}>
      <View style={[styles.text, { flexBasis }]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.sm,
    columnGap: spacing.gutter,
  },
  // With `flexShrink` too, Yoga would ignore `flexBasis` and never wrap.
  text: { flexGrow: 1, maxWidth: '100%' },
});
