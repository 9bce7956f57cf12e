import type { DispatchReply } from '@noonplate/contracts';
import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { ProblemReports } from '../../database/tables';

export async function insertProblemReport(
  database: Database,
  report: Insertable<ProblemReports>,
): Promise<void> {
  await database.insertInto('problemReports').values(report).execute();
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
