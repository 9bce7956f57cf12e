import type { DeliverRequest } from '@noonplate/contracts';
import type { Transaction } from '../../database/transaction';
import { computeDistanceMeters } from '../../utils/geo';
import {
  isSameBuilding,
  listAddresses,
  lockAddress,
  saveDropOff,
} from '../customers/addressRepository';
import type { OrderView } from '../orders/orderViewRepository';

const MAX_ACCURACY_METERS = 50;
// A position farther from the ZIP's center means that the order was marked delivered somewhere else.
const MAX_ZIP_CENTER_DISTANCE_METERS = 5000;

/** Stores an accurate delivery position as the address's drop-off point, unless the address has moved since the cutoff. */
export async function recordDropOffPoint(
  transaction: Transaction,
  order: OrderView,
  { lat, lng, accuracyMeters }: NonNullable<DeliverRequest['position']>,
): Promise<void> {
  if (
    accuracyMeters > MAX_ACCURACY_METERS ||
    computeDistanceMeters({ lat, lng }, order.address) >
      MAX_ZIP_CENTER_DISTANCE_METERS
  )
    return;
  await lockAddress(transaction, order.addressId);
  const address = (await listAddresses(transaction, [order.userId])).find(
    ({ id }) => id === order.addressId,
  );
  if (address && isSameBuilding(address, order.address))
    await saveDropOff(transaction, address.id, { lat, lng });
}
