import { sql } from 'kysely';
import { expect } from 'vitest';
import type { Database } from '../../src/database/connection';

/** Asserts what must hold after any sequence of requests and jobs. */
export async function assertInvariants(database: Database) {
  const { rows } = await sql`
    SELECT 'portions_taken differs from the orders of the dish' AS violation, dish_id AS id FROM menu_days
    WHERE portions_taken <> (
      SELECT COALESCE(SUM(quantity), 0) FROM orders
      WHERE (orders.metro_id, orders.date, orders.dish_id) = (menu_days.metro_id, menu_days.date, menu_days.dish_id)
        AND state NOT IN ('skipped', 'cancelled'))
    UNION ALL
    SELECT 'cash_cents differs from the ledger of the user', user_id FROM wallets
    WHERE cash_cents <> (SELECT COALESCE(SUM(amount_cents), 0) FROM wallet_transactions WHERE user_id = wallets.user_id)
    UNION ALL
    SELECT 'remaining differs from the ledger of the coin lot', id FROM coin_lots
    WHERE remaining <> (SELECT COALESCE(SUM(coins), 0) FROM wallet_transactions WHERE coin_lot_id = coin_lots.id)
    UNION ALL
    SELECT 'payment split differs from the subtotal of the order', id FROM orders
    WHERE payment_status IN ('pending', 'paid') AND coins_used + wallet_cents + card_cents <> quantity * unit_price_cents
  `.execute(database);
  expect(rows).toEqual([]);
}
