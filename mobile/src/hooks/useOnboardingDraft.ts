import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { AddressValues } from '@/utils/addressForm';
import type { PreferenceValues } from '@/utils/preferenceForm';
import { type StoredDraft, useStoredDraft } from './useStoredDraft';

/** Form values on the device, for the steps that the server has not stored yet. Never holds card data. */
export interface OnboardingDraft {
  preferences?: PreferenceValues;
  address?: AddressValues;
}

export function useOnboardingDraft(): StoredDraft<OnboardingDraft> {
  return useStoredDraft('onboarding');
}

/** Writes the draft after each change of either form. */
export function useSaveOnboardingDraft(
  preferenceForm: UseFormReturn<PreferenceValues>,
  addressForm: UseFormReturn<AddressValues>,
): void {
  const { updateDraft } = useOnboardingDraft();

  useEffect(() => {
    function saveDraft(): void {
      updateDraft(() => ({
        preferences: preferenceForm.getValues(),
        address: addressForm.getValues(),
      }));
    }
    const options = { formState: { values: true }, callback: saveDraft };
    const subscriptions = [
      preferenceForm.subscribe(options),
      addressForm.subscribe(options),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [preferenceForm, addressForm, updateDraft]);
}
