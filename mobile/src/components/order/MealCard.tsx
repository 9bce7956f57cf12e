import type { Dish, Order } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { DishBadges } from '@/components/dish/DishBadges';
import { DishDetailsSheet } from '@/components/dish/DishDetailsSheet';
import { DishPhoto } from '@/components/dish/DishPhoto';
import { FavoriteButton } from '@/components/dish/FavoriteButton';
import { IngredientsLabel } from '@/components/dish/IngredientsLabel';
import { NutritionRings } from '@/components/dish/NutritionRings';
import { colors, radii, spacing } from '@/theme';
import { formatUnitPrice } from '@/utils/money';
import { formatPickReason } from '@/utils/pickReason';
import { OrderStateBadge } from './OrderStateBadge';

interface MealCardProps {
  order: Order;
  dish: Dish;
}

export function MealCard({ order, dish }: MealCardProps): ReactElement {
  const [isDetailsVisible, setIsDetailsVisible] = useState(false);

  return (
    <Card padding="none">
      <AppPressable
        aria-label="Ingredients and details"
        onPress={() => setIsDetailsVisible(true)}>
        <DishPhoto url={dish.photoUrl} style={styles.photo}>
          <View style={styles.detailsLabel}>
            <IngredientsLabel icon="info" />
          </View>
        </DishPhoto>
      </AppPressable>
      <View style={styles.state}>
        <OrderStateBadge state={order.state} />
      </View>
      <View style={styles.favorite}>
        <FavoriteButton key={dish.id} dish={dish} />
      </View>
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" style={styles.name}>
            {dish.name}
          </AppText>
          <AppText variant="subheading">
            {formatUnitPrice(order.unitPriceCents, order.quantity)}
          </AppText>
        </View>
        <DishBadges dish={dish} maxDietCount={2} />
        <NutritionRings dish={dish} />
        {(!!dish.chefNote || !!order.reason) && (
          <View style={styles.note}>
            {!!dish.chefNote && (
              <AppText variant="caption">
                <AppText variant="captionStrong">Chef's note</AppText>
                {` · ${dish.chefNote}`}
              </AppText>
            )}
            {!!order.reason && (
              <AppText variant="caption" color="textSecondary">
                {formatPickReason(order.reason, order.reasonTag)}.
              </AppText>
            )}
          </View>
        )}
      </View>
      <DishDetailsSheet
        dish={dish}
        isVisible={isDetailsVisible}
        onClose={() => setIsDetailsVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9 },
  // The border separates the badge from a photo of the same hue.
  state: {
    position: 'absolute',
    top: spacing.gutter,
    left: spacing.gutter,
    borderWidth: 1,
    borderColor: colors.background,
    borderRadius: radii.badge + 1,
  },
  favorite: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  detailsLabel: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  body: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gutter,
  },
  // The price moves under a name that needs the full width.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  note: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
});
