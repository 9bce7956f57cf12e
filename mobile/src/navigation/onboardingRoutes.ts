import type { StackScreenProps } from '@react-navigation/stack';

/** In step order. */
export const ONBOARDING_ROUTE_NAMES = [
  'Diets',
  'Allergies',
  'Meals',
  'Address',
  'Payment',
  'Consent',
] as const;
export type OnboardingRouteName = (typeof ONBOARDING_ROUTE_NAMES)[number];

export type OnboardingStackParams = Record<
  OnboardingRouteName | 'Settings',
  undefined
>;

export type OnboardingScreenProps<Name extends OnboardingRouteName> =
  StackScreenProps<OnboardingStackParams, Name>;
