import {
  type Allergen,
  ALLERGENS,
  DIETS,
} from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { ChoiceChip } from '@/components/forms/ChoiceChip';
import { TitledSection } from '@/components/layout/TitledSection';
import { ConfirmSheet } from '@/components/modals/ConfirmSheet';
import { ALLERGEN_LABELS, DIET_LABELS } from '@/constants/labels';
import { spacing } from '@/theme';
import type { DishValues } from '@/utils/dishForm';
import { toggleItem } from '@/utils/toggleItem';

export function DietaryFields({
  form,
}: {
  form: UseFormReturn<DishValues>;
}): ReactElement {
  const {
    field: { value: allergens, onChange: setAllergens },
  } = useController({ control: form.control, name: 'allergens' });
  const {
    field: { value: diets, onChange: setDiets },
  } = useController({ control: form.control, name: 'dietTags' });
  const [allergenToRemove, setAllergenToRemove] = useState<Allergen>();

  function toggleAllergen(allergen: Allergen): void {
    setAllergens(toggleItem(allergens, allergen));
    setAllergenToRemove(undefined);
    form.clearErrors('root');
  }

  return (
    <>
      <TitledSection title="Allergens" gap={spacing.sm}>
        <AppText color="textSecondary">
          Select all that the dish contains, even if the check didn't flag them.
        </AppText>
        <View role="group" aria-label="Allergens" style={styles.chips}>
          {ALLERGENS.map(allergen => (
            <ChoiceChip
              key={allergen}
              label={ALLERGEN_LABELS[allergen]}
              isSelected={allergens.includes(allergen)}
              onPress={() =>
                allergens.includes(allergen)
                  ? setAllergenToRemove(allergen)
                  : toggleAllergen(allergen)
              }
            />
          ))}
        </View>
      </TitledSection>
      <TitledSection title="Diets">
        <View role="group" aria-label="Diets" style={styles.chips}>
          {DIETS.map(diet => (
            <ChoiceChip
              key={diet}
              label={DIET_LABELS[diet]}
              isSelected={diets.includes(diet)}
              onPress={() => {
                setDiets(toggleItem(diets, diet));
                form.clearErrors('root');
              }}
            />
          ))}
        </View>
      </TitledSection>
      {allergenToRemove && (
        <ConfirmSheet
          isVisible
          title={`Remove ${ALLERGEN_LABELS[allergenToRemove].toLowerCase()}?`}
          message="Customers with this allergy could then get this dish, and its label won't warn them."
          confirmLabel="Remove"
          cancelLabel="Keep"
          onConfirm={() => toggleAllergen(allergenToRemove)}
          onClose={() => setAllergenToRemove(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
