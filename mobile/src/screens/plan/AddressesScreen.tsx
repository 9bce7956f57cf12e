import type { Address } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { AddAddressButton } from '@/components/address/AddAddressButton';
import { AddressCard } from '@/components/address/AddressCard';
import { DeleteAddressSheet } from '@/components/address/DeleteAddressSheet';
import { SettingsRow } from '@/components/base/SettingsRow';
import { QueryView } from '@/components/feedback/QueryView';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { useAddresses } from '@/hooks/useAddresses';
import { useSchedule } from '@/hooks/useSchedule';
import type { CustomerScreenProps } from '@/navigation/customerRoutes';
import { showToast } from '@/store/toasts';
import { linkRefetches } from '@/utils/linkRefetches';

export function AddressesScreen({
  navigation,
}: CustomerScreenProps<'Addresses'>): ReactElement {
  const scheduleQuery = useSchedule();
  const addressesQuery = linkRefetches(useAddresses(), scheduleQuery);
  const [addressToDelete, setAddressToDelete] = useState<Address | null>(null);

  return (
    <StackScreenLayout
      title="Addresses"
      onRefresh={addressesQuery.refetch}
      footer={<AddAddressButton />}>
      <QueryView query={addressesQuery}>
        {addresses => (
          <>
            {addresses.map(address => (
              <AddressCard
                key={address.id}
                address={address}
                scheduleDays={scheduleQuery.data?.days}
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
            {addressToDelete && (
              <DeleteAddressSheet
                address={addressToDelete}
                addresses={addresses}
                onClose={() => setAddressToDelete(null)}
              />
            )}
          </>
        )}
      </QueryView>
    </StackScreenLayout>
  );
}
