import type { DeliveryAddress } from '@noonplate/contracts';

export function formatStreetLine({
  street,
  unit,
}: Pick<DeliveryAddress, 'street' | 'unit'>): string {
  return unit ? `${street}, ${unit}` : street;
}
