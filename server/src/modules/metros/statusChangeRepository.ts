import type { Database } from '../../database/connection';
import type { Transaction } from '../../database/transaction';

/** The caller must hold the metro's lock. */
export async function insertStatusChange(
  transaction: Transaction,
  metroId: string,
  isActive: boolean,
): Promise<void> {
  await transaction
    .insertInto('metroStatusChanges')
    .values({ metroId, isActive })
    .execute();
}

export async function findChangedMetroId(
  database: Database,
): Promise<string | undefined> {
  const change = await database
    .selectFrom('metroStatusChanges')
    .select('metroId')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  return change?.metroId;
}

/** Removes and returns the metro's changes, oldest first. The caller must hold the metro's lock. */
export async function dequeueStatusChanges(
  transaction: Transaction,
  metroId: string,
): Promise<{ isActive: boolean }[]> {
  const changes = await transaction
    .selectFrom('metroStatusChanges')
    .select('isActive')
    .where('metroId', '=', metroId)
    .orderBy('id')
    .execute();
  await transaction
    .deleteFrom('metroStatusChanges')
    .where('metroId', '=', metroId)
    .execute();
  return changes;
}
