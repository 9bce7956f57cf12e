import { spawnSync } from 'node:child_process';
import { pick } from 'es-toolkit';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { auditData } from '../src/modules/audit/auditData';
import {
  createTestCustomers,
  createTestKitchen,
  creditTestWallet,
  getTodayOrder,
  runJobsAt,
  setGatewayFailureMode,
  setUpTestServer,
  TODAY,
  TOMORROW,
} from './support';
import { listViolations } from './support/invariants';

const server = setUpTestServer();

let customer;
const restoreQueries = [];

beforeEach(async () => {
  await createTestKitchen(server, {
    dates: [TODAY],
    dishes: [{ allergens: ['peanuts'] }],
  });
  [customer] = await createTestCustomers(server, 1);
  await creditTestWallet(server, customer, { coins: 300, cashCents: 500 });
});

afterEach(async () => {
  for (const query of restoreQueries.splice(0)) await query.execute();
});

/** Overwrites columns of the rows that match `filter` until the test ends. The rows must agree in those columns. */
async function corruptRows(table, values, filter = {}) {
  const matchRows = builder => builder.and(filter);
  const row = await server.database
    .selectFrom(table)
    .selectAll()
    .where(matchRows)
    .executeTakeFirstOrThrow();
  const update = server.database.updateTable(table).where(matchRows);
  await update.set(values).execute();
  const originalValues = Object.entries(pick(row, Object.keys(values))).map(
    ([column, value]) => [
      column,
      Array.isArray(value) ? JSON.stringify(value) : value,
    ],
  );
  restoreQueries.push(update.set(Object.fromEntries(originalValues)));
}

/** Each advances the $12 order, whose split is 300 coins, $5 of cash and $4 by card. */
const SCENARIOS = {
  open: () => runJobsAt(server, '08:00'),
  paid: () => runJobsAt(server, '09:30'),
  undelivered: async () => {
    await runJobsAt(server, '09:30');
    await runJobsAt(server, '06:00', TOMORROW);
  },
  'timed-out': async () => {
    await setGatewayFailureMode(server, 'timeout_after_charge');
    await runJobsAt(server, '09:30');
    await setGatewayFailureMode(server, 'none');
    await runJobsAt(server, '10:15');
  },
};

// prettier-ignore
const CORRUPTIONS = [
  ['cash_balance', 'open', 'cashCents 501 differs from ledgerCents 500', 'wallets', { cashCents: 501 }],
  ['coin_balance', 'open', 'lotCoins 299 differs from ledgerCoins 300', 'coinLots', { remaining: 299 }],
  ['coin_lot_balance', 'paid', 'remaining 1 differs from ledgerCoins 0', 'coinLots', { remaining: 1 }],
  ['coin_lot_balance', 'open', 'amount 301 differs from earnedCoins 300', 'coinLots', { amount: 301 }],
  ['top_up_credit', 'paid', 'chargedTopUpCents 2500 exceeds creditedTopUpCents 500', 'paymentAttempts', { orderId: null, amountCents: 2500 }],
  ['balance_refund', 'timed-out', 'balanceRefundCents 400 differs from withdrawnCents 0', 'paymentAttempts', { status: 'succeeded' }],
  ['payment_status', 'open', 'state delivered does not allow paymentStatus null', 'orders', { state: 'delivered' }],
  ['payment_split', 'paid', 'splitCents 1200 differs from dueCents 1201', 'orders', { unitPriceCents: 1201 }],
  ['payment_split', 'paid', 'coinsUsed 601 exceeds coinLimit 600', 'orders', { coinsUsed: 601, walletCents: 199 }],
  ['order_ledger', 'paid', 'walletCents 499 differs from debitedCents 500', 'orders', { walletCents: 499 }],
  ['order_ledger', 'paid', 'coinsUsed 299 differs from debitedCoins 300', 'orders', { coinsUsed: 299 }],
  ['order_ledger', 'undelivered', 'refundedCents 1200 differs from returnedCents 2400', 'walletTransactions', { amountCents: 2400 }, { type: 'refund' }],
  ['attempt_status', 'paid', 'does not allow attemptStatus declined', 'paymentAttempts', { status: 'declined' }],
  ['attempt_status', 'timed-out', 'does not allow attemptStatus pending', 'paymentAttempts', { status: 'pending' }],
  ['order_charge', 'paid', 'cardCents 400 differs from attemptCents 401', 'paymentAttempts', { amountCents: 401 }],
  ['order_charge', 'paid', 'differs from chargeId other', 'paymentAttempts', { chargeId: 'other' }],
  ['order_refund', 'paid', 'refundedCents 1201 exceeds paidCents 1200', 'orders', { refundedCents: 1201 }],
  ['order_refund', 'undelivered', 'refundedCents 1199 differs from paidCents 1200', 'orders', { refundedCents: 1199 }],
  ['debit_reversal', 'timed-out', 'returnedCents 500 differs from debitedCents 501', 'walletTransactions', { amountCents: -501 }, { type: 'spend' }],
  ['debit_reversal', 'timed-out', 'returnedCoins 300 differs from debitedCoins 299', 'walletTransactions', { coins: -299 }, { type: 'coin_spend' }],
  ['late_charge_refund', 'timed-out', 'cardRefundCents 0 differs from chargedCents 400', 'cardRefunds', { status: 'rejected' }],
  ['card_refund', 'timed-out', 'cardRefundCents 401 exceeds chargedCents 400', 'cardRefunds', { amountCents: 401 }],
  ['portion_count', 'open', `portionsTaken 2 differs from orderedPortions 1 on ${TODAY}`, 'menuDays', { portionsTaken: 2 }],
  ['menu_entry', 'open', `is not on the menu of ${TODAY}`, 'menuDays', { date: TOMORROW }],
  ['allergen_conflict', 'open', 'contains peanuts', 'preferences', { allergens: '["peanuts"]' }],
  ['allergen_conflict', 'open', 'contains Carrot', 'preferences', { otherAllergies: '["Carrot"]' }],
];

test.for(CORRUPTIONS)(
  '%s with a corrupted %s order reports "%s"',
  async ([check, scenario, expectedDescription, table, values, filter]) => {
    await SCENARIOS[scenario]();
    await corruptRows(table, values, filter);

    expect(
      await listViolations(server.database, server.clock.now()),
    ).toContainEqual({
      check,
      entity: expect.stringMatching(/^[a-z ]+ \d+$/),
      description: expect.stringContaining(expectedDescription),
    });
  },
);

test('every page is checked once', async () => {
  const customers = [customer, ...(await createTestCustomers(server, 4))];
  await corruptRows('preferences', { allergens: '["peanuts"]' });
  await corruptRows('orders', { refundedCents: 1 });

  const violations = await listViolations(server.database, server.clock.now(), {
    pageSize: 2,
  });
  expect(new Set(violations.map(({ entity }) => entity)).size).toBe(
    customers.length,
  );
  expect(violations).toEqual(
    await listViolations(server.database, server.clock.now()),
  );
});

test('firstDate excludes the orders and menus of earlier dates, but no balance', async () => {
  await corruptRows('orders', { refundedCents: 1 }, { date: TODAY });
  await corruptRows('menuDays', { portionsTaken: 2 });
  await corruptRows('wallets', { cashCents: 501 });
  const listFailedChecks = async (firstDate: string) =>
    (
      await listViolations(server.database, server.clock.now(), { firstDate })
    ).map(({ check }) => check);

  expect(await listFailedChecks(TODAY)).toEqual([
    'cash_balance',
    'order_ledger',
    'order_refund',
    'portion_count',
  ]);
  expect(await listFailedChecks(TOMORROW)).toEqual(['cash_balance']);
});

test('a running audit neither blocks nor sees later writes', async () => {
  await corruptRows('coinLots', { amount: 301 });
  const checks = [];
  for await (const { check } of auditData(
    server.database,
    server.clock.now(),
  )) {
    if (checks.push(check) > 1) continue;
    await SCENARIOS.paid();
    await corruptRows('menuDays', { portionsTaken: 2 });
  }
  expect(checks).toEqual(['coin_lot_balance']);
});

test('npm run audit:data exits with 1 after naming a violation, and with 0 when --from excludes it', async () => {
  const runCommand = (...options: string[]) =>
    spawnSync('npm', ['run', '--silent', 'audit:data', '--', ...options], {
      encoding: 'utf8',
      env: { PATH: process.env.PATH, DATABASE_URL: server.databaseUrl },
    });
  await corruptRows('menuDays', { portionsTaken: 2 });

  expect(runCommand()).toMatchObject({
    status: 1,
    stdout: `portion_count: dish ${(await getTodayOrder(customer)).dishId}: portionsTaken 2 differs from orderedPortions 1 on ${TODAY}\nviolations: 1\n`,
  });
  expect(runCommand('--from', TOMORROW)).toMatchObject({
    status: 0,
    stdout: 'violations: 0\n',
  });
});
