import type { Address, DeliveryAddress } from '@noonplate/contracts';
import { sql } from 'kysely';
import { insertRow } from '../../database/batchWrites';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { Transaction } from '../../database/transaction';
import type { Coordinates } from '../../utils/geo';

export interface AddressRecord extends Address {
  metroId: string;
  revisionId: string;
}

/** Returns the users' current addresses, oldest first. */
export async function listAddresses(
  database: Database,
  userIds: string[],
): Promise<AddressRecord[]> {
  const rows = await database
    .selectFrom('addresses')
    .innerJoin(
      'addressRevisions',
      'addressRevisions.id',
      'addresses.revisionId',
    )
    .select([
      'addresses.id',
      'addresses.userId',
      'metroId',
      'revisionId',
      'isDefault',
      'isServed',
      'content',
    ])
    .where('addresses.userId', 'in', toIdList(userIds))
    .where('deletedAt', 'is', null)
    .execute();
  return rows
    .map(({ content, ...address }) => Object.assign(address, content))
    .sort((first, second) => Number(first.id) - Number(second.id));
}

export async function insertAddress(
  database: Database,
  address: Pick<AddressRecord, 'userId' | 'metroId' | 'isDefault'>,
  content: DeliveryAddress,
): Promise<AddressRecord> {
  const revisionId = await insertRow(database, 'addressRevisions', {
    userId: address.userId,
    content: JSON.stringify(content),
  });
  const id = await insertRow(database, 'addresses', { ...address, revisionId });
  return { id, revisionId, isServed: true, ...address, ...content };
}

/** Pages through the customers who have an address in the metro. */
export async function listMetroCustomerIds(
  database: Database,
  metroId: string,
  afterUserId: string,
  limit: number,
): Promise<string[]> {
  const rows = await database
    .selectFrom('addresses')
    .select('userId')
    .where('metroId', '=', metroId)
    .where('userId', '>', afterUserId)
    .orderBy('userId')
    .limit(limit)
    .execute();
  return [...new Set(rows.map(row => row.userId))];
}

export async function reviseAddress(
  database: Database,
  address: AddressRecord,
  metroId: string,
  content: DeliveryAddress,
): Promise<AddressRecord> {
  const revisionId = await insertRow(database, 'addressRevisions', {
    userId: address.userId,
    content: JSON.stringify(content),
  });
  await database
    .updateTable('addresses')
    .set({
      metroId,
      revisionId,
      isServed: true,
      ...(!isSameBuilding(address, content) && { dropOff: null }),
    })
    .where('id', '=', address.id)
    .execute();
  return { ...address, ...content, metroId, revisionId, isServed: true };
}

export async function markAddressDeleted(
  database: Database,
  addressId: string,
  deletedAt: Date,
): Promise<void> {
  await database
    .updateTable('addresses')
    .set({ deletedAt, isDefault: false })
    .where('id', '=', addressId)
    .execute();
}

export async function markAddressDefault(
  database: Database,
  { id, userId }: AddressRecord,
): Promise<void> {
  await database
    .updateTable('addresses')
    .set({ isDefault: sql`id = ${id}` })
    .where('userId', '=', userId)
    .execute();
}

/** Orders still join their address, so its rows stay, with only the window and the zone. */
export async function eraseAddresses(
  database: Database,
  userId: string,
): Promise<void> {
  await database
    .updateTable('addresses')
    .set({ dropOff: null })
    .where('userId', '=', userId)
    .execute();
  await database
    .updateTable('addressRevisions')
    .set({
      content: sql`JSON_SET(content, '$.street', '', '$.unit', NULL, '$.instructions', NULL, '$.city', '', '$.zip', '', '$.lat', 0, '$.lng', 0)`,
    })
    .where('userId', '=', userId)
    .execute();
}

export function isSameBuilding(
  first: DeliveryAddress,
  second: DeliveryAddress,
): boolean {
  return first.street === second.street && first.zip === second.zip;
}

export async function lockAddress(
  transaction: Transaction,
  addressId: string,
): Promise<void> {
  await transaction
    .selectFrom('addresses')
    .select('id')
    .where('id', '=', addressId)
    .forUpdate()
    .execute();
}

export async function saveDropOff(
  database: Database,
  addressId: string,
  dropOff: Coordinates,
): Promise<void> {
  await database
    .updateTable('addresses')
    .set({ dropOff: JSON.stringify(dropOff) })
    .where('id', '=', addressId)
    .execute();
}
