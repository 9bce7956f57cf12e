import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { FormTextField } from '@/components/forms/FormTextField';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { TitledSection } from '@/components/layout/TitledSection';
import { spacing } from '@/theme';
import type { DishValues } from '@/utils/dishForm';
import { DietaryFields } from './DietaryFields';
import { IngredientsField } from './IngredientsField';

const NUTRIENT_FIELDS = [
  { name: 'calories', label: 'Calories' },
  { name: 'proteinGrams', label: 'Protein (g)', placeholder: 'Optional' },
  { name: 'carbGrams', label: 'Carbs (g)', placeholder: 'Optional' },
  { name: 'fatGrams', label: 'Fat (g)', placeholder: 'Optional' },
] as const;

export function DishFields({
  form,
}: {
  form: UseFormReturn<DishValues>;
}): ReactElement {
  const { control } = form;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoComplete="off"
        onNext={() => form.setFocus('description')}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        placeholder="What customers read about the dish"
        multiline
      />
      <FormTextField
        control={control}
        name="price"
        label="Price"
        icon="dollar-sign"
        inputMode="decimal"
        enterKeyHint="done"
      />
      <IngredientsField form={form} />
      <DietaryFields form={form} />
      <TitledSection title="Nutrition per portion">
        <FieldGrid>
          {NUTRIENT_FIELDS.map(field => (
            <FormTextField
              key={field.name}
              {...field}
              control={control}
              inputMode="numeric"
              enterKeyHint="done"
            />
          ))}
        </FieldGrid>
      </TitledSection>
      <TitledSection title="Menus and picks" gap={spacing.gutter}>
        <FormTextField
          control={control}
          name="flavorTags"
          label="Flavor tags (optional)"
          placeholder="thai, chicken, spicy"
          icon="tag"
          autoCapitalize="none"
          onNext={() => form.setFocus('chefNote')}
        />
        <FormTextField
          control={control}
          name="chefNote"
          label="Chef's note (optional)"
          placeholder="A line from you, shown with the pick"
          multiline
        />
        <Controller
          control={control}
          name="active"
          render={({ field }) => (
            <SwitchRow
              icon="book-open"
              title="Active"
              subtitle={
                field.value ? 'Can go on a menu' : 'Off all menus from today on'
              }
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </TitledSection>
    </>
  );
}
