import type { Order } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { AddressPickerSheet } from '@/components/address/AddressPickerSheet';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useChangeOrder } from '@/hooks/useOrders';
import { showToast } from '@/store/toasts';
import { formatStreetLine } from '@/utils/address';

interface AddressSheetProps {
  order: Order;
  onClose: () => void;
}

export function AddressSheet({
  order,
  onClose,
}: AddressSheetProps): ReactElement {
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
    <AddressPickerSheet
      title="Deliver to"
      subtitle="This changes the address for this meal only."
      selectedAddressId={order.addressId}
      isDisabled={isDisabled}
      onSelect={addressId => changeOrder.mutate({ type: 'address', addressId })}
      onClose={onClose}
    />
  );
}
