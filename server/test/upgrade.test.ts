import { readFile } from 'node:fs/promises';
import { type KyselyPlugin, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createDevTables } from '../../dev/fakes/devTables';
import { FakeClock } from '../../dev/fakes/fakeClock';
import { createDevContext } from '../../dev/server/createDevContext';
import {
  createEmptyDatabase,
  createTemporaryDatabaseUrl,
  dropDevDatabase,
} from '../../dev/server/devDatabase';
import { createApp } from '../src/app';
import { connectDatabase, type Database } from '../src/database/connection';
import {
  createMigrator,
  listPendingMigrations,
  migrateDatabase,
} from '../src/database/migrate';
import {
  createApiClient,
  deliverTestOrder,
  expectSuccess,
  getTodayOrder,
  getWallet,
  listTransactions,
  readAllTables,
  runJobsAt,
  TEST_PASSWORD,
  uploadProofPhoto,
} from './support';
import { assertInvariants } from './support/invariants';

const FIXTURE_URL = new URL('fixtures/version-0.1.0.sql', import.meta.url);
const FIXTURE_MIGRATION = '0006_operations';
const FIXTURE_TIME = new Date('2027-03-09T12:00:00-05:00');
// The fixture holds this token's hash.
const INVITEE_TOKEN = 'Rlmn6N6DOiJ3EjAT78jh1NEsX24mqT4cWnj_yBuhfRw';

/** Creates a database with the schema and the rows of version 0.1.0. */
async function createReleasedDatabase() {
  const databaseUrl = createTemporaryDatabaseUrl('upgrade');
  await createEmptyDatabase(databaseUrl);
  const database = connectDatabase(databaseUrl);
  onTestFinished(async () => {
    await database.destroy();
    await dropDevDatabase(databaseUrl);
  });

  await createDevTables(database);
  const { error } = await createMigrator(database).migrateTo(FIXTURE_MIGRATION);
  expect(error).toBeUndefined();
  const fixture = await readFile(FIXTURE_URL, 'utf8');
  await database.transaction().execute(async transaction => {
    for (const statement of [
      'SET foreign_key_checks = 0',
      ...fixture.trimEnd().split(';\n'),
      'SET foreign_key_checks = 1',
    ])
      await sql.raw(statement).execute(transaction);
  });
  return { database, databaseUrl };
}

/** A migration can add tables, columns and rows, but must keep each value of `previousTables`. */
async function expectRowsRetained(database: Database, previousTables) {
  const tables = await readAllTables({ database });
  expect(previousTables.orders).toHaveLength(12);
  for (const [name, rows] of Object.entries(previousTables))
    for (const row of rows)
      expect(tables[name], name).toContainEqual(expect.objectContaining(row));
}

async function listTableDefinitions(database: Database) {
  const names = Object.keys(await readAllTables({ database })).sort();
  return Promise.all(
    names.map(
      async name =>
        (await sql`SHOW CREATE TABLE ${sql.table(name)}`.execute(database))
          .rows,
    ),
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

test('the migrations keep every value of version 0.1.0, and give the same schema when interrupted after each statement', async () => {
  const [{ database }, { database: interruptedDatabase }] = await Promise.all([
    createReleasedDatabase(),
    createReleasedDatabase(),
  ]);
  const previousTables = await readAllTables({ database });
  expect(await migrateDatabase(database)).not.toEqual([]);
  await expectRowsRetained(database, previousTables);

  const tablesBeforeInterruption = await readAllTables({
    database: interruptedDatabase,
  });
  const migrator = createMigrator(interruptedDatabase);
  for (const {
    name,
    migration,
    executedAt,
  } of await migrator.getMigrations()) {
    if (executedAt) continue;
    let statementCount = 1;
    while (
      await interruptMigration(interruptedDatabase, migration, statementCount)
    )
      statementCount++;
    expect(statementCount, name).toBeGreaterThan(1);
    expect(await migrator.migrateUp()).toMatchObject({
      results: [{ migrationName: name, status: 'Success' }],
    });
  }
  expect(await listPendingMigrations(interruptedDatabase)).toEqual([]);
  await expectRowsRetained(interruptedDatabase, tablesBeforeInterruption);
  expect(await listTableDefinitions(interruptedDatabase)).toEqual(
    await listTableDefinitions(database),
  );
});

test("the migrations set isRecalled from a customer's alert or the fail reason", async () => {
  const { database } = await createReleasedDatabase();
  const [deliveredOrderId, failedOrderId] = ['1', '9'];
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
});

test('the audit, the API and the jobs work on the migrated data of version 0.1.0', async () => {
  const { database, databaseUrl } = await createReleasedDatabase();
  await migrateDatabase(database);
  await assertInvariants(database, FIXTURE_TIME);
  const clock = new FakeClock(FIXTURE_TIME);
  const { context, close } = await createDevContext(
    database,
    databaseUrl,
    clock,
  );
  onTestFinished(close);
  const app = await createApp(context);
  onTestFinished(() => app.close());
  const server = {
    app,
    context,
    database,
    clock,
    anonymous: createApiClient(app),
  };
  async function signIn(name: string) {
    const { token } = await expectSuccess(
      server.anonymous.post('/auth/signin', {
        email: `${name}@example.com`,
        password: TEST_PASSWORD,
      }),
    );
    return createApiClient(app, token);
  }
  const [referrer, courier, admin] = await Promise.all(
    ['referrer', 'courier', 'admin'].map(signIn),
  );
  const invitee = createApiClient(app, INVITEE_TOKEN);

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
  await expectSuccess(courier.post(`/courier/orders/${history[1].id}/deliver`));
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
});
