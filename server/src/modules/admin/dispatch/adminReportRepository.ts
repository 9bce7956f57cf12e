import type { Attention } from '@noonplate/contracts';
import { subHours } from 'date-fns';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../../database/connection';
import type { DB, ProblemReports } from '../../../database/tables';
import { getOrderCode } from '../../orders/orderCodes';
import { IS_UNFINISHED } from './orderConditions';

type ProblemReport = Selectable<ProblemReports> & {
  courierName: string;
  isAnswerable: boolean;
};

const OPEN_REPORT_LIMIT = 10;
// The run of an older report has ended.
const OPEN_REPORT_MAX_AGE_HOURS = 24;

/** The order is still assigned to the report's courier, and it is unfinished or, for `cannot_continue`, its run is. */
const IS_ANSWERABLE = sql<boolean>`EXISTS (
  SELECT STRAIGHT_JOIN 1 FROM deliveries AS reported
  JOIN deliveries ON deliveries.courier_id = reported.courier_id AND deliveries.date = reported.date
  JOIN orders ON orders.id = deliveries.order_id
  WHERE reported.order_id = problem_reports.order_id AND reported.courier_id = problem_reports.courier_id
    AND (deliveries.order_id = reported.order_id OR problem_reports.problem = 'cannot_continue') AND ${IS_UNFINISHED})`;

function selectProblemReports(
  database: Database,
): SelectQueryBuilder<DB, 'problemReports' | 'users', ProblemReport> {
  return database
    .selectFrom('problemReports')
    .modifyFront(sql`STRAIGHT_JOIN`)
    .innerJoin('users', 'users.id', 'problemReports.courierId')
    .selectAll('problemReports')
    .select(['users.name as courierName', IS_ANSWERABLE.as('isAnswerable')]);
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

export async function listOpenReports(
  database: Database,
  now: Date,
): Promise<Attention['openReports']> {
  const reports = await selectProblemReports(database)
    .where('reportedAt', '>', subHours(now, OPEN_REPORT_MAX_AGE_HOURS))
    .where('reply', 'is', null)
    .where(IS_ANSWERABLE)
    .orderBy('reportedAt', 'desc')
    .orderBy('problemReports.id', 'desc')
    .limit(OPEN_REPORT_LIMIT)
    .execute();
  return reports.map(report => ({
    ...report,
    orderCode: getOrderCode(report.orderId),
  }));
}
