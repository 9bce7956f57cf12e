import type { Order } from '@noonplate/contracts';
import { CUTOFF_LOCAL_TIME } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { AddressPickerSheet } from '@/components/address/AddressPickerSheet';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useChangeOrder } from '@/hooks/useOrders';
import { showToast } from '@/store/toasts';
import { ApiError, type ApiErrorCode } from '@/types/ApiError';
import { formatStreetLine } from '@/utils/address';
import { formatLocalTime } from '@/utils/localTime';
import { isSkippedOrCancelled } from '@/utils/orderState';

/** These errors concern the destination, so they replace the general sentences. */
const DESTINATION_ERROR_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  cutoff_passed: `A meal can only move before ${formatLocalTime(CUTOFF_LOCAL_TIME)} at both addresses.`,
  menu_not_published:
    'The kitchen there has no menu for this day yet. Try again later, or skip the day.',
  no_safe_meal:
    'Nothing on the menu there fits your diet, allergies and dislikes.',
  sold_out: 'Every dish that suits you has sold out there.',
};

interface AddressSheetProps {
  order: Order;
  onClose: () => void;
}

function formatConfirmation(previousOrder: Order, order: Order): string {
  if (isSkippedOrCancelled(order)) {
    return `If you add a meal, we'll deliver it to ${formatStreetLine(order.address)}.`;
  }
  return order.dishId === previousOrder.dishId
    ? `We'll deliver to ${formatStreetLine(order.address)}.`
    : `Another kitchen serves ${order.address.city}, so we picked a dish from its menu.`;
}

function showDestinationError(error: Error): void {
  const message =
    error instanceof ApiError && DESTINATION_ERROR_MESSAGES[error.code];
  if (message) {
    showToast({ tone: 'error', title: "Your meal didn't move", message });
  }
}

export function AddressSheet({
  order,
  onClose,
}: AddressSheetProps): ReactElement {
  const changeOrder = useChangeOrder(order.id, changedOrder => {
    onClose();
    showToast({
      tone: 'success',
      message: formatConfirmation(order, changedOrder),
    });
  });
  const isDisabled = !useIsOnline() || changeOrder.isPending;

  return (
    <AddressPickerSheet
      title="Deliver to"
      subtitle="This changes the address for this meal only."
      selectedAddressId={order.addressId}
      isDisabled={isDisabled}
      onSelect={addressId =>
        changeOrder.mutate(
          { type: 'address', addressId },
          { onError: showDestinationError },
        )
      }
      onClose={onClose}
    />
  );
}
