import type { ReactElement } from 'react';
import { AppButton } from '@/components/forms/AppButton';
import { DietField } from '@/components/preferences/DietField';
import type { OnboardingScreenProps } from '@/navigation/onboardingRoutes';
import { useOnboarding } from './OnboardingContext';
import { StepLayout } from './StepLayout';

export function DietsScreen({
  navigation,
}: OnboardingScreenProps<'Diets'>): ReactElement {
  const { preferenceForm } = useOnboarding();
  return (
    <StepLayout
      title="Do you follow a diet?"
      description="Choose all that apply. Every meal we pick will fit each one you choose."
      footer={
        <AppButton
          label="Continue"
          onPress={() => navigation.navigate('Allergies')}
        />
      }>
      <DietField control={preferenceForm.control} />
    </StepLayout>
  );
}
