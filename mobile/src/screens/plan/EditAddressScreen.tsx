import { yupResolver } from '@hookform/resolvers/yup';
import type { Address } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AddressFields } from '@/components/address/AddressFields';
import { EmptyView } from '@/components/feedback/EmptyView';
import { QueryView } from '@/components/feedback/QueryView';
import { FormLayout } from '@/components/layout/FormLayout';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { useAddresses, useUpdateAddress } from '@/hooks/useAddresses';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useShowPlanChanges } from '@/hooks/useShowPlanChanges';
import { useSyncPristineForm } from '@/hooks/useSyncPristineForm';
import type { CustomerScreenProps } from '@/navigation/customerRoutes';
import { addressSchema, convertToAddressValues } from '@/utils/addressForm';

const TITLE = 'Edit address';

function EditAddressForm({ address }: { address: Address }): ReactElement {
  const updateAddress = useUpdateAddress();
  const showPlanChanges = useShowPlanChanges();
  const form = useForm({
    resolver: yupResolver(addressSchema),
    defaultValues: convertToAddressValues(address),
  });
  useSyncPristineForm(form, address, convertToAddressValues);
  const submitForm = useFormSubmit(form, async values =>
    showPlanChanges(
      'Address saved',
      await updateAddress.mutateAsync({ ...values, id: address.id }),
    ),
  );

  return (
    <FormLayout
      title={TITLE}
      form={form}
      onSubmit={submitForm}
      isSaved={updateAddress.isSuccess}>
      <AddressFields form={form} />
    </FormLayout>
  );
}

export function EditAddressScreen({
  navigation,
  route,
}: CustomerScreenProps<'EditAddress'>): ReactElement {
  const addressesQuery = useAddresses();
  const address = addressesQuery.data?.find(
    ({ id }) => id === route.params.addressId,
  );

  return address ? (
    <EditAddressForm address={address} />
  ) : (
    <StackScreenLayout title={TITLE}>
      <QueryView query={addressesQuery}>
        {() => (
          <EmptyView
            icon="map-pin"
            title="This address was deleted"
            message="Its meals now go to another of your addresses."
            action={{
              label: 'See your addresses',
              onPress: () => navigation.goBack(),
            }}
          />
        )}
      </QueryView>
    </StackScreenLayout>
  );
}
