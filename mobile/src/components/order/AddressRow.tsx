import type { DeliveryAddress } from '@noonplate/contracts';
import type { ReactElement, ReactNode } from 'react';
import { SettingsRow } from '@/components/base/SettingsRow';
import { ADDRESS_LABEL_NAMES } from '@/constants/labels';
import { formatStreetLine } from '@/utils/address';
import { formatTimeWindow } from '@/utils/localTime';

interface AddressRowProps {
  address: DeliveryAddress;
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function AddressRow({
  address,
  ...rowProps
}: AddressRowProps): ReactElement {
  return (
    <SettingsRow
      icon="map-pin"
      title={`${ADDRESS_LABEL_NAMES[address.label]} · ${formatTimeWindow(address.windowStart, address.windowEnd)}`}
      subtitle={formatStreetLine(address)}
      {...rowProps}
    />
  );
}
