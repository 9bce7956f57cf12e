import { yupResolver } from '@hookform/resolvers/yup';
import type { Address, Preferences } from '@noonplate/contracts';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { QueryView } from '@/components/feedback/QueryView';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useAddresses } from '@/hooks/useAddresses';
import { useCurrentUser } from '@/hooks/useCurrentUser';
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
import { OnboardingContext } from './OnboardingContext';
import { SignOutButton } from './SignOutButton';

interface FormsProviderProps {
  savedPreferences: Preferences | null;
  initialAddress: Address | undefined;
  children: ReactNode;
}

function FormsProvider({
  savedPreferences,
  initialAddress,
  children,
}: FormsProviderProps): ReactElement {
  const { data: user } = useCurrentUser();
  const [savedAddress, setSavedAddress] = useState(initialAddress);
  const preferenceForm = useForm({
    resolver: yupResolver(preferenceSchema),
    mode: 'onTouched',
    // A newer stored version replaces the form's values, so an old form cannot remove an allergen.
    values: createPreferenceValues(savedPreferences),
    resetOptions: { keepErrors: true },
  });
  const addressForm = useForm({
    resolver: yupResolver(addressSchema),
    defaultValues: initialAddress
      ? convertToAddressValues(initialAddress)
      : createAddressValues(user.zip),
  });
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

/** Loads the saved answers, and holds every step's form so that its values outlive its screen. */
export function OnboardingProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const preferencesQuery = usePreferences();
  const addressesQuery = useAddresses();

  if (preferencesQuery.data === undefined || !addressesQuery.data) {
    return (
      <ScreenLayout header={<ScreenHeader trailing={<SignOutButton />} />}>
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
      initialAddress={addressesQuery.data.at(-1)}>
      {children}
    </FormsProvider>
  );
}
