import type { Dish } from '@noonplate/contracts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { StarIcon } from '@/components/base/StarIcon';
import { spacing } from '@/theme';
import { formatUnitPrice } from '@/utils/money';
import { DishBadges } from './DishBadges';
import { DishPhoto } from './DishPhoto';

export const DISH_PHOTO_WIDTH = '37%';

interface DishCardProps {
  dish: Dish;
  quantity?: number;
  caption?: string;
  averageStars?: number | null;
  /** Drawn over the photo, as a sibling of the card so that buttons do not nest. */
  favoriteButton?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function DishCard({
  dish,
  quantity = 1,
  caption,
  averageStars = null,
  favoriteButton,
  onPress,
  isDisabled,
}: DishCardProps): ReactElement {
  return (
    <View>
      <Card
        padding="none"
        onPress={onPress}
        isDisabled={isDisabled}
        style={styles.card}>
        <View style={styles.details}>
          <AppText variant="bodyStrong">{dish.name}</AppText>
          <DishBadges dish={dish} maxDietCount={2} isCompact />
          {!!caption && (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          )}
          <View style={styles.summary}>
            {averageStars !== null && <StarIcon size={13} />}
            <AppText variant="caption" style={styles.metrics}>
              {averageStars !== null && `${averageStars.toFixed(1)} · `}
              {dish.calories} cal
            </AppText>
            <AppText variant="bodyStrong">
              {formatUnitPrice(dish.priceCents, quantity)}
            </AppText>
          </View>
        </View>
        <DishPhoto url={dish.thumbnailUrl} style={styles.photo} />
      </Card>
      {!!favoriteButton && (
        <View style={styles.favorite}>{favoriteButton}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', minHeight: 140 },
  details: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gutter,
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  metrics: { flexGrow: 1 },
  photo: { width: DISH_PHOTO_WIDTH },
  favorite: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
});
