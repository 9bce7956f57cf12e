import { type Selectable, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { DispatchChecks } from '../../database/tables';
import type { Transaction } from '../../database/transaction';

type DispatchCheck = Selectable<DispatchChecks>;

export function listDispatchChecks(
  database: Database,
): Promise<DispatchCheck[]> {
  return database.selectFrom('dispatchChecks').selectAll().execute();
}

/** Changes nothing if `resetDispatchCheck` ran since `check.version` was read. */
export async function postponeDispatchCheck(
  database: Database,
  check: DispatchCheck,
): Promise<void> {
  await database
    .insertInto('dispatchChecks')
    .values(check)
    .onDuplicateKeyUpdate({
      dueAt: sql`IF(version = ${check.version}, ${check.dueAt}, due_at)`,
    })
    .execute();
}

export async function resetDispatchCheck(
  transaction: Transaction,
  cutoffAt: Date,
): Promise<void> {
  await transaction
    .insertInto('dispatchChecks')
    .values({ cutoffAt, dueAt: cutoffAt, version: 1 })
    .onDuplicateKeyUpdate({ dueAt: cutoffAt, version: sql`version + 1` })
    .execute();
}

export async function deleteDispatchChecks(
  database: Database,
  cutoffBefore: Date,
): Promise<void> {
  await database
    .deleteFrom('dispatchChecks')
    .where('cutoffAt', '<', cutoffBefore)
    .execute();
}
