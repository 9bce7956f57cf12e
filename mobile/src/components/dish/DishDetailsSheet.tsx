import type { Dish } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';
import { TitledSection } from '@/components/layout/TitledSection';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { DishBadges } from './DishBadges';
import { SharedKitchenNotice } from './SharedKitchenNotice';

interface DishDetailsSheetProps {
  dish: Dish;
  isVisible: boolean;
  onClose: () => void;
}

export function DishDetailsSheet({
  dish,
  ...sheetProps
}: DishDetailsSheetProps): ReactElement {
  return (
    <ModalSheet title={dish.name} {...sheetProps}>
      <AppText color="textSecondary">{dish.description}</AppText>
      <DishBadges dish={{ dietTags: dish.dietTags, allergens: [] }} />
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
      <SharedKitchenNotice />
    </ModalSheet>
  );
}
