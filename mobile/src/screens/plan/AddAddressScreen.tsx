import { yupResolver } from '@hookform/resolvers/yup';
import { ADDRESS_LABELS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AddressFields } from '@/components/address/AddressFields';
import { useAddresses, useSaveAddress } from '@/hooks/useAddresses';
import { showToast } from '@/store/toasts';
import { addressSchema, createAddressValues } from '@/utils/addressForm';
import { PlanFormLayout } from './PlanFormLayout';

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
