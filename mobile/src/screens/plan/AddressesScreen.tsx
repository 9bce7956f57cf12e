import type { Address } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { AddressCard } from '@/components/address/AddressCard';
import { DeleteAddressSheet } from '@/components/address/DeleteAddressSheet';
import { SettingsRow } from '@/components/base/SettingsRow';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { useAddresses } from '@/hooks/useAddresses';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { CustomerScreenProps } from '@/navigation/customerRoutes';
import { showToast } from '@/store/toasts';
import { PlanLayout } from './PlanLayout';

export function AddressesScreen({
  navigation,
}: CustomerScreenProps<'Addresses'>): ReactElement {
  const isOnline = useIsOnline();
  const addressesQuery = useAddresses();
  const [addressToDelete, setAddressToDelete] = useState<Address | null>(null);

  return (
    <PlanLayout
      title="Addresses"
      onRefresh={addressesQuery.refetch}
      footer={
        <AppButton
          icon="plus"
          label="Add address"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('AddAddress')}
        />
      }>
      <QueryView query={addressesQuery}>
        {addresses => (
          <>
            {addresses.map(address => (
              <AddressCard
                key={address.id}
                address={address}
                onEdit={() =>
                  navigation.navigate('EditAddress', { addressId: address.id })
                }
                onDelete={() =>
                  addresses.length > 1
                    ? setAddressToDelete(address)
                    : showToast({ message: ERROR_MESSAGES.last_address })
                }
              />
            ))}
            <SettingsRow
              icon="calendar"
              title="Delivery days"
              subtitle="Choose the address for each weekday"
              onPress={() => navigation.navigate('DeliveryDays')}
            />
          </>
        )}
      </QueryView>
      {addressToDelete && (
        <DeleteAddressSheet
          address={addressToDelete}
          onClose={() => setAddressToDelete(null)}
        />
      )}
    </PlanLayout>
  );
}
