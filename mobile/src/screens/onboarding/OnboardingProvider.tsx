import { yupResolver } from '@hookform/resolvers/yup';
import type { Address, Preferences } from '@noonplate/contracts';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { QueryView } from '@/components/feedback/QueryView';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useAddresses } from '@/hooks/useAddresses';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import {
  type OnboardingDraft,
  useOnboardingDraft,
  useSaveOnboardingDraft,
} from '@/hooks/useOnboardingDraft';
import { usePreferences } from '@/hooks/usePreferences';
import {
  addressSchema,
  createAddressValues,
  convertToAddressValues,
} from '@/utils/addressForm';
import { cardSchema, EMPTY_CARD_VALUES } from '@/utils/cardForm';
import {
  preferenceSchema,
  createPreferenceValues,
} from '@/utils/preferenceForm';
import { scheduleSchema, WORKWEEK_DAYS } from '@/utils/schedule';
import { AccountMenu } from './AccountMenu';
import { OnboardingContext } from './OnboardingContext';

interface FormsProviderProps {
  savedPreferences: Preferences | null;
  initialAddress: Address | undefined;
  initialDraft: OnboardingDraft;
  children: ReactNode;
}

function FormsProvider({
  savedPreferences,
  initialAddress,
  initialDraft,
  children,
}: FormsProviderProps): ReactElement {
  const { data: user } = useCurrentUser();
  // Fixed at mount, since a change of `values` resets the form.
  const [draft] = useState(initialDraft);
  const [savedAddress, setSavedAddress] = useState(initialAddress);
  const preferenceForm = useForm({
    resolver: yupResolver(preferenceSchema),
    mode: 'onTouched',
    // A newer stored version replaces the form's values, so an old form cannot remove an allergen.
    values: {
      ...createPreferenceValues(savedPreferences),
      ...(!savedPreferences && draft.preferences),
    },
    resetOptions: { keepErrors: true },
  });
  const addressForm = useForm({
    resolver: yupResolver(addressSchema),
    defaultValues: initialAddress
      ? convertToAddressValues(initialAddress)
      : { ...createAddressValues(user.zip), ...draft.address },
  });
  useSaveOnboardingDraft(preferenceForm, addressForm);
  const cardForm = useForm({
    resolver: yupResolver(cardSchema),
    defaultValues: EMPTY_CARD_VALUES,
  });
  const scheduleForm = useForm({
    resolver: yupResolver(scheduleSchema),
    mode: 'onChange',
    defaultValues: { weekdays: WORKWEEK_DAYS, startDate: null },
  });

  return (
    <OnboardingContext
      value={{
        preferenceForm,
        addressForm,
        cardForm,
        scheduleForm,
        savedPreferences,
        savedAddress,
        setSavedAddress,
      }}>
      {children}
    </OnboardingContext>
  );
}

/** Loads the saved answers and the draft, and holds every step's form so that its values outlive its screen. */
export function OnboardingProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const preferencesQuery = usePreferences();
  const addressesQuery = useAddresses();
  const { draft = {}, isRestoring } = useOnboardingDraft();

  if (
    preferencesQuery.data === undefined ||
    !addressesQuery.data ||
    isRestoring
  ) {
    return (
      <ScreenLayout header={<ScreenHeader trailing={<AccountMenu />} />}>
        <QueryView<unknown>
          query={addressesQuery.data ? preferencesQuery : addressesQuery}>
          {() => null}
        </QueryView>
      </ScreenLayout>
    );
  }
  return (
    <FormsProvider
      savedPreferences={preferencesQuery.data}
      initialAddress={addressesQuery.data.at(-1)}
      initialDraft={draft}>
      {children}
    </FormsProvider>
  );
}
