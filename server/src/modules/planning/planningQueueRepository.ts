import type { Selectable } from 'kysely';
import { insertRows } from '../../database/batchWrites';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { PlanningRequests, PlanningRuns } from '../../database/tables';
import type { Transaction } from '../../database/transaction';
import { groupToMap } from '../../utils/collections';

type PlanningRequest = Selectable<PlanningRequests>;

export async function schedulePlanningRun(
  database: Database,
  metroId: string,
  dueAt: Date,
): Promise<void> {
  await database
    .insertInto('planningRuns')
    .values({ metroId, dueAt })
    .onDuplicateKeyUpdate({ dueAt })
    .execute();
}

export function claimPlanningRun(
  transaction: Transaction,
  now: Date,
): Promise<Selectable<PlanningRuns> | undefined> {
  return transaction
    .selectFrom('planningRuns')
    .selectAll()
    .where('dueAt', '<=', now)
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
}

export async function insertPlanningRequests(
  transaction: Transaction,
  requests: PlanningRequest[],
): Promise<void> {
  if (requests.length > 0)
    await transaction
      .insertInto('planningRequests')
      .ignore()
      .values(requests)
      .execute();
}

/** Removes and returns the requests with the lowest priority values. A rollback puts them back. */
export async function dequeuePlanningRequests(
  transaction: Transaction,
  limit: number,
): Promise<PlanningRequest[]> {
  const requests = await transaction
    .selectFrom('planningRequests')
    .selectAll()
    .orderBy('priority')
    .limit(limit)
    .forUpdate()
    .skipLocked()
    .execute();
  for (const group of groupToMap(
    requests,
    request => `${String(request.priority)} ${request.metroId}`,
  ).values()) {
    await transaction
      .deleteFrom('planningRequests')
      .where('priority', '=', group[0].priority)
      .where('metroId', '=', group[0].metroId)
      .where('userId', 'in', toIdList(group.map(request => request.userId)))
      .execute();
  }
  return requests;
}

export function insertRevalidationRequests(
  transaction: Transaction,
  userIds: string[],
  dueAt: Date,
): Promise<void> {
  return insertRows(
    transaction,
    'revalidationRequests',
    userIds.map(userId => ({ userId, dueAt })),
  );
}

/** Removes due requests and returns their user ids. A rollback puts them back. */
export async function dequeueRevalidationRequests(
  transaction: Transaction,
  now: Date,
  limit: number,
): Promise<string[]> {
  const requests = await transaction
    .selectFrom('revalidationRequests')
    .selectAll()
    .where('dueAt', '<=', now)
    .limit(limit)
    .forUpdate()
    .skipLocked()
    .execute();
  if (requests.length > 0)
    await transaction
      .deleteFrom('revalidationRequests')
      .where('id', 'in', toIdList(requests.map(request => request.id)))
      .execute();
  return requests.map(request => request.userId);
}
