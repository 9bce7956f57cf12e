import type { Address, DeliveryAddress } from '@noonplate/contracts';
import { ADDRESS_LABEL_NAMES } from '@/constants/labels';
import { formatTimeWindow } from './localTime';

export function formatStreetLine({
  street,
  unit,
}: Pick<DeliveryAddress, 'street' | 'unit'>): string {
  return unit ? `${street}, ${unit}` : street;
}

/** "Office · 12:00–1:00 PM". No-break spaces keep each time on one line. */
export function formatAddressTitle(address: DeliveryAddress): string {
  const timeWindow = formatTimeWindow(address.windowStart, address.windowEnd);
  return `${ADDRESS_LABEL_NAMES[address.label]} · ${timeWindow.replace(/ /g, '\u00A0')}`;
}

/** Served addresses come first: a home for a home or an office for an office, then the default, then the newest. */
export function rankReplacements(
  deleted: Address,
  addresses: Address[],
): Address[] {
  const computeScore = ({ isServed, label, isDefault }: Address): number =>
    4 * Number(isServed) +
    2 * Number(label === deleted.label && label !== 'other') +
    Number(isDefault);
  return addresses
    .filter(({ id }) => id !== deleted.id)
    .sort(
      (first, second) =>
        computeScore(second) - computeScore(first) ||
        Number(second.id) - Number(first.id),
    );
}
