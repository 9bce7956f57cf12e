import type { ReactElement } from 'react';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { MealFields } from '@/components/preferences/MealFields';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSavePreferences } from '@/hooks/usePreferences';
import type { OnboardingScreenProps } from '@/navigation/onboardingRoutes';
import { buildPreferencesRequest } from '@/utils/preferenceForm';
import { useOnboarding } from './OnboardingContext';
import { StepLayout } from './StepLayout';

export function MealsScreen({
  navigation,
}: OnboardingScreenProps<'Meals'>): ReactElement {
  const { preferenceForm: form } = useOnboarding();
  const savePreferences = useSavePreferences();
  const submitForm = useFormSubmit(form, async values => {
    await savePreferences.mutateAsync(buildPreferencesRequest(values));
    navigation.navigate('Address');
  });

  return (
    <StepLayout
      title="Make it yours"
      description="We leave out dishes with anything you dislike, and aim for your calorie target."
      footer={
        <FormSubmit
          control={form.control}
          label="Continue"
          onPress={submitForm}
        />
      }>
      <MealFields control={form.control} />
    </StepLayout>
  );
}
