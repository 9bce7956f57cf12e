import { expect, test } from 'vitest';
import { adminTimezonesMigration } from '../src/database/migrations/0011_admin_timezones';
import { createAdmin } from '../src/modules/admin/staff/createAdmin';
import { issueToken } from '../src/modules/auth/tokens';
import { findUserBy, getUser } from '../src/modules/users/userRepository';
import {
  createApiClient,
  createDispatchedOrder,
  createTestCustomer,
  createTestKitchen,
  createTestStaff,
  deliverTestOrder,
  expectError,
  expectSuccess,
  getTodayOrder,
  LOS_ANGELES,
  NEW_YORK,
  runJobsAt,
  setUpTestServer,
} from './support';

const server = setUpTestServer();

const changeRole = (admin, member, role, metro?) =>
  admin.put(`/admin/staff/${member.id}/role`, { role, metroId: metro?.id });
const listCouriers = async (admin, metro) =>
  (await expectSuccess(admin.get(`/admin/metros/${metro.id}/dispatch`)))
    .couriers;
const getTimezone = async user =>
  (await getUser(server.database, user.id)).timezone;

test('a transferred courier is signed out, loses their orders and is off duty in the new metro', async () => {
  const { metro, courier, customer } = await createDispatchedOrder(server);
  const { metro: newMetro } = await createTestKitchen(server, {
    location: LOS_ANGELES,
  });
  const admin = await createTestStaff(server, 'admin');
  await expectSuccess(changeRole(admin, courier, 'courier', metro));
  await expectSuccess(courier.get('/me'));

  await expectSuccess(changeRole(admin, courier, 'courier', newMetro));

  await expectError(courier.get('/me'), 'unauthenticated');
  expect((await getTodayOrder(customer)).courierId).toBeNull();
  expect(await listCouriers(admin, metro)).toEqual([]);
  expect(await listCouriers(admin, newMetro)).toContainEqual(
    expect.objectContaining({ id: courier.id, isOnDuty: false }),
  );
  expect(await getTimezone(courier)).toBe(LOS_ANGELES.timezone);
  expect((await expectSuccess(admin.get('/admin/log'))).items).toMatchObject([
    {
      summary:
        'Changed Test courier from courier in New York to courier in Los Angeles',
    },
  ]);
});

test("a transferred courier cannot reach the previous metro's orders, and is dispatched in the new one that day", async () => {
  const newKitchen = await createTestKitchen(server, { location: LOS_ANGELES });
  await expectSuccess(
    newKitchen.courier.put('/courier/duty', { isOnDuty: false }),
  );
  const customer = await createTestCustomer(server, { zip: LOS_ANGELES.zip });
  const { courier, order } = await createDispatchedOrder(server);
  await deliverTestOrder(courier, order.id);
  const admin = await createTestStaff(server, 'admin');

  await expectSuccess(changeRole(admin, courier, 'courier', newKitchen.metro));

  const client = createApiClient(
    server.app,
    await issueToken(server.database, courier.id, server.clock.now()),
  );
  for (const action of ['report', 'deliver'])
    await expectError(
      client.post(`/courier/orders/${order.id}/${action}`, {
        problem: 'damaged',
      }),
      'not_found',
    );
  await expectSuccess(client.put('/courier/duty', { isOnDuty: true }));
  await runJobsAt(server, '12:30');
  expect((await expectSuccess(client.get('/courier/run'))).items).toMatchObject(
    [{ id: (await getTodayOrder(customer)).id }],
  );
});

test('a member is in Dispatch only while their role is courier, and keeps their bagCapacity', async () => {
  const { metro, courier } = await createTestKitchen(server);
  const member = metro.chef;
  const admin = await createTestStaff(server, 'admin');
  await expectSuccess(changeRole(admin, member, 'courier', metro));
  await expectSuccess(
    admin.put(`/admin/staff/${member.id}/bag-capacity`, { bagCapacity: 12 }),
  );

  expect(await expectSuccess(changeRole(admin, member, 'admin'))).toMatchObject(
    { metroId: null, bagCapacity: null },
  );
  expect(await listCouriers(admin, metro)).toMatchObject([{ id: courier.id }]);
  await expectError(
    admin.put(`/admin/couriers/${member.id}/duty`, { isOnDuty: true }),
    'not_found',
  );

  expect(
    await expectSuccess(changeRole(admin, member, 'courier', metro)),
  ).toMatchObject({ bagCapacity: 12 });
  expect(await listCouriers(admin, metro)).toHaveLength(2);
});

test('a role change requires a metro for a chef, and keeps the last admin', async () => {
  const { metro, courier } = await createTestKitchen(server);
  const admin = await createTestStaff(server, 'admin');
  await expectError(changeRole(admin, courier, 'chef'), 'invalid_input', {
    metroId: 'required',
  });
  await expectError(changeRole(admin, admin, 'chef', metro), 'last_admin');
});

test("admins use the first metro's time zone, whether created before or after it", async () => {
  const admin = await createTestStaff(server, 'admin');
  for (const { zip } of [LOS_ANGELES, NEW_YORK])
    await expectSuccess(
      admin.post('/admin/metros', {
        name: zip,
        kitchenZip: zip,
        radiusMiles: 2,
      }),
    );
  const email = 'sam@example.com';
  await createAdmin(
    server.database,
    { email, name: 'Sam Reyes' },
    server.clock.now(),
  );

  for (const user of [admin, await findUserBy(server.database, 'email', email)])
    expect(await getTimezone(user)).toBe(LOS_ANGELES.timezone);
});

test("adminTimezonesMigration gives only admins the first metro's time zone", async () => {
  const admin = await createTestStaff(server, 'admin');
  await adminTimezonesMigration.up(server.database);
  expect(await getTimezone(admin)).toBe(NEW_YORK.timezone);

  await createTestKitchen(server, { location: LOS_ANGELES });
  const { courier } = await createTestKitchen(server);
  await adminTimezonesMigration.up(server.database);
  expect(await getTimezone(admin)).toBe(LOS_ANGELES.timezone);
  expect(await getTimezone(courier)).toBe(NEW_YORK.timezone);
});
