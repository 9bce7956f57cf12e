import type { Address } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/modals/ConfirmSheet';
import { useDeleteAddress } from '@/hooks/useAddresses';
import { showPlanChanges } from '@/store/planChanges';
import { formatStreetLine } from '@/utils/address';

interface DeleteAddressSheetProps {
  address: Address;
  onClose: () => void;
}

export function DeleteAddressSheet({
  address,
  onClose,
}: DeleteAddressSheetProps): ReactElement {
  const deleteAddress = useDeleteAddress();
  const destination = address.isDefault
    ? 'another of your addresses, which becomes your default'
    : 'your default address';

  return (
    <ConfirmSheet
      isVisible
      title="Delete this address?"
      message={`Delivery days and upcoming meals at ${formatStreetLine(address)} will move to ${destination}. A locked meal keeps its address.`}
      confirmLabel="Delete address"
      cancelLabel="Keep address"
      isLoading={deleteAddress.isPending}
      error={deleteAddress.error}
      onConfirm={() =>
        deleteAddress.mutate(address.id, {
          onSuccess: changes => {
            onClose();
            showPlanChanges('Address deleted', changes);
          },
        })
      }
      onClose={onClose}
    />
  );
}
