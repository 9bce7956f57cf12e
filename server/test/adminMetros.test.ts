import { beforeEach, expect, test } from 'vitest';
import {
  collectStatuses,
  createTestCustomer,
  createTestKitchen,
  createTestStaff,
  expectError,
  expectSuccess,
  listMessages,
  runJobs,
  setUpTestServer,
  type TestUser,
} from './support';

const server = setUpTestServer();
const BOSTON = { name: 'Boston', kitchenZip: '02108', radiusMiles: 1 };
let admin: TestUser;

beforeEach(async () => {
  admin = await createTestStaff(server, 'admin');
});

const postMetro = (overrides = {}) =>
  admin.post('/admin/metros', { ...BOSTON, ...overrides });
const createMetroPath = async (overrides = {}) =>
  `/admin/metros/${(await expectSuccess(postMetro(overrides))).id}`;
const joinWaitlist = (name: string, zip: string) =>
  expectSuccess(
    server.anonymous.post('/waitlist', { email: `${name}@example.com`, zip }),
  );
const isServed = async (zip: string) =>
  (await expectSuccess(server.anonymous.get(`/zips/${zip}`))).isServed;

test('POST /admin/metros serves the previewed ZIPs and schedules planning', async () => {
  const { zipCount } = await expectSuccess(
    admin.post('/admin/metros/preview', {
      kitchenZip: '02108',
      radiusMiles: 1,
    }),
  );
  const metro = await expectSuccess(postMetro({ kitchenZip: ' 02108-1234' }));
  expect(metro).toMatchObject({
    zipCount,
    kitchenZip: '02108',
    timezone: 'America/New_York',
  });
  expect([await isServed('02109'), await isServed('02134')]).toEqual([
    true,
    false,
  ]);
  expect(
    await server.database
      .selectFrom('planningRuns')
      .select('metroId')
      .execute(),
  ).toEqual([{ metroId: metro.id }]);

  await expectError(
    postMetro({ name: 'boston', kitchenZip: '02134' }),
    'invalid_input',
    { name: 'taken' },
  );
  await expectError(postMetro({ name: 'Second' }), 'invalid_input', {
    kitchenZip: 'taken',
  });
  await expectError(
    postMetro({ name: 'Second', kitchenZip: '00000' }),
    'invalid_input',
    { kitchenZip: 'unknown' },
  );
  expect((await expectSuccess(admin.get('/admin/metros'))).items).toMatchObject(
    [{ name: 'Boston', zipCount }],
  );
  await expectError(admin.post('/admin/metros/999999/deactivate'), 'not_found');
});

test('the ZIP preview classifies every value, and adding enforces the same rules', async () => {
  const path = await createMetroPath();
  const salemPath = await createMetroPath({
    name: 'Salem',
    kitchenZip: '01970',
  });
  expect(
    await expectSuccess(
      admin.post(`${path}/zips/preview`, {
        text: '2134, 2108, 1970, 90012, 00000, 12',
      }),
    ),
  ).toMatchObject({
    items: [
      { zip: '02134', status: 'available' },
      { zip: '02108', status: 'served' },
      { zip: '01970', status: 'other_metro', metroName: 'Salem' },
      { zip: '90012', status: 'too_far' },
      { zip: '00000', status: 'unknown' },
    ],
    unreadableValues: ['12'],
  });
  await expectError(
    admin.post(`${path}/zips/add`, { zips: ['02134', '01970'] }),
    'zip_taken',
  );
  await expectError(
    admin.post(`${path}/zips/add`, { zips: ['02134', '90012'] }),
    'invalid_input',
  );
  await expectSuccess(admin.post(`${path}/zips/remove`, { zips: ['01970'] }));
  expect([await isServed('02134'), await isServed('01970')]).toEqual([
    false,
    true,
  ]);

  await expectSuccess(
    admin.post(`${salemPath}/zips/remove`, { zips: ['01970'] }),
  );
  expect(await isServed('01970')).toBe(false);
  expect(
    await collectStatuses(
      [path, salemPath].map(metroPath =>
        admin.post(`${metroPath}/zips/add`, { zips: ['01970'] }),
      ),
    ),
  ).toEqual([200, 409]);
});

test('creation, added ZIPs and reactivation each mail a waiting person once', async () => {
  async function listRecipients() {
    await runJobs(server);
    return (await listMessages(server))
      .filter(({ text }) => text.includes('we now deliver'))
      .map(({ recipient }) => recipient.split('@')[0])
      .sort();
  }
  await joinWaitlist('ana', '02108');
  await joinWaitlist('ana', '02109');
  await joinWaitlist('ben', '02134');
  await joinWaitlist('cho', '02135');
  await joinWaitlist('dee', '02135');
  expect(
    await expectSuccess(admin.get('/admin/waitlist?limit=1')),
  ).toMatchObject({
    items: [{ zip: '02135', waitingCount: 2 }],
    nextCursor: '1',
  });

  const path = await createMetroPath();
  expect(await listRecipients()).toEqual(['ana']);
  await expectSuccess(admin.post(`${path}/zips/add`, { zips: ['02134'] }));
  await expectSuccess(admin.post(`${path}/deactivate`));
  await expectSuccess(admin.post(`${path}/zips/add`, { zips: ['02135'] }));
  expect(await listRecipients()).toEqual(['ana', 'ben']);
  await expectSuccess(admin.post(`${path}/reactivate`));
  expect(await listRecipients()).toEqual(['ana', 'ben', 'cho', 'dee']);
  expect((await expectSuccess(admin.get('/admin/waitlist'))).items).toEqual([]);
});

test('a waitlisted ZIP names the nearest active metro that could serve it', async () => {
  for (const zip of ['02860', '59718']) await joinWaitlist('ana', zip);
  const listNearestMetros = async () =>
    (await expectSuccess(admin.get('/admin/waitlist'))).items.map(
      item => item.nearestMetro,
    );
  await createMetroPath();
  const path = await createMetroPath({
    name: 'Providence',
    kitchenZip: '02903',
  });
  expect(await listNearestMetros()).toMatchObject([
    { name: 'Providence', distanceMiles: 4 },
    null,
  ]);
  await expectSuccess(admin.post(`${path}/deactivate`));
  expect(await listNearestMetros()).toMatchObject([{ name: 'Boston' }, null]);
});

test('hours must follow the cutoff and contain every saved window', async () => {
  const { metro } = await createTestKitchen(server);
  await createTestCustomer(server);
  const putHours = (deliveryStart: string, deliveryEnd: string) =>
    admin.put(`/admin/metros/${metro.id}`, {
      name: 'Manhattan',
      deliveryStart,
      deliveryEnd,
    });
  await expectError(putHours('09:30', '20:00'), 'invalid_input', {
    deliveryStart: 'out_of_range',
  });
  await expectError(putHours('12:00', '11:00'), 'invalid_input', {
    deliveryEnd: 'window_too_short',
  });
  await expectError(putHours('12:01', '20:00'), 'invalid_input', {
    deliveryStart: 'taken',
  });
  await expectError(putHours('11:00', '12:59'), 'invalid_input', {
    deliveryEnd: 'taken',
  });
  expect(await expectSuccess(putHours('12:00', '13:00'))).toMatchObject({
    name: 'Manhattan',
    deliveryEnd: '13:00',
    customerCount: 1,
  });
});

test('removing a ZIP skips the open orders there and no others', async () => {
  const { metro } = await createTestKitchen(server);
  const customers = [
    await createTestCustomer(server),
    await createTestCustomer(server, { zip: '10011' }),
  ];
  const path = `/admin/metros/${metro.id}/zips`;
  expect(
    await expectSuccess(admin.post(`${path}/preview`, { text: '10011' })),
  ).toMatchObject({ customerCount: 1 });
  await expectSuccess(admin.post(`${path}/remove`, { zips: ['10011'] }));
  await runJobs(server);
  expect(
    await Promise.all(
      customers.map(customer => expectSuccess(customer.get('/today'))),
    ),
  ).toMatchObject([
    { order: { state: 'recommended' } },
    { order: { state: 'skipped', skipReason: 'metro_inactive' } },
  ]);
});

test('GET /admin/log pages newest first and omits requests that changed nothing', async () => {
  const path = await createMetroPath();
  for (const action of ['deactivate', 'deactivate', 'reactivate'])
    await expectSuccess(admin.post(`${path}/${action}`));
  const { items, nextCursor } = await expectSuccess(
    admin.get('/admin/log?limit=2'),
  );
  expect(items).toMatchObject([
    { summary: 'Reactivated Boston', adminName: 'Test admin' },
    { summary: 'Deactivated Boston' },
  ]);
  expect(
    await expectSuccess(admin.get(`/admin/log?cursor=${nextCursor}`)),
  ).toMatchObject({ items: [{ action: 'metro_created' }], nextCursor: null });
});
