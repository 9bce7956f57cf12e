import type { OnboardingStep } from '@noonplate/contracts/constants';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { LoadingView } from '@/components/feedback/LoadingView';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { AddressScreen } from '@/screens/onboarding/AddressScreen';
import { AllergiesScreen } from '@/screens/onboarding/AllergiesScreen';
import { ConsentScreen } from '@/screens/onboarding/ConsentScreen';
import { DietsScreen } from '@/screens/onboarding/DietsScreen';
import { MealsScreen } from '@/screens/onboarding/MealsScreen';
import { useOnboarding } from '@/screens/onboarding/OnboardingContext';
import { OnboardingProvider } from '@/screens/onboarding/OnboardingProvider';
import { PaymentScreen } from '@/screens/onboarding/PaymentScreen';
import type {
  OnboardingRouteName,
  OnboardingStackParams,
} from './onboardingRoutes';
import { STACK_SCREEN_OPTIONS } from './screenOptions';
import { SettingsNavigator } from './SettingsNavigator';

const Stack = createStackNavigator<OnboardingStackParams>();

const INITIAL_ROUTE_NAMES: Record<OnboardingStep, OnboardingRouteName> = {
  preferences: 'Diets',
  address: 'Address',
  payment: 'Payment',
  consent: 'Consent',
};

function OnboardingStack({ step }: { step: OnboardingStep }): ReactElement {
  // A draft's allergy list can be incomplete, so a draft never resumes past that screen.
  const hasAllergyDraft =
    useOnboarding().preferenceForm.getValues('allergens') !== null &&
    step === 'preferences';
  return (
    <Stack.Navigator
      initialRouteName={
        hasAllergyDraft ? 'Allergies' : INITIAL_ROUTE_NAMES[step]
      }
      // A resumed stack has no earlier routes, so Back replaces the current one.
      screenOptions={{
        ...STACK_SCREEN_OPTIONS,
        animationTypeForReplace: 'pop',
      }}>
      <Stack.Screen name="Diets" component={DietsScreen} />
      <Stack.Screen name="Allergies" component={AllergiesScreen} />
      <Stack.Screen name="Meals" component={MealsScreen} />
      <Stack.Screen name="Address" component={AddressScreen} />
      <Stack.Screen name="Payment" component={PaymentScreen} />
      <Stack.Screen name="Consent" component={ConsentScreen} />
      <Stack.Screen name="Settings" component={SettingsNavigator} />
    </Stack.Navigator>
  );
}

export function OnboardingNavigator(): ReactElement {
  // Until it is fetched, `user` comes from the device and can predate the latest completed step.
  const { data: user, isFetched } = useCurrentUser();
  return (
    <OnboardingProvider>
      {isFetched ? (
        <OnboardingStack step={user.onboardingStep ?? 'consent'} />
      ) : (
        <LoadingView />
      )}
    </OnboardingProvider>
  );
}
