import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/base/Card';
import { DishPhoto } from '@/components/dish/DishPhoto';
import { useFontScale } from '@/hooks/useFontScale';
import { radii, spacing } from '@/theme';

// Below this window width, a row with controls has no space for the photo.
const MIN_PHOTO_WINDOW_WIDTH = 350;

interface ChefDishRowProps {
  thumbnailUrl: string | null;
  /** Must end with an `IconButton`, which extends into the card's padding. */
  controls: ReactNode;
  children: ReactNode;
}

export function ChefDishRow({
  thumbnailUrl,
  controls,
  children,
}: ChefDishRowProps): ReactElement {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  return (
    <Card padding="compact" style={styles.row}>
      {(!controls || width / fontScale >= MIN_PHOTO_WINDOW_WIDTH) && (
        <DishPhoto url={thumbnailUrl} style={styles.photo} />
      )}
      <View style={styles.text}>{children}</View>
      {!!controls && <View style={styles.controls}>{controls}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  photo: { width: 56, height: 56, borderRadius: radii.tile },
  text: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.gutter,
  },
});
