import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({
  label,
  value,
  max,
}: ProgressBarProps): ReactElement {
  const percent = max > 0 ? (value / max) * 100 : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', backgroundColor: colors.brand },
});
