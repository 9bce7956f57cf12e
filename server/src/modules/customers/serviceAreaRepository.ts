import type { PauseReason } from '@noonplate/contracts';
import { sql } from 'kysely';
import { updateRows } from '../../database/batchWrites';
import type { Transaction } from '../../database/transaction';

export interface AffectedAddress {
  id: string;
  userId: string;
  /** The customer's schedule delivers to this address on some weekday. */
  isScheduled: boolean | null;
  pauseReason: PauseReason | null;
}

export async function markMetroAddressesUnserved(
  transaction: Transaction,
  metroId: string,
): Promise<void> {
  await transaction
    .updateTable('addresses')
    .set({ isServed: false })
    .where('metroId', '=', metroId)
    .execute();
}

/** Gives the unserved addresses in `zips` to the metro, or marks the metro's addresses there unserved. Returns those addresses. */
export async function updateAddressService(
  transaction: Transaction,
  metroId: string,
  zips: string[],
  isServed: boolean,
): Promise<AffectedAddress[]> {
  if (zips.length === 0) return [];
  const addresses = await transaction
    .selectFrom('addressRevisions')
    .modifyFront(sql`STRAIGHT_JOIN`)
    .innerJoin('addresses', 'addresses.revisionId', 'addressRevisions.id')
    .leftJoin('schedules', 'schedules.userId', 'addresses.userId')
    .select([
      'addresses.id',
      'addresses.userId',
      'pauseReason',
      sql<
        boolean | null
      >`JSON_CONTAINS(days, JSON_OBJECT('addressId', CAST(addresses.id AS CHAR)))`.as(
        'isScheduled',
      ),
    ])
    // Only an unserved address can still name another metro that had its ZIP.
    .where(builder =>
      isServed
        ? builder('isServed', '=', false)
        : builder('addresses.metroId', '=', metroId),
    )
    .where('deletedAt', 'is', null)
    .where('contentZip', 'in', zips)
    .execute();
  await updateRows(
    transaction,
    'addresses',
    'id',
    addresses.map(({ id }) => [id, { metroId, isServed }]),
  );
  return addresses;
}
