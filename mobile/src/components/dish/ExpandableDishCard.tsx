import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { Card } from '@/components/base/Card';
import { spacing } from '@/theme';
import { DISH_PHOTO_WIDTH, DishCard } from './DishCard';
import { IngredientList } from './IngredientList';
import { IngredientsLabel } from './IngredientsLabel';

/** A `DishCard` whose ingredients can be read without pressing the card, which may order the dish. */
export function ExpandableDishCard(
  cardProps: ComponentProps<typeof DishCard>,
): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { dish } = cardProps;
  return (
    <View style={styles.container}>
      <View>
        <DishCard {...cardProps} />
        <AppPressable
          aria-label={`Ingredients of ${dish.name}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}>
          <IngredientsLabel icon={isExpanded ? 'chevron-up' : 'chevron-down'} />
        </AppPressable>
      </View>
      {isExpanded && (
        <Card variant="filled" padding="compact">
          <IngredientList ingredients={dish.ingredients} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  toggle: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    minWidth: DISH_PHOTO_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
