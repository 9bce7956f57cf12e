import type { Order } from '@noonplate/contracts';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { ChoiceTile } from '@/components/forms/ChoiceTile';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useAddresses } from '@/hooks/useAddresses';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useChangeOrder } from '@/hooks/useOrders';
import type { CustomerNavigation } from '@/navigation/customerRoutes';
import { showToast } from '@/store/toasts';
import { formatAddressTitle, formatStreetLine } from '@/utils/address';

interface AddressSheetProps {
  order: Order;
  onClose: () => void;
}

export function AddressSheet({
  order,
  onClose,
}: AddressSheetProps): ReactElement {
  const navigation = useNavigation<CustomerNavigation>();
  // Hides the sheet while the address form is open, and shows it again with the new address.
  const isFocused = useIsFocused();
  const addressesQuery = useAddresses();
  const changeOrder = useChangeOrder(order.id, ({ address, dishId }) => {
    onClose();
    showToast({
      tone: 'success',
      message:
        dishId === order.dishId
          ? `We'll deliver to ${formatStreetLine(address)}.`
          : 'Another kitchen serves that address, so we picked a dish from its menu.',
    });
  });
  const isDisabled = !useIsOnline() || changeOrder.isPending;

  return (
    <ModalSheet
      isVisible={isFocused}
      title="Deliver to"
      subtitle="This changes the address for this meal only."
      onClose={onClose}
      footer={
        <AppButton
          variant="outline"
          icon="plus"
          label="Add address"
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('AddAddress')}
        />
      }>
      <QueryView query={addressesQuery}>
        {addresses =>
          addresses.map(address => (
            <ChoiceTile
              key={address.id}
              role="radio"
              label={formatAddressTitle(address)}
              description={`${formatStreetLine(address)}, ${address.city}`}
              isSelected={address.id === order.addressId}
              isDisabled={isDisabled}
              onPress={
                address.id === order.addressId
                  ? onClose
                  : () =>
                      changeOrder.mutate({
                        type: 'address',
                        addressId: address.id,
                      })
              }
            />
          ))
        }
      </QueryView>
    </ModalSheet>
  );
}
