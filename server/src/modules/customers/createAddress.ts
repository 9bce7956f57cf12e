import { type AddressRequest, LIMITS } from '@noonplate/contracts';
import type { Database } from '../../database/connection';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../errors';
import { lockActiveUser, updateUser } from '../users/userRepository';
import {
  type AddressRecord,
  insertAddress,
  listAddresses,
} from './addressRepository';
import { lockServiceArea } from './lockServiceArea';
import { resolveAddress } from './resolveAddress';

export function createAddress(
  database: Database,
  userId: string,
  request: AddressRequest,
): Promise<AddressRecord> {
  return runTransaction(database, async transaction => {
    await lockServiceArea(transaction, userId, request.zip);
    const { metroId, content } = await resolveAddress(transaction, request);
    await lockActiveUser(transaction, userId);
    const addressCount = (await listAddresses(transaction, [userId])).length;
    if (addressCount >= LIMITS.addressCount) {
      throw new ApiError(
        'limit_reached',
        `a customer can have at most ${LIMITS.addressCount} addresses`,
      );
    }
    const isDefault = addressCount === 0;
    if (isDefault)
      await updateUser(transaction, userId, { timezone: content.timezone });
    return insertAddress(transaction, { userId, metroId, isDefault }, content);
  });
}
