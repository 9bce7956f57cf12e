import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { AllergyFields } from '@/components/preferences/AllergyFields';
import type { OnboardingScreenProps } from '@/navigation/onboardingRoutes';
import { useOnboarding } from './OnboardingContext';
import { StepLayout } from './StepLayout';

export function AllergiesScreen({
  navigation,
}: OnboardingScreenProps<'Allergies'>): ReactElement {
  const { preferenceForm: form, savedPreferences } = useOnboarding();
  const errorMessage = useFormState({ control: form.control }).errors.allergens
    ?.message;

  async function submitStep(): Promise<void> {
    if (
      await form.trigger(['allergens', 'otherAllergies'], { shouldFocus: true })
    ) {
      navigation.navigate('Meals');
    }
  }

  return (
    <StepLayout
      title="Any food allergies?"
      description="Include everyone you order for. We never pick or offer a dish that lists one of them."
      footer={
        <>
          {!!errorMessage && <Notice tone="error" message={errorMessage} />}
          <AppButton label="Continue" onPress={submitStep} />
        </>
      }>
      <AllergyFields
        control={form.control}
        savedPreferences={savedPreferences}
      />
    </StepLayout>
  );
}
