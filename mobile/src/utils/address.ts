import type { DeliveryAddress } from '@noonplate/contracts';
import { ADDRESS_LABEL_NAMES } from '@/constants/labels';
import { formatTimeWindow } from './localTime';

export function formatStreetLine({
  street,
  unit,
}: Pick<DeliveryAddress, 'street' | 'unit'>): string {
  return unit ? `${street}, ${unit}` : street;
}

/** "Office · 12:00–1:00 PM". */
export function formatAddressTitle(address: DeliveryAddress): string {
  return `${ADDRESS_LABEL_NAMES[address.label]} · ${formatTimeWindow(address.windowStart, address.windowEnd)}`;
}
