import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createDevTables } from '../../dev/fakes/devTables';
import { startSmtpListener } from '../../dev/fakes/smtpListener';
import {
  createEmptyDatabase,
  createTemporaryDatabaseUrl,
  dropDevDatabase,
} from '../../dev/server/devDatabase';
import { connectDatabase } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';
import { systemClock } from '../src/providers/systemClock';
import { shiftDate, toLocalDate } from '../src/utils/time';
import {
  createApiClient,
  createTestCustomer,
  createTestKitchen,
  expectError,
  expectSuccess,
  getOrder,
  listMessages,
  listWeekOrders,
  NEW_YORK,
  TEST_PASSWORD,
  type TestServer,
} from './support';
import { startDatabaseProxy } from './support/databaseProxy';
import {
  createHttpAdapter,
  installProductionBuild,
  spawnEntryPoint,
  WAIT_OPTIONS,
} from './support/productionBuild';

const SECRET = 'signing-secret-'.repeat(3);
const PROVIDERS_SOURCE = `
  import { appendFile } from 'node:fs/promises';
  // Keeps the event loop alive, as the connection pool of an SDK does.
  setInterval(() => {}, 60_000);
  export const paymentGateway = {
    getCard: async token => ({ brand: 'Visa', last4: '4242', expMonth: 12, expYear: 2099, fingerprint: token }),
    async charge(token, amountCents, key) {
      await appendFile('charges.log', amountCents + '\\n');
      return { status: 'succeeded', chargeId: key };
    },
    findCharge: async () => null,
    refund: async () => ({ status: 'rejected' }),
  };`;

let directory: string;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'noonplate-production-'));
  await installProductionBuild(directory);
  await writeFile(join(directory, 'providers.mjs'), PROVIDERS_SOURCE);
});

afterAll(() => rm(directory, { recursive: true }));

/** Creates an unmigrated database and an SMTP listener for one test. */
async function createDeployment() {
  const databaseUrl = createTemporaryDatabaseUrl('production');
  await createEmptyDatabase(databaseUrl);
  const database = connectDatabase(databaseUrl);
  // The SMTP listener stores its mail in a dev table.
  await createDevTables(database);
  const smtpListener = await startSmtpListener(database, systemClock);
  onTestFinished(async () => {
    await smtpListener.close();
    await database.destroy();
    await dropDevDatabase(databaseUrl);
  });
  const proxy = await startDatabaseProxy(databaseUrl);
  const environment = {
    DATABASE_URL: proxy.url,
    DATABASE_POOL_SIZE: '2',
    PUBLIC_URL: 'https://api.noonplate.example',
    URL_SIGNING_SECRET: SECRET,
    PHOTO_DIRECTORY: 'photos',
    SMTP_URL: smtpListener.url,
    MAIL_FROM: 'hello@noonplate.example',
    PROVIDERS_MODULE: 'providers.mjs',
    PORT: '0',
    METRICS_PORT: '0',
  };
  const runCommand = (command: string, overrides = {}) =>
    spawnEntryPoint(
      directory,
      { ...environment, ...overrides },
      command.split(' '),
    );
  return { database, proxy, runCommand };
}

async function fetchMetrics(metricsUrl: string) {
  return (await fetch(`${metricsUrl}/metrics`)).text();
}

test('the build migrates, creates an admin, charges an order, mails its receipt and exits on SIGTERM', async () => {
  const { database, runCommand } = await createDeployment();
  expect(await runCommand('cli migrate').result).toEqual({
    exitCode: 0,
    output: expect.stringMatching(/^applied migrations: 0001_accounts/),
  });
  const api = runCommand('main api');
  const worker = runCommand('main worker');
  const invitation = await runCommand(
    'cli create-admin --email admin@example.com --name Admin',
  ).result;
  const { url, metricsUrl } = await api.waitForLogEntry('process started');
  const app = createHttpAdapter(url);
  const anonymous = createApiClient(app);
  const server = { app, anonymous, database, clock: systemClock } as TestServer;

  const session = await expectSuccess(
    anonymous.post('/auth/invitation', {
      invitationCode: /code: (\S+)/.exec(invitation.output)?.[1],
      newPassword: TEST_PASSWORD,
    }),
  );
  expect(session.user.role).toBe('admin');

  // Both dates stay valid if the cutoff or midnight passes during the test.
  const today = toLocalDate(new Date(), NEW_YORK.timezone);
  await createTestKitchen(server, { dates: [shiftDate(today, 2)] });
  const customer = await createTestCustomer(server, {
    startDate: shiftDate(today, 1),
  });
  const order = (await listWeekOrders(customer)).find(Boolean);
  // The build has only the system clock, so the cutoff moves instead.
  await database
    .updateTable('orders')
    .set({ cutoffAt: new Date() })
    .where('id', '=', order.id)
    .execute();
  await vi.waitFor(async () => {
    expect(await listMessages(server, { kind: 'receipt' })).toMatchObject([
      { recipient: customer.email, text: expect.stringContaining('$12.00') },
    ]);
  }, WAIT_OPTIONS);
  expect((await getOrder(customer, order.id)).paymentStatus).toBe('paid');
  expect(await readFile(join(directory, 'charges.log'), 'utf8')).toBe('1200\n');

  for (const path of ['/dev/accounts', '/dev/clock', '/metrics'])
    await expectError(anonymous.get(path), 'not_found');
  expect(
    await readFile(join(directory, 'server/dist/main.js'), 'utf8'),
  ).not.toContain('/dev/');
  const metrics = await fetchMetrics(metricsUrl);
  expect(metrics).toContain(
    'duration_seconds_count{method="GET",route="/orders/:id",status="200"} 1\n',
  );
  expect(metrics).toMatch(/job_lag_seconds{job_name="lock-orders"} \d+\n/);
  expect(metrics).toContain('noonplate_outbox_depth{channel="sms"} 0\n');
  expect(metrics).toContain('noonplate_unknown_payments 0\n');

  // "100 Continue" shows that the request is in flight. Its body follows the signal.
  const signIn = request(`${url}/auth/signin`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(signIn, 'continue');
  api.child.kill('SIGTERM');
  worker.child.kill('SIGTERM');
  await api.waitForLogEntry('process stopping');
  signIn.end(
    JSON.stringify({ email: customer.email, password: TEST_PASSWORD }),
  );
  const [response] = await once(signIn, 'response');
  expect(await json(response)).toMatchObject({ user: { id: customer.id } });

  for (const { exitCode, output } of [await api.result, await worker.result]) {
    expect(exitCode).toBe(0);
    for (const text of [
      SECRET,
      TEST_PASSWORD,
      session.token,
      customer.email,
      '"level":50',
    ])
      expect(output).not.toContain(text);
  }
  expect(
    await api.waitForLogEntry(`"${response.headers['x-request-id']}"`),
  ).toMatchObject({ route: '/auth/signin', status: 200 });
});

test('the API answers 503 during a database outage, and the API and the jobs recover', async () => {
  const { database, proxy, runCommand } = await createDeployment();
  await migrateDatabase(database);
  const { waitForLogEntry } = runCommand('main');
  const { url, metricsUrl } = await waitForLogEntry('process started');
  const client = createApiClient(createHttpAdapter(url));
  await expectSuccess(client.get('/zips/10001'));

  proxy.setAvailability(false);
  for (const path of ['/zips/10002', '/health'])
    await expectError(client.get(path), 'service_unavailable');
  expect(await fetchMetrics(metricsUrl)).toContain('noonplate_database_up 0\n');
  await waitForLogEntry('job failed');
  await database
    .insertInto('outboxMessages')
    .values({
      channel: 'mail',
      recipient: 'customer@example.com',
      kind: 'receipt',
      title: 'Receipt',
      text: 'Paid',
      dueAt: new Date(),
      createdAt: new Date(),
    })
    .execute();

  proxy.setAvailability(true);
  await expectSuccess(client.get('/health'));
  await expect
    .poll(() => listMessages({ database } as TestServer), WAIT_OPTIONS)
    .toHaveLength(1);
});

test('each startup failure prints one line and exits with 1', async () => {
  const { proxy, runCommand } = await createDeployment();
  const expectFailure = async (overrides: object, line: string) =>
    expect(await runCommand('main', overrides).result).toEqual({
      exitCode: 1,
      output: expect.stringMatching(new RegExp(`^${line}\n$`)),
    });
  await writeFile(
    join(directory, 'partial.mjs'),
    'export const paymentGateway = { getCard() {}, charge() {} };',
  );
  await writeFile(
    join(directory, 'throwing.mjs'),
    `throw new Error('${SECRET}');`,
  );
  await Promise.all([
    expect(runCommand('cli migrate --dry-run').result).resolves.toEqual({
      exitCode: 1,
      output: 'usage: migrate\n',
    }),
    expect(runCommand('cli audit --from 2027-02-30').result).resolves.toEqual({
      exitCode: 1,
      output:
        '--from must be a date in the form YYYY-MM-DD, received 2027-02-30\n',
    }),
    expectFailure(
      { URL_SIGNING_SECRET: 'short', SMTP_URL: '' },
      'invalid configuration: SMTP_URL is required; URL_SIGNING_SECRET must be at least 32 characters long',
    ),
    expectFailure(
      { PROVIDERS_MODULE: 'partial.mjs' },
      'PROVIDERS_MODULE lacks the methods paymentGateway.findCharge, paymentGateway.refund',
    ),
    expectFailure(
      { PROVIDERS_MODULE: 'throwing.mjs' },
      'cannot import PROVIDERS_MODULE \\(Error\\); run "node throwing.mjs" for details',
    ),
    expectFailure({}, 'pending migrations: 0001_accounts, .* migrate"'),
  ]);
  proxy.setAvailability(false);
  await expectFailure(
    {},
    'cannot connect to the database at DATABASE_URL \\(\\w+\\)',
  );
});
