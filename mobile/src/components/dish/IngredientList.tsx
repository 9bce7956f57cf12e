import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';

export function IngredientList({
  ingredients,
}: {
  ingredients: string[];
}): ReactElement {
  return (
    <AppText>
      {ingredients.join(', ').replace(/^./, initial => initial.toUpperCase())}
    </AppText>
  );
}
