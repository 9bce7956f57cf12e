import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { usePlatform } from '@/platform/PlatformContext';
import { getOnboardingDraftKey } from '@/store/session';
import type { AddressValues } from '@/utils/addressForm';
import { reportUnexpectedError } from '@/utils/errors';
import type { PreferenceValues } from '@/utils/preferenceForm';
import { useCurrentUser } from './useCurrentUser';

/** Form values on the device, for the steps that the server has not stored yet. Never holds card data. */
export interface OnboardingDraft {
  preferences?: PreferenceValues;
  address?: AddressValues;
}

/** Reads the draft once per session. */
export function useOnboardingDraft(): UseQueryResult<OnboardingDraft> {
  const { cacheStorage } = usePlatform();
  const storageKey = getOnboardingDraftKey(useCurrentUser().data.id);
  return useQuery({
    queryKey: [storageKey],
    queryFn: async () =>
      JSON.parse(
        (await cacheStorage.getItem(storageKey)) ?? '{}',
      ) as OnboardingDraft,
    networkMode: 'always',
    staleTime: 'static',
  });
}

/** Writes the draft after each change of either form. */
export function useSaveOnboardingDraft(
  preferenceForm: UseFormReturn<PreferenceValues>,
  addressForm: UseFormReturn<AddressValues>,
): void {
  const { cacheStorage, crashReporter } = usePlatform();
  const storageKey = getOnboardingDraftKey(useCurrentUser().data.id);

  useEffect(() => {
    function saveDraft(): void {
      const draft: OnboardingDraft = {
        preferences: preferenceForm.getValues(),
        address: addressForm.getValues(),
      };
      cacheStorage
        .setItem(storageKey, JSON.stringify(draft))
        .catch((error: unknown) => reportUnexpectedError(crashReporter, error));
    }
    const options = { formState: { values: true }, callback: saveDraft };
    const subscriptions = [
      preferenceForm.subscribe(options),
      addressForm.subscribe(options),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [preferenceForm, addressForm, cacheStorage, crashReporter, storageKey]);
}
