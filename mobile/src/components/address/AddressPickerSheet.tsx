import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { ChoiceTile } from '@/components/forms/ChoiceTile';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useAddresses } from '@/hooks/useAddresses';
import type { CustomerNavigation } from '@/navigation/customerRoutes';
import { formatAddressTitle, formatStreetLine } from '@/utils/address';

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
  const navigation = useNavigation<CustomerNavigation>();
  // Hides the sheet while the address form is open, and shows it again with the new address.
  const isFocused = useIsFocused();
  const addressesQuery = useAddresses();

  return (
    <ModalSheet
      {...sheetProps}
      isVisible={isFocused}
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
