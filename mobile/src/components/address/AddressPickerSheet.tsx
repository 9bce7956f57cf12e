import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { QueryView } from '@/components/feedback/QueryView';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useAddresses } from '@/hooks/useAddresses';
import { AddAddressButton } from './AddAddressButton';
import { AddressChoice } from './AddressChoice';

interface AddressPickerSheetProps {
  title: string;
  subtitle: string;
  selectedAddressId: string | undefined;
  onSelect: (addressId: string) => void;
  onClose: () => void;
  isDisabled?: boolean;
  /** Additional choices, listed after the addresses. */
  children?: ReactNode;
}

export function AddressPickerSheet({
  selectedAddressId,
  onSelect,
  onClose,
  isDisabled,
  children,
  ...sheetProps
}: AddressPickerSheetProps): ReactElement {
  // Hides the sheet while the address form is open, and shows it again with the new address.
  const isFocused = useIsFocused();
  const addressesQuery = useAddresses();

  return (
    <ModalSheet
      {...sheetProps}
      isVisible={isFocused}
      onClose={onClose}
      footer={<AddAddressButton variant="outline" isDisabled={isDisabled} />}>
      <QueryView query={addressesQuery}>
        {addresses =>
          addresses.map(address => (
            <AddressChoice
              key={address.id}
              address={address}
              isSelected={address.id === selectedAddressId}
              isDisabled={isDisabled}
              onPress={
                address.id === selectedAddressId
                  ? onClose
                  : () => onSelect(address.id)
              }
            />
          ))
        }
      </QueryView>
      {children}
    </ModalSheet>
  );
}
