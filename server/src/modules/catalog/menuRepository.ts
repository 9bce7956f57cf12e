import { type Selectable, sql, type SqlBool, type Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import { forceIndex } from '../../database/forceIndex';
import { toIdList } from '../../database/idList';
import { precompileQuery } from '../../database/precompiledQuery';
import type { MenuDays } from '../../database/tables';
import {
  ConcurrentUpdateError,
  type Transaction,
} from '../../database/transaction';
import { groupToMap } from '../../utils/collections';

export type MenuEntry = Selectable<MenuDays>;

export interface PortionChange {
  date: string;
  dishId: string;
  /** Positive to reserve, negative to release. */
  portionCount: number;
  /** The revision whose eligibility was checked. */
  checkedRevisionId?: string | undefined;
}

export function listMenuEntries(
  database: Database,
  metroIds: Iterable<string>,
  firstDate: string,
  lastDate: string,
): Promise<MenuEntry[]> {
  return database
    .selectFrom('menuDays')
    .selectAll()
    .where('metroId', 'in', toIdList(metroIds))
    .where('date', '>=', firstDate)
    .where('date', '<=', lastDate)
    .where('isOffered', '=', true)
    .execute();
}

/** Includes removed dishes, so the result has the dish of each of the date's orders. */
export async function listMenuDishIds(
  database: Database,
  metroId: string,
  date: string,
): Promise<string[]> {
  // MySQL 8.4 can omit a concurrently updated row that it reads through a secondary index.
  const rows = await database
    .selectFrom(forceIndex('menuDays', 'PRIMARY'))
    .select('dishId')
    .where('date', '=', date)
    .where('metroId', '=', metroId)
    .execute();
  return rows.map(row => row.dishId);
}

/** Includes removed dishes. Waits for the reservations in progress, so later reads see their orders. */
export function lockMenuEntries(
  transaction: Transaction,
  metroId: string,
  date: string,
): Promise<MenuEntry[]> {
  return transaction
    .selectFrom('menuDays')
    .selectAll()
    .where('metroId', '=', metroId)
    .where('date', '=', date)
    .forUpdate()
    .execute();
}

/** Offers exactly `entries` on the date. */
export async function replaceMenuEntries(
  transaction: Transaction,
  metroId: string,
  date: string,
  entries: Pick<
    MenuEntry,
    'dishId' | 'dishRevisionId' | 'portionCap' | 'usualPortionCap'
  >[],
): Promise<void> {
  await transaction
    .updateTable('menuDays')
    .set({ isOffered: false })
    .where('metroId', '=', metroId)
    .where('date', '=', date)
    .execute();
  if (entries.length === 0) return;
  await transaction
    .insertInto('menuDays')
    .values(entries.map(entry => ({ ...entry, metroId, date })))
    .onDuplicateKeyUpdate({
      isOffered: true,
      portionCap: sql`VALUES(portion_cap)`,
      usualPortionCap: sql`VALUES(usual_portion_cap)`,
      dishRevisionId: sql`VALUES(dish_revision_id)`,
    })
    .execute();
}

export async function updateDishEntries(
  transaction: Transaction,
  dishId: string,
  firstDate: string,
  values: Updateable<MenuDays>,
): Promise<void> {
  await transaction
    .updateTable('menuDays')
    .set(values)
    .where('dishId', '=', dishId)
    .where('date', '>=', firstDate)
    .execute();
}

export const selectMenuEntry = precompileQuery(
  (database, key: { metroId: string; date: string; dishId: string }) =>
    database
      .selectFrom('menuDays')
      .innerJoin('dishRevisions', 'dishRevisions.id', 'menuDays.dishRevisionId')
      .selectAll('menuDays')
      .select('content')
      .where('date', '=', key.date)
      .where('dishId', '=', key.dishId)
      .where('isOffered', '=', true)
      .where('metroId', '=', key.metroId),
);

/**
 * Applies all changes in one conditional UPDATE, in key order to prevent deadlocks. Call it last in the
 * transaction: every order of a dish contends for its row. The caller has read the menu without a lock,
 * so a cap or revision that changed since then restarts the transaction.
 */
export async function applyPortionChanges(
  transaction: Transaction,
  changes: PortionChange[],
): Promise<void> {
  const totals = [
    ...groupToMap(
      changes,
      change => `${change.date} ${change.dishId}`,
    ).values(),
  ]
    .map(group => ({
      ...group[0],
      portionCount: group.reduce((sum, change) => sum + change.portionCount, 0),
      checkedRevisionId: group.find(change => change.checkedRevisionId)
        ?.checkedRevisionId,
    }))
    .filter(total => total.portionCount !== 0 || total.checkedRevisionId);
  if (totals.length === 0) return;

  const branches = totals.map(
    total =>
      sql`WHEN date = ${total.date} AND dish_id = ${total.dishId} THEN ${total.portionCount}`,
  );
  const conditions = totals.map(
    total => sql<SqlBool>`(date = ${total.date} AND dish_id = ${total.dishId}
      AND portions_taken + ${total.portionCount} <= portion_cap
      ${total.checkedRevisionId ? sql`AND is_offered AND dish_revision_id = ${total.checkedRevisionId}` : sql``})`,
  );
  const { numAffectedRows } = await sql`
    UPDATE menu_days FORCE INDEX (PRIMARY) SET portions_taken = portions_taken + CASE ${sql.join(branches, sql` `)} END
    WHERE ${sql.join(conditions, sql` OR `)} ORDER BY date, dish_id`.execute(
    transaction,
  );
  if (Number(numAffectedRows) !== totals.length) {
    throw new ConcurrentUpdateError(
      `expected to update ${String(totals.length)} menu_days rows, matched ${String(numAffectedRows)}`,
    );
  }
}
