import type { DeliveryAddress } from '@noonplate/contracts';
import type { ReactElement, ReactNode } from 'react';
import { SettingsRow } from '@/components/base/SettingsRow';
import { formatAddressTitle, formatStreetLine } from '@/utils/address';

interface AddressRowProps {
  address: DeliveryAddress;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function AddressRow({
  address,
  ...rowProps
}: AddressRowProps): ReactElement {
  return (
    <SettingsRow
      icon="map-pin"
      title={formatAddressTitle(address)}
      subtitle={formatStreetLine(address)}
      {...rowProps}
    />
  );
}
