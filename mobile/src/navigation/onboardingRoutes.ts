import type { StackScreenProps } from '@react-navigation/stack';

export type OnboardingStackParams = {
  Account: undefined;
};

export type OnboardingScreenProps<Name extends keyof OnboardingStackParams> =
  StackScreenProps<OnboardingStackParams, Name>;
