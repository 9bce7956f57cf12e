import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AddressFields } from '@/components/address/AddressFields';
import { useSaveAddress } from '@/hooks/useAddresses';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { showToast } from '@/store/toasts';
import { addressSchema, createAddressValues } from '@/utils/addressForm';
import { PlanFormLayout } from './PlanFormLayout';

export function AddAddressScreen(): ReactElement {
  const { data: user } = useCurrentUser();
  const saveAddress = useSaveAddress();
  const form = useForm({
    resolver: yupResolver(addressSchema),
    defaultValues: createAddressValues(user.zip),
  });

  return (
    <PlanFormLayout
      title="New address"
      form={form}
      submitLabel="Save address"
      discardTitle="Discard this address?"
      onSave={async values => {
        await saveAddress.mutateAsync(values);
        showToast({ tone: 'success', message: 'Address saved.' });
      }}>
      <AddressFields form={form} />
    </PlanFormLayout>
  );
}
