import { type KyselyPlugin, sql } from 'kysely';
import { expect, test } from 'vitest';
import type { Database } from '../src/database/connection';
import { createMigrator, migrateDatabase } from '../src/database/migrate';
import {
  createReleasedDatabase,
  FIXTURE_TIME,
  RELEASES,
  startUpgradedServer,
} from './fixtures/releases';
import {
  createApiClient,
  deliverTestOrder,
  expectSuccess,
  getOrder,
  getTodayOrder,
  getWallet,
  listTransactions,
  listWeekOrders,
  readAllTables,
  runJobs,
  runJobsAt,
  setUpTestServer,
  signUpTestCustomer,
  TEST_PASSWORD,
  type TestServer,
  uploadProofPhoto,
} from './support';
import { assertInvariants } from './support/invariants';

const newInstallation = setUpTestServer();

async function listTableDefinitions(database: Database) {
  const names = Object.keys(await readAllTables({ database })).sort();
  return Promise.all(
    names.map(async name => {
      const { rows } = await sql`SHOW CREATE TABLE ${sql.table(name)}`.execute(
        database,
      );
      return JSON.stringify(rows).replace(/ AUTO_INCREMENT=\d+/, '');
    }),
  );
}

/** Runs `migration` without recording it, and stops after `statementCount` statements. Returns false if it has fewer. */
async function interruptMigration(
  database: Database,
  migration,
  statementCount: number,
) {
  const interruption = new Error(
    `interrupted after ${statementCount} statements`,
  );
  let executedCount = 0;
  const plugin: KyselyPlugin = {
    transformQuery: ({ node }) => node,
    transformResult: ({ result }) =>
      ++executedCount === statementCount
        ? Promise.reject(interruption)
        : Promise.resolve(result),
  };
  try {
    await migration.up(database.withoutPlugins().withPlugin(plugin));
    return false;
  } catch (error) {
    if (error !== interruption) throw error;
    return true;
  }
}

async function migrateWithInterruptions(database: Database) {
  const migrator = createMigrator(database);
  for (const {
    name,
    migration,
    executedAt,
  } of await migrator.getMigrations()) {
    if (executedAt) continue;
    let statementCount = 1;
    while (await interruptMigration(database, migration, statementCount))
      statementCount++;
    expect(statementCount, name).toBeGreaterThan(1);
    expect(await migrator.migrateUp()).toMatchObject({
      results: [{ migrationName: name, status: 'Success' }],
    });
  }
}

/** Asserts that the migrations keep each stored value and give the schema of a new installation. */
async function createUpgradedDatabase(version: string) {
  const released = await createReleasedDatabase(version);
  const previousTables = await readAllTables(released);
  expect(previousTables.orders).toHaveLength(RELEASES[version].orderCount);
  // A migration may reschedule the job that recomputes these totals.
  for (const row of previousTables.daily_totals) delete row.dueAt;
  await migrateWithInterruptions(released.database);
  const tables = await readAllTables(released);
  for (const [name, rows] of Object.entries(previousTables))
    for (const row of rows)
      expect(tables[name], name).toContainEqual(expect.objectContaining(row));
  expect(await listTableDefinitions(released.database)).toEqual(
    await listTableDefinitions(newInstallation.database),
  );
  return released;
}

async function signIn({ app, anonymous }: TestServer, name: string) {
  const { token } = await expectSuccess(
    anonymous.post('/auth/signin', {
      email: `${name}@example.com`,
      password: TEST_PASSWORD,
    }),
  );
  return createApiClient(app, token);
}

test.each(Object.keys(RELEASES))(
  'interrupted migrations keep every value of version %s, and the audit, the API and the jobs work on the result',
  async version => {
    const server = await startUpgradedServer(
      await createUpgradedDatabase(version),
    );
    const { database, clock } = server;
    await assertInvariants(database, clock.now());
    const [referrer, courier, admin] = await Promise.all(
      ['referrer', 'courier', 'admin'].map(name => signIn(server, name)),
    );
    const invitee = createApiClient(server.app, RELEASES[version].inviteeToken);

    expect((await expectSuccess(referrer.get('/me'))).name).toBe(
      "Zoë O'Brien 李",
    );
    const { items: history } = await expectSuccess(referrer.get('/orders'));
    expect(history).toMatchObject([
      { date: '2027-03-11', state: 'cancelled' },
      { date: '2027-03-09', state: 'out_for_delivery' },
      {
        date: '2027-03-08',
        state: 'delivered',
        dish: { name: 'Rice bowl' },
        address: { street: '1 Main St', instructions: 'Ring "4B"' },
        rating: { stars: 4, tags: ['portion_small'], comment: 'Tasty 🍚' },
        proofPhotoUrl: expect.any(String),
        refundedCents: 300,
      },
    ]);
    expect(await getWallet(referrer)).toEqual({ cashCents: 600, coins: 0 });
    expect(
      (await listTransactions(referrer)).map(({ type }) => type).sort(),
    ).toEqual(['coin_earn', 'coin_spend', 'refund', 'spend', 'spend', 'topup']);
    expect(
      (await expectSuccess(referrer.get('/support/threads/1'))).messages.map(
        ({ text }) => text,
      ),
    ).toEqual(
      expect.arrayContaining(['The lid was loose.', 'Sorry about that.']),
    );

    // One delivery was started before the upgrade, and the other was only assigned.
    await runJobsAt(server, '12:10', '2027-03-09');
    await expectSuccess(uploadProofPhoto(courier, history[1].id));
    await expectSuccess(
      courier.post(`/courier/orders/${history[1].id}/deliver`),
    );
    await deliverTestOrder(courier, (await getTodayOrder(invitee)).id);
    const { days } = await expectSuccess(admin.get('/admin/metros/1/overview'));
    expect(days.slice(-2)).toMatchObject([
      { revenueCents: 3700, deliveredCount: 2, onTimeCount: 2 },
      { revenueCents: 4000, deliveredCount: 2, onTimeCount: 2 },
    ]);

    await runJobsAt(server, '09:30', '2027-03-10');
    expect(await getTodayOrder(referrer)).toMatchObject({
      state: 'locked',
      paymentStatus: 'paid',
      walletCents: 600,
      cardCents: 600,
      address: { label: 'office' },
      courierId: expect.any(String),
    });
    expect(await getTodayOrder(invitee)).toMatchObject({
      skipReason: 'customer',
      paymentStatus: null,
    });
    await assertInvariants(database, clock.now());
  },
);

test('the upgrade from 0.1.0 sets isRecalled from an alert or the fail reason, and sets only invited couriers off duty', async () => {
  const { database } = await createReleasedDatabase('0.1.0');
  const [deliveredOrderId, failedOrderId] = ['1', '9'];
  const [activeCourierId, invitedCourierId] = ['2', '7'];
  await database
    .insertInto('notifications')
    .values({
      userId: '4',
      orderId: deliveredOrderId,
      kind: 'allergen_alert',
      title: "Do not eat today's meal",
      text: 'Rice bowl contains sesame.',
      sentAt: FIXTURE_TIME,
    })
    .execute();
  await database
    .updateTable('orders')
    .set({ failReason: 'allergen_conflict' })
    .where('id', '=', failedOrderId)
    .execute();
  await database
    .insertInto('users')
    .values({
      id: invitedCourierId,
      role: 'courier',
      name: 'Invited courier',
      email: 'invited@example.com',
      referralCode: 'INVITED1',
      metroId: '1',
      timezone: 'America/New_York',
      createdAt: FIXTURE_TIME,
    })
    .execute();
  await database
    .insertInto('couriers')
    .values({ userId: invitedCourierId, metroId: '1', isOnDuty: true })
    .execute();

  await migrateDatabase(database);

  expect(
    await database
      .selectFrom('orders')
      .select(['id', 'state'])
      .where('isRecalled', '=', true)
      .orderBy('id')
      .execute(),
  ).toEqual([
    { id: deliveredOrderId, state: 'delivered' },
    { id: failedOrderId, state: 'failed' },
  ]);
  expect(
    await database
      .selectFrom('couriers')
      .select(['userId', 'isOnDuty'])
      .orderBy('userId')
      .execute(),
  ).toEqual([
    { userId: activeCourierId, isOnDuty: true },
    { userId: invitedCourierId, isOnDuty: false },
  ]);
});

test('a recall, a date override, an account deletion and a queued metro deactivation of version 0.2.0 apply after the upgrade', async () => {
  const released = await createReleasedDatabase('0.2.0');
  const email = 'invitee@example.com';
  await released.database
    .updateTable('users')
    .set({ deletedAt: FIXTURE_TIME })
    .where('email', '=', email)
    .execute();
  await migrateDatabase(released.database);
  const server = await startUpgradedServer(released);
  await signUpTestCustomer(server, { email });
  const [referrer, allergicCustomer, chef] = await Promise.all(
    ['referrer', 'allergic', 'chef'].map(name => signIn(server, name)),
  );

  await expectSuccess(
    chef.put('/chef/menus/2027-03-12', {
      items: [{ dishId: '1', portionCap: 20 }],
    }),
  );
  await runJobs(server);

  expect(await getOrder(allergicCustomer, '9')).toMatchObject({
    state: 'delivered',
    isRecalled: true,
    dish: { allergens: ['sesame'] },
  });
  expect((await listWeekOrders(referrer))[2]).toMatchObject({
    date: '2027-03-12',
    state: 'recommended',
    address: { label: 'office' },
    quantity: 3,
  });
  expect(await expectSuccess(allergicCustomer.get('/schedule'))).toMatchObject({
    pause: { reason: 'metro_inactive' },
  });
  await assertInvariants(server.database, server.clock.now());
});

test('a deletion remainder of version 0.2.0 keeps the user id as its reference', async () => {
  const released = await createReleasedDatabase('0.2.0');
  const userId = '5';
  await released.database
    .insertInto('accountDeletions')
    .values({ userId, completedAt: FIXTURE_TIME, unrefundedCents: 700 })
    .execute();
  await migrateDatabase(released.database);
  const admin = await signIn(await startUpgradedServer(released), 'admin');
  expect(await expectSuccess(admin.get('/admin/manual-refunds'))).toMatchObject(
    { items: [{ amountCents: 700, payoutReference: userId }] },
  );
});
