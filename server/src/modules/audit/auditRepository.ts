import { PLANNED_STATES } from '@noonplate/contracts';
import { type RawBuilder, sql } from 'kysely';
import type {
  DishContent,
  PaymentAttemptStatus,
} from '../../database/columnTypes';
import type { Transaction } from '../../database/transaction';
import type { FoodRestrictions } from '../catalog/findDishConflicts';
import type { OrderRecord } from '../orders/orderRepository';

/** Selects the first `limit` rows whose id exceeds `afterId`. */
export interface KeysetPage {
  afterId: number;
  limit: number;
}

export interface AuditScope {
  /** An order counts as open when its cutoff is after this time. */
  now: Date;
  /** Excludes the orders and menus of earlier dates. */
  firstDate?: string | undefined;
}

export interface WalletTotals {
  id: string;
  cashCents: number;
  ledgerCents: number;
  lotCoins: number;
  ledgerCoins: number;
  chargedTopUpCents: number;
  creditedTopUpCents: number;
  withdrawnCents: number;
  /** The card refunds of a deleted account's cash balance, plus the remainder to pay out. */
  balanceRefundCents: number;
}

export interface CoinLotTotals {
  id: string;
  amount: number;
  remaining: number;
  earnedCoins: number;
  ledgerCoins: number;
}

export interface OrderTotals extends OrderRecord {
  debitedCents: number;
  debitedCoins: number;
  returnedCents: number;
  returnedCoins: number;
  attemptStatus: PaymentAttemptStatus | null;
  attemptCents: number;
  chargeId: string | null;
  hasMenuEntry: boolean;
}

export interface AttemptTotals {
  id: string;
  status: PaymentAttemptStatus;
  chargedCents: number;
  cardRefundCents: number;
}

export interface PortionTotals {
  id: string;
  date: string;
  portionsTaken: number;
  orderedPortions: number;
}

export interface OpenOrder extends FoodRestrictions {
  id: string;
  dishId: string;
  dish: DishContent;
}

const LEDGER_JOINS = {
  wallets: sql`user_id = wallets.user_id`,
  coin_lots: sql`user_id = coin_lots.user_id`,
  orders: sql`order_id = orders.id`,
};

/** Sums the entries of the outer `table` row. `condition` stays out of WHERE, so that only the join's index applies. */
function sumLedger(
  column: 'amount_cents' | 'coins',
  table: keyof typeof LEDGER_JOINS,
  condition: RawBuilder<unknown> = sql`TRUE`,
): RawBuilder<number> {
  return sql`(
    SELECT COALESCE(SUM(IF(${condition}, ${sql.ref(column)}, 0)), 0)
    FROM wallet_transactions WHERE ${LEDGER_JOINS[table]})`;
}

function buildDateCondition(
  firstDate: string | undefined,
): RawBuilder<boolean> {
  return firstDate ? sql`date >= ${firstDate}` : sql`TRUE`;
}

export async function listWalletTotals(
  snapshot: Transaction,
  { afterId, limit }: KeysetPage,
): Promise<WalletTotals[]> {
  const { rows } = await sql<WalletTotals>`
    SELECT user_id AS id, cash_cents,
      ${sumLedger('amount_cents', 'wallets')} AS ledger_cents,
      ${sumLedger('coins', 'wallets')} AS ledger_coins,
      ${sumLedger('amount_cents', 'wallets', sql`type = 'topup'`)} AS credited_top_up_cents,
      -${sumLedger('amount_cents', 'wallets', sql`type = 'refund' AND order_id IS NULL`)} AS withdrawn_cents,
      (SELECT COALESCE(SUM(remaining), 0) FROM coin_lots WHERE user_id = wallets.user_id) AS lot_coins,
      (SELECT COALESCE(SUM(IF(order_id IS NULL AND status = 'succeeded', amount_cents, 0)), 0)
        FROM payment_attempts WHERE user_id = wallets.user_id) AS charged_top_up_cents,
      (SELECT COALESCE(SUM(card_refunds.amount_cents), 0) FROM payment_attempts
        STRAIGHT_JOIN card_refunds ON card_refunds.payment_attempt_id = payment_attempts.id
        WHERE user_id = wallets.user_id AND payment_attempts.status <> 'reversed' AND card_refunds.status <> 'rejected')
        + COALESCE((SELECT unrefunded_cents FROM account_deletions WHERE user_id = wallets.user_id), 0) AS balance_refund_cents
    FROM wallets WHERE user_id > ${afterId} ORDER BY user_id LIMIT ${limit}`.execute(
    snapshot,
  );
  return rows;
}

export async function listCoinLotTotals(
  snapshot: Transaction,
  { afterId, limit }: KeysetPage,
): Promise<CoinLotTotals[]> {
  const { rows } = await sql<CoinLotTotals>`
    SELECT id, amount, remaining,
      ${sumLedger('coins', 'coin_lots', sql`coin_lot_id = coin_lots.id`)} AS ledger_coins,
      ${sumLedger('coins', 'coin_lots', sql`coin_lot_id = coin_lots.id AND type = 'coin_earn'`)} AS earned_coins
    FROM coin_lots WHERE id > ${afterId} ORDER BY id LIMIT ${limit}`.execute(
    snapshot,
  );
  return rows;
}

export async function listOrderTotals(
  snapshot: Transaction,
  { afterId, limit }: KeysetPage,
  { firstDate }: AuditScope,
): Promise<OrderTotals[]> {
  const isDebit = sql`user_id = orders.user_id AND type <> 'refund'`;
  const isRefund = sql`user_id = orders.user_id AND type = 'refund'`;
  const { rows } = await sql<OrderTotals>`
    SELECT orders.*,
      -${sumLedger('amount_cents', 'orders', isDebit)} AS debited_cents,
      -${sumLedger('coins', 'orders', isDebit)} AS debited_coins,
      ${sumLedger('amount_cents', 'orders', isRefund)} AS returned_cents,
      ${sumLedger('coins', 'orders', isRefund)} AS returned_coins,
      payment_attempts.status AS attempt_status,
      COALESCE(payment_attempts.amount_cents, 0) AS attempt_cents,
      payment_attempts.charge_id,
      EXISTS (SELECT 1 FROM menu_days WHERE date = orders.date AND dish_id = orders.dish_id) AS has_menu_entry
    FROM orders LEFT JOIN payment_attempts ON payment_attempts.order_id = orders.id
    WHERE orders.id > ${afterId} AND ${buildDateCondition(firstDate)} ORDER BY orders.id LIMIT ${limit}`.execute(
    snapshot,
  );
  return rows;
}

export async function listAttemptTotals(
  snapshot: Transaction,
  { afterId, limit }: KeysetPage,
): Promise<AttemptTotals[]> {
  const { rows } = await sql<AttemptTotals>`
    SELECT id, status, IF(status IN ('succeeded', 'reversed'), amount_cents, 0) AS charged_cents,
      (SELECT COALESCE(SUM(IF(card_refunds.status = 'rejected', paid_cents, card_refunds.amount_cents)), 0) FROM card_refunds
        LEFT JOIN manual_payouts ON source = 'late_charge' AND source_id = card_refunds.id
        WHERE payment_attempt_id = payment_attempts.id) AS card_refund_cents
    FROM payment_attempts WHERE id > ${afterId} ORDER BY id LIMIT ${limit}`.execute(
    snapshot,
  );
  return rows;
}

export function listMenus(
  snapshot: Transaction,
  { firstDate }: AuditScope,
): Promise<{ metroId: string; date: string }[]> {
  return snapshot
    .selectFrom('menuDays')
    .select(['metroId', 'date'])
    .where(buildDateCondition(firstDate))
    .distinct()
    .execute();
}

/** One row per dish of the menu. */
export async function listPortionTotals(
  snapshot: Transaction,
  metroId: string,
  date: string,
): Promise<PortionTotals[]> {
  const isInMenu = sql`metro_id = ${Number(metroId)} AND date = ${date}`;
  const { rows } = await sql<PortionTotals>`
    SELECT dish_id AS id, date, portions_taken, COALESCE(portion_count, 0) AS ordered_portions
    FROM menu_days LEFT JOIN (
      SELECT dish_id, SUM(quantity) AS portion_count FROM orders
      WHERE ${isInMenu} AND state NOT IN ('skipped', 'cancelled') GROUP BY dish_id
    ) AS order_totals USING (dish_id)
    WHERE ${isInMenu}`.execute(snapshot);
  return rows;
}

export async function listOpenOrders(
  snapshot: Transaction,
  { afterId, limit }: KeysetPage,
  { now }: AuditScope,
): Promise<OpenOrder[]> {
  // With the index `state_cutoff`, every page would sort all open orders.
  const { rows } = await sql<OpenOrder>`
    SELECT STRAIGHT_JOIN orders.id, dish_id, content AS dish, allergens, other_allergies, diets, dislikes
    FROM orders FORCE INDEX (PRIMARY)
    JOIN preferences ON preferences.user_id = orders.user_id
    JOIN dishes ON dishes.id = orders.dish_id
    JOIN dish_revisions ON dish_revisions.id = dishes.revision_id
    WHERE orders.id > ${afterId} AND state IN (${PLANNED_STATES}) AND cutoff_at > ${now}
    ORDER BY orders.id LIMIT ${limit}`.execute(snapshot);
  return rows;
}
