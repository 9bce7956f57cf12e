import type { Dish } from '@noonplate/contracts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/base/Badge';
import { ALLERGEN_LABELS, DIET_LABELS } from '@/constants/labels';
import { spacing } from '@/theme';

interface DishBadgesProps {
  dish: Pick<Dish, 'dietTags' | 'allergens'>;
  /** Limits the diet badges. Allergens are never truncated. */
  maxDietCount?: number;
}

export function DishBadges({ dish, maxDietCount }: DishBadgesProps): ReactNode {
  if (dish.dietTags.length === 0 && dish.allergens.length === 0) {
    return null;
  }
  return (
    <View style={styles.badges}>
      {dish.dietTags.slice(0, maxDietCount).map(diet => (
        <Badge key={diet} tone="success" label={DIET_LABELS[diet]} />
      ))}
      {dish.allergens.map(allergen => (
        <Badge
          key={allergen}
          tone="warning"
          label={`Contains ${ALLERGEN_LABELS[allergen].toLowerCase()}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
