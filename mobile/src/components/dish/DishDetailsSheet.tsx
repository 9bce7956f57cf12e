import type { Dish } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { DishBadges } from './DishBadges';
import { DishContents } from './DishContents';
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
      <DishContents dish={dish} />
      <SharedKitchenNotice />
    </ModalSheet>
  );
}
