import type { ChefDish } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { DishBadges } from '@/components/dish/DishBadges';
import { DishContents } from '@/components/dish/DishContents';
import { DishPhoto } from '@/components/dish/DishPhoto';
import { NutritionRings } from '@/components/dish/NutritionRings';
import { Notice } from '@/components/feedback/Notice';
import { ALLERGEN_LABELS } from '@/constants/labels';
import { radii, spacing } from '@/theme';
import { formatCents } from '@/utils/money';

export function DishOverview({ dish }: { dish: ChefDish }): ReactElement {
  return (
    <>
      {!dish.active && (
        <Notice
          icon="eye-off"
          message="This dish is inactive, so it can't go on a menu."
        />
      )}
      {!!dish.photoUrl && (
        <DishPhoto url={dish.photoUrl} style={styles.photo} />
      )}
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" style={styles.name}>
          {dish.name}
        </AppText>
        <AppText variant="heading">{formatCents(dish.priceCents)}</AppText>
      </View>
      {!!dish.description && (
        <AppText color="textSecondary">{dish.description}</AppText>
      )}
      <DishBadges dish={{ dietTags: dish.dietTags, allergens: [] }} />
      {dish.flavorTags.length > 0 && (
        <View style={styles.tags}>
          {dish.flavorTags.map(tag => (
            <Badge key={tag} label={tag} />
          ))}
        </View>
      )}
      <NutritionRings dish={dish} />
      {!!dish.chefNote && (
        <Card variant="filled" padding="compact">
          <AppText variant="bodyStrong">Chef's note</AppText>
          <AppText>{dish.chefNote}</AppText>
        </Card>
      )}
      <DishContents dish={dish} />
      {dish.allergenDismissals.map(({ ingredient, allergen, reason }) => (
        <Card
          key={`${allergen}:${ingredient}`}
          variant="filled"
          padding="compact">
          <AppText variant="bodyStrong">
            {ALLERGEN_LABELS[allergen]} dismissed for {ingredient}
          </AppText>
          <AppText color="textSecondary">{reason}</AppText>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2.1, borderRadius: radii.card },
  titleRow: { flexDirection: 'row', gap: spacing.gutter },
  name: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
