import type { Preferences } from '@noonplate/contracts';
import { type Allergen, ALLERGENS } from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { SharedKitchenNotice } from '@/components/dish/SharedKitchenNotice';
import { ConfirmSheet } from '@/components/modals/ConfirmSheet';
import { ALLERGEN_LABELS } from '@/constants/labels';
import type { PreferenceValues } from '@/utils/preferenceForm';
import { toggleItem } from '@/utils/toggleItem';
import { ChoiceGrid } from './ChoiceGrid';
import { FoodTermsField } from './FoodTermsField';

const SUGGESTED_ALLERGIES = ['Coconut', 'Mustard'];

interface AllergyFieldsProps {
  control: Control<PreferenceValues>;
  /** Removing one of its allergies requires a confirmation. */
  savedPreferences: Preferences | null;
}

interface AllergyChange {
  removedNames: string[];
  applyChange: () => void;
}

export function AllergyFields({
  control,
  savedPreferences,
}: AllergyFieldsProps): ReactElement {
  const {
    field: { value, onChange, onBlur },
  } = useController({ control, name: 'allergens' });
  const [pendingChange, setPendingChange] = useState<AllergyChange>();
  const [isConfirmVisible, setIsConfirmVisible] = useState(false);
  const allergens = value ?? [];

  function requestChange(change: AllergyChange): void {
    if (change.removedNames.length === 0) {
      change.applyChange();
    } else {
      setPendingChange(change);
      setIsConfirmVisible(true);
    }
  }

  function selectAllergens(selection: Allergen[] | null): void {
    requestChange({
      removedNames: allergens
        .filter(
          allergen =>
            savedPreferences?.allergens.includes(allergen) &&
            !selection?.includes(allergen),
        )
        .map(allergen => ALLERGEN_LABELS[allergen]),
      applyChange: () => {
        onChange(selection);
        onBlur();
      },
    });
  }

  function toggleAllergen(allergen: Allergen): void {
    const selection = toggleItem(allergens, allergen);
    selectAllergens(selection.length > 0 ? selection : null);
  }

  return (
    <>
      <ChoiceGrid
        label="Allergens"
        choices={[
          ...ALLERGENS.map(allergen => ({
            label: ALLERGEN_LABELS[allergen],
            isSelected: allergens.includes(allergen),
            onPress: () => toggleAllergen(allergen),
          })),
          {
            label: 'None of these',
            isSelected: value?.length === 0,
            onPress: () => selectAllergens([]),
          },
        ]}
      />
      <SharedKitchenNotice />
      <FoodTermsField
        control={control}
        name="otherAllergies"
        label="Other allergies"
        suggestions={SUGGESTED_ALLERGIES}
        onRemoveRequest={(term, applyChange) =>
          requestChange({
            removedNames: savedPreferences?.otherAllergies.includes(term)
              ? [term]
              : [],
            applyChange,
          })
        }
      />
      <ConfirmSheet
        isVisible={isConfirmVisible}
        title="Remove from your allergies?"
        message={`We may then pick dishes with ${pendingChange?.removedNames.join(' or ').toLowerCase() ?? ''} for you.`}
        confirmLabel="Remove"
        cancelLabel="Keep"
        onConfirm={() => {
          pendingChange?.applyChange();
          setIsConfirmVisible(false);
        }}
        onClose={() => setIsConfirmVisible(false)}
      />
    </>
  );
}
