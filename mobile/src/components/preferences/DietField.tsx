import { type Diet, DIETS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { DIET_LABELS } from '@/constants/labels';
import type { PreferenceValues } from '@/utils/preferenceForm';
import { toggleItem } from '@/utils/toggleItem';
import { ChoiceGrid } from './ChoiceGrid';

const DIET_DESCRIPTIONS: Record<Diet, string> = {
  vegetarian: 'No meat or fish',
  vegan: 'Plants only',
  pescatarian: 'Fish, but no meat',
  keto: 'Very low carb',
  halal: 'No pork or alcohol',
  gluten_free: 'No gluten grains',
};

export function DietField({
  control,
}: {
  control: Control<PreferenceValues>;
}): ReactElement {
  const {
    field: { value: diets, onChange },
  } = useController({ control, name: 'diets' });
  return (
    <ChoiceGrid
      label="Diets"
      choices={[
        ...DIETS.map(diet => ({
          label: DIET_LABELS[diet],
          description: DIET_DESCRIPTIONS[diet],
          isSelected: diets.includes(diet),
          onPress: () => onChange(toggleItem(diets, diet)),
        })),
        {
          label: 'No special diet',
          isSelected: diets.length === 0,
          onPress: () => onChange([]),
        },
      ]}
    />
  );
}
