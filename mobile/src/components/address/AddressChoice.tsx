import type { Address } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { ChoiceTile } from '@/components/forms/ChoiceTile';
import { formatAddressTitle, formatStreetLine } from '@/utils/address';

interface AddressChoiceProps {
  address: Address;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function AddressChoice({
  address,
  isDisabled,
  ...tileProps
}: AddressChoiceProps): ReactElement {
  const location = `${formatStreetLine(address)}, ${address.city}`;
  return (
    <ChoiceTile
      {...tileProps}
      role="radio"
      label={formatAddressTitle(address)}
      description={
        address.isServed
          ? location
          : `${location}\nWe aren't delivering here right now.`
      }
      isDisabled={!address.isServed || isDisabled}
    />
  );
}
