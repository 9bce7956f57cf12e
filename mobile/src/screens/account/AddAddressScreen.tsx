import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { AddressFields } from '@/components/address/AddressFields';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { DiscardSheet } from '@/components/modals/DiscardSheet';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useSaveAddress } from '@/hooks/useAddresses';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { showToast } from '@/store/toasts';
import { addressSchema, createAddressValues } from '@/utils/addressForm';

export function AddAddressScreen(): ReactElement {
  const navigation = useNavigation();
  const { data: user } = useCurrentUser();
  const { mutateAsync: saveAddress, isSuccess: isSaved } = useSaveAddress();
  const form = useForm({
    resolver: yupResolver(addressSchema),
    defaultValues: createAddressValues(user.zip),
  });
  const submitForm = useFormSubmit(form, saveAddress);

  useEffect(() => {
    if (isSaved) {
      showToast({ tone: 'success', message: 'Address saved.' });
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <ScreenLayout
      header={
        <ScreenHeader title="New address" onBack={() => navigation.goBack()} />
      }
      footer={
        <FormSubmit
          control={form.control}
          label="Save address"
          onPress={submitForm}
        />
      }>
      <AddressFields form={form} />
      <DiscardSheet
        hasUnsavedInput={form.formState.isDirty && !isSaved}
        title="Discard this address?"
        message="What you entered hasn't been saved."
      />
    </ScreenLayout>
  );
}
