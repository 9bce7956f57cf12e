import type { Dish } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';
import { TitledSection } from '@/components/layout/TitledSection';
import { DishBadges } from './DishBadges';
import { IngredientList } from './IngredientList';

export function DishContents({ dish }: { dish: Dish }): ReactElement {
  return (
    <>
      <TitledSection title="Ingredients">
        <IngredientList ingredients={dish.ingredients} />
      </TitledSection>
      <TitledSection title="Allergens">
        {dish.allergens.length > 0 ? (
          <DishBadges dish={{ dietTags: [], allergens: dish.allergens }} />
        ) : (
          <AppText>The recipe lists none of the nine major allergens.</AppText>
        )}
      </TitledSection>
    </>
  );
}
