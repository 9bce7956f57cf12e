import type { ReactElement } from 'react';
import { AddressFields } from '@/components/address/AddressFields';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { useSaveAddress, useUpdateAddress } from '@/hooks/useAddresses';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { OnboardingScreenProps } from '@/navigation/onboardingRoutes';
import { useOnboarding } from './OnboardingContext';
import { StepLayout } from './StepLayout';

export function AddressScreen({
  navigation,
}: OnboardingScreenProps<'Address'>): ReactElement {
  const { addressForm: form, savedAddress, setSavedAddress } = useOnboarding();
  const saveAddress = useSaveAddress();
  const updateAddress = useUpdateAddress();
  const submitForm = useFormSubmit(form, async values => {
    setSavedAddress(
      savedAddress
        ? await updateAddress.mutateAsync({ ...values, id: savedAddress.id })
        : await saveAddress.mutateAsync(values),
    );
    navigation.navigate('Payment');
  });

  return (
    <StepLayout
      title="Where should we deliver?"
      description="Start with where you eat most days. You can add more addresses later."
      footer={
        <FormSubmit
          control={form.control}
          label="Continue"
          onPress={submitForm}
        />
      }>
      <AddressFields form={form} />
    </StepLayout>
  );
}
