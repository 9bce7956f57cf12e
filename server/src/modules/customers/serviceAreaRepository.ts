import type { PauseReason } from '@noonplate/contracts';
import { sql } from 'kysely';
import { updateRows } from '../../database/batchWrites';
import type { Transaction } from '../../database/transaction';

interface AffectedAddress {
  id: string;
  userId: string;
  /** The customer's schedule delivers to this address on some weekday. */
  isScheduled: boolean | null;
  pauseReason: PauseReason | null;
}

/** Marks the addresses in `zips` as served by the metro or not, and returns those that changed. */
export async function updateAddressService(
  transaction: Transaction,
  metroId: string,
  zips: string[],
  isServed: boolean,
): Promise<AffectedAddress[]> {
  if (zips.length === 0) return [];
  const addresses = await transaction
    .selectFrom('addresses')
    .modifyFront(sql`STRAIGHT_JOIN`)
    .innerJoin(
      'addressRevisions',
      'addressRevisions.id',
      'addresses.revisionId',
    )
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
    .where('isServed', '=', !isServed)
    // Only an unserved address can still name another metro that had its ZIP.
    .$if(!isServed, query => query.where('addresses.metroId', '=', metroId))
    .where('deletedAt', 'is', null)
    .where(sql`JSON_UNQUOTE(JSON_EXTRACT(content, '$.zip'))`, 'in', zips)
    .execute();
  await updateRows(
    transaction,
    'addresses',
    'id',
    addresses.map(({ id }) => [id, { metroId, isServed }]),
  );
  return addresses;
}
