import type { Address, Preferences } from '@noonplate/contracts';
import { createContext, useContext } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { AddressValues } from '@/utils/addressForm';
import type { CardValues } from '@/utils/cardForm';
import type { PreferenceValues } from '@/utils/preferenceForm';
import type { ScheduleValues } from '@/utils/schedule';

interface OnboardingState {
  preferenceForm: UseFormReturn<PreferenceValues>;
  addressForm: UseFormReturn<AddressValues>;
  cardForm: UseFormReturn<CardValues>;
  scheduleForm: UseFormReturn<ScheduleValues>;
  savedPreferences: Preferences | null;
  /** The address that the schedule will deliver to. */
  savedAddress: Address | undefined;
  setSavedAddress: (address: Address) => void;
}

export const OnboardingContext = createContext<OnboardingState | null>(null);

export function useOnboarding(): OnboardingState {
  const state = useContext(OnboardingContext);
  if (!state) {
    throw new Error('useOnboarding requires an OnboardingProvider');
  }
  return state;
}
