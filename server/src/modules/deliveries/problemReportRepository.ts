import type { DispatchReply } from '@noonplate/contracts';
import type { Insertable, Selectable, SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { DB, ProblemReports } from '../../database/tables';

export type ProblemReport = Selectable<ProblemReports> & {
  courierName: string;
};

export async function insertProblemReport(
  database: Database,
  report: Insertable<ProblemReports>,
): Promise<void> {
  await database.insertInto('problemReports').values(report).execute();
}

export function selectProblemReports(
  database: Database,
): SelectQueryBuilder<DB, 'problemReports' | 'users', ProblemReport> {
  return database
    .selectFrom('problemReports')
    .innerJoin('users', 'users.id', 'problemReports.courierId')
    .selectAll('problemReports')
    .select('users.name as courierName');
}

/** Oldest first. */
export function listOrderReports(
  database: Database,
  orderId: string,
): Promise<ProblemReport[]> {
  return selectProblemReports(database)
    .where('orderId', '=', orderId)
    .orderBy('problemReports.id')
    .execute();
}

export async function storeReply(
  database: Database,
  reportIds: string[],
  reply: DispatchReply,
): Promise<void> {
  await database
    .updateTable('problemReports')
    .set({ reply })
    .where('id', 'in', toIdList(reportIds))
    .execute();
}
