import { yupResolver } from '@hookform/resolvers/yup';
import { ADDRESS_LABELS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AddressFields } from '@/components/address/AddressFields';
import { FormLayout } from '@/components/layout/FormLayout';
import { useAddresses, useSaveAddress } from '@/hooks/useAddresses';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { addressSchema, createAddressValues } from '@/utils/addressForm';

export function AddAddressScreen(): ReactElement {
  const { data: addresses = [] } = useAddresses();
  const unusedLabel = ADDRESS_LABELS.find(label =>
    addresses.every(address => address.label !== label),
  );
  const saveAddress = useSaveAddress();
  const form = useForm({
    resolver: yupResolver(addressSchema),
    defaultValues: {
      ...createAddressValues(null),
      label: unusedLabel ?? 'other',
    },
  });
  const submitForm = useFormSubmit(form, saveAddress.mutateAsync);

  return (
    <FormLayout
      title="New address"
      form={form}
      submitLabel="Save address"
      discardTitle="Discard this address?"
      onSubmit={submitForm}
      isSaved={saveAddress.isSuccess}
      savedMessage="Address saved.">
      <AddressFields form={form} />
    </FormLayout>
  );
}
