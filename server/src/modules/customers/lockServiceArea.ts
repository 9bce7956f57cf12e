import type { Transaction } from '../../database/transaction';
import { lockMetrosShared } from '../metros/metroRepository';
import { requireServedZip } from '../metros/zipAvailability';
import { listAddresses } from './addressRepository';

/** Locks the metros of `zip` and of the user's addresses, whose status or ZIP changes would miss or overwrite an address write. */
export async function lockServiceArea(
  transaction: Transaction,
  userId: string,
  zip: string,
): Promise<void> {
  const { metro } = await requireServedZip(transaction, zip);
  const addresses = await listAddresses(transaction, [userId]);
  await lockMetrosShared(transaction, [
    metro.id,
    ...addresses.map(address => address.metroId),
  ]);
}
