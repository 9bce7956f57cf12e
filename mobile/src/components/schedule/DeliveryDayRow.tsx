import type { Address } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { ADDRESS_ICONS } from '@/components/address/addressIcons';
import { AddressPickerSheet } from '@/components/address/AddressPickerSheet';
import { SettingsRow } from '@/components/base/SettingsRow';
import { ChoiceTile } from '@/components/forms/ChoiceTile';
import { ADDRESS_LABEL_NAMES } from '@/constants/labels';
import { formatStreetLine } from '@/utils/address';
import { formatWeekday } from '@/utils/schedule';

interface DeliveryDayRowProps {
  weekday: number;
  /** Undefined on a day off. */
  address: Address | undefined;
  onChange: (addressId: string | null) => void;
}

export function DeliveryDayRow({
  weekday,
  address,
  onChange,
}: DeliveryDayRowProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const weekdayName = formatWeekday(weekday, 'long');

  function selectAddress(addressId: string | null): void {
    setIsSheetVisible(false);
    onChange(addressId);
  }

  return (
    <>
      <SettingsRow
        icon={address ? ADDRESS_ICONS[address.label] : 'moon'}
        title={weekdayName}
        subtitle={
          address
            ? `${ADDRESS_LABEL_NAMES[address.label]} · ${formatStreetLine(address)}`
            : 'Day off'
        }
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <AddressPickerSheet
          title={`Every ${weekdayName}`}
          subtitle="Choose where we deliver, or take the day off."
          selectedAddressId={address?.id}
          onSelect={selectAddress}
          onClose={() => setIsSheetVisible(false)}>
          <ChoiceTile
            role="radio"
            label="Day off"
            description="No meal and no charge"
            isSelected={!address}
            onPress={() => selectAddress(null)}
          />
        </AddressPickerSheet>
      )}
    </>
  );
}
