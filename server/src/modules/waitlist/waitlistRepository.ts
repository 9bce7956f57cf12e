import type { Page, PageQuery, WaitlistDemand } from '@noonplate/contracts';
import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import { mapPage, readOffsetPage } from '../../database/pagination';
import type { WaitlistEntries } from '../../database/tables';
import type { Transaction } from '../../database/transaction';
import { isDuplicateKeyError } from '../../errors';
import { toNamedZip } from '../metros/zipTable';

/** Returns false when an entry with this email and ZIP exists. */
export async function insertWaitlistEntry(
  database: Database,
  entry: Insertable<WaitlistEntries>,
): Promise<boolean> {
  try {
    await database.insertInto('waitlistEntries').values(entry).execute();
    return true;
  } catch (error) {
    if (isDuplicateKeyError(error, 'zip_email')) return false;
    throw error;
  }
}

export async function deleteWaitlistEntries(
  database: Database,
  email: string,
  maxCreatedAt: Date,
): Promise<void> {
  await database
    .deleteFrom('waitlistEntries')
    .where('email', '=', email)
    .where('createdAt', '<=', maxCreatedAt)
    .execute();
}

/** Deletes and returns the entries for `zips`. */
export async function dequeueWaitlistEntries(
  transaction: Transaction,
  zips: string[],
): Promise<Selectable<WaitlistEntries>[]> {
  if (zips.length === 0) return [];
  const entries = await transaction
    .selectFrom('waitlistEntries')
    .selectAll()
    .where('zip', 'in', zips)
    .forUpdate()
    .execute();
  await transaction
    .deleteFrom('waitlistEntries')
    .where('id', 'in', toIdList(entries.map(entry => entry.id)))
    .execute();
  return entries;
}

export async function countWaitingPeople(
  database: Database,
  zips: string[],
): Promise<number> {
  if (zips.length === 0) return 0;
  const { waitingCount } = await database
    .selectFrom('waitlistEntries')
    .select(({ fn }) => fn.count('email').distinct().as('waitingCount'))
    .where('zip', 'in', zips)
    .executeTakeFirstOrThrow();
  return Number(waitingCount);
}

export async function listWaitlistDemand(
  database: Database,
  pageQuery: PageQuery,
): Promise<Page<Omit<WaitlistDemand, 'nearestMetro'>>> {
  const query = database
    .selectFrom('waitlistEntries')
    .select(({ fn }) => ['zip', fn.countAll().as('waitingCount')])
    .groupBy('zip')
    .orderBy('waitingCount', 'desc')
    .orderBy('zip');
  return mapPage(await readOffsetPage(query, pageQuery), row => ({
    ...toNamedZip(row.zip),
    waitingCount: Number(row.waitingCount),
  }));
}
