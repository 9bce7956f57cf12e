import type { Diet, Dish } from '@noonplate/contracts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/base/Badge';
import { ALLERGEN_LABELS, DIET_LABELS } from '@/constants/labels';
import { spacing } from '@/theme';

const IMPLIED_DIETS: Partial<Record<Diet, Diet[]>> = {
  vegan: ['vegetarian', 'pescatarian'],
  vegetarian: ['pescatarian'],
};

interface DishBadgesProps {
  dish: Pick<Dish, 'dietTags' | 'allergens'>;
  /** Limits the diet badges. Allergens are never truncated. */
  maxDietCount?: number;
  /** Names all allergens in one badge, for a narrow column. */
  isCompact?: boolean;
}

export function DishBadges({
  dish,
  maxDietCount,
  isCompact = false,
}: DishBadgesProps): ReactNode {
  if (dish.dietTags.length === 0 && dish.allergens.length === 0) {
    return null;
  }
  const allergenNames = dish.allergens.map(allergen =>
    ALLERGEN_LABELS[allergen].toLowerCase(),
  );
  const allergenLabels =
    isCompact && allergenNames.length > 0
      ? [allergenNames.join(', ')]
      : allergenNames;
  const impliedDiets = dish.dietTags.flatMap(diet => IMPLIED_DIETS[diet] ?? []);
  const diets = dish.dietTags.filter(diet => !impliedDiets.includes(diet));
  return (
    <View style={styles.badges}>
      {diets.slice(0, maxDietCount).map(diet => (
        <Badge key={diet} tone="success" label={DIET_LABELS[diet]} />
      ))}
      {allergenLabels.map(label => (
        <Badge key={label} tone="warning" label={`Contains ${label}`} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
