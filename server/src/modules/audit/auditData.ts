import type { Database } from '../../database/connection';
import type { Transaction } from '../../database/transaction';
import {
  ATTEMPT_CHECKS,
  type Checks,
  COIN_LOT_CHECKS,
  OPEN_ORDER_CHECKS,
  ORDER_CHECKS,
  PORTION_CHECKS,
  WALLET_CHECKS,
} from './auditChecks';
import {
  type AuditScope,
  type KeysetPage,
  listAttemptTotals,
  listCoinLotTotals,
  listMenus,
  listOpenOrders,
  listOrderTotals,
  listPortionTotals,
  listWalletTotals,
} from './auditRepository';

interface Violation {
  check: string;
  /** The entity's type and id, such as `order 12`. */
  entity: string;
  description: string;
}

interface AuditOptions extends Pick<AuditScope, 'firstDate'> {
  pageSize?: number;
}

const PAGE_SIZE = 2000;

function* checkRows<Row extends { id: string }>(
  entityType: string,
  checks: Checks<Row>,
  rows: Row[],
): Generator<Violation> {
  for (const row of rows) {
    for (const [check, runCheck] of Object.entries(checks)) {
      const description = runCheck(row);
      if (description)
        yield { check, entity: `${entityType} ${row.id}`, description };
    }
  }
}

async function* checkSnapshot(
  snapshot: Transaction,
  scope: AuditScope,
  limit: number,
): AsyncGenerator<Violation> {
  async function* checkPages<Row extends { id: string }>(
    entityType: string,
    checks: Checks<Row>,
    listRows: (
      snapshot: Transaction,
      page: KeysetPage,
      scope: AuditScope,
    ) => Promise<Row[]>,
  ): AsyncGenerator<Violation> {
    let rows: Row[] = [];
    do {
      const afterId = Number(rows.at(-1)?.id ?? 0);
      rows = await listRows(snapshot, { afterId, limit }, scope);
      yield* checkRows(entityType, checks, rows);
    } while (rows.length === limit);
  }

  yield* checkPages('order', OPEN_ORDER_CHECKS, listOpenOrders);
  yield* checkPages('user', WALLET_CHECKS, listWalletTotals);
  yield* checkPages('coin lot', COIN_LOT_CHECKS, listCoinLotTotals);
  yield* checkPages('order', ORDER_CHECKS, listOrderTotals);
  yield* checkPages('payment attempt', ATTEMPT_CHECKS, listAttemptTotals);
  for (const { metroId, date } of await listMenus(snapshot, scope))
    yield* checkRows(
      'dish',
      PORTION_CHECKS,
      await listPortionTotals(snapshot, metroId, date),
    );
}

/** Yields every violation in `scope`. `snapshot` must be a REPEATABLE READ transaction. */
export async function* auditSnapshot(
  snapshot: Transaction,
  scope: AuditScope,
  pageSize = PAGE_SIZE,
): AsyncGenerator<Violation> {
  // MySQL 8.4 can misread a snapshot through a secondary index while the rows are being updated (docs/audit.md).
  // A stored violation appears in every pass over one snapshot, so only those of both passes are reported.
  const firstPassKeys = new Set<string>();
  for await (const violation of checkSnapshot(snapshot, scope, pageSize))
    firstPassKeys.add(JSON.stringify(violation));
  if (firstPassKeys.size === 0) return;
  for await (const violation of checkSnapshot(snapshot, scope, pageSize)) {
    if (firstPassKeys.has(JSON.stringify(violation))) yield violation;
  }
}

/**
 * Yields every violation in one read-only snapshot, which locks no row and sees no later write.
 * An order counts as open when its cutoff is after `now`.
 */
export async function* auditData(
  database: Database,
  now: Date,
  { firstDate, pageSize }: AuditOptions = {},
): AsyncGenerator<Violation> {
  const snapshot = await database
    .startTransaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute();
  try {
    yield* auditSnapshot(snapshot, { now, firstDate }, pageSize);
  } finally {
    await snapshot.rollback().execute();
  }
}
