import type { Dish } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';
import { TitledSection } from '@/components/layout/TitledSection';
import { DishBadges } from './DishBadges';

export function DishContents({ dish }: { dish: Dish }): ReactElement {
  return (
    <>
      <TitledSection title="Ingredients">
        <AppText>
          {dish.ingredients
            .join(', ')
            .replace(/^./, initial => initial.toUpperCase())}
        </AppText>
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
