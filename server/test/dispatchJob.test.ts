import { once } from 'es-toolkit';
import { expect, test } from 'vitest';
import { runTransaction } from '../src/database/transaction';
import { lockDueOrders } from '../src/modules/billing/lockDueOrders';
import { settlePendingPayments } from '../src/modules/billing/settlePendingPayments';
import { listDispatchableDays } from '../src/modules/deliveries/dispatchableDays';
import { dispatchOrders } from '../src/modules/deliveries/dispatchOrders';
import { lockOrders } from '../src/modules/orders/orderRepository';
import { leaseOrderAttempts } from '../src/modules/payments/attemptRepository';
import { updateUser } from '../src/modules/users/userRepository';
import { toLocalTime } from '../src/utils/time';
import {
  addMenuDish,
  createDispatchedOrder,
  createTestCustomer,
  createTestCustomers,
  createTestKitchen,
  createTestMetro,
  createTestStaff,
  creditTestWallet,
  expectError,
  expectSuccess,
  getTodayOrder,
  listDeliveries,
  listNotifiedCourierIds,
  listRunStops,
  NEW_YORK,
  runJobs,
  runJobsAt,
  setLocalTime,
  setUpTestServer,
} from './support';

const server = setUpTestServer();

test('a paid order stays unassigned until a courier is on duty', async () => {
  const metro = await createTestMetro(server);
  await addMenuDish(server, metro);
  const customer = await createTestCustomer(server);
  await runJobsAt(server, '09:30');
  expect(await getTodayOrder(customer)).toMatchObject({
    paymentStatus: 'paid',
    courierId: null,
  });
  const courier = await createTestStaff(server, 'courier', metro);
  await runJobs(server);
  expect(await listRunStops(courier)).toEqual([[1, customer.id]]);
});

test('an admin can put a courier on duty only after the courier has set a password', async () => {
  const metro = await createTestMetro(server);
  await addMenuDish(server, metro);
  const customer = await createTestCustomer(server);
  const admin = await createTestStaff(server, 'admin');
  const { id } = await expectSuccess(
    admin.post('/admin/staff', {
      role: 'courier',
      name: 'Sam Reyes',
      email: 'sam@example.com',
      metroId: metro.id,
    }),
  );
  const startDuty = () =>
    admin.put(`/admin/couriers/${id}/duty`, { isOnDuty: true });
  await expectError(startDuty(), 'invitation_not_accepted');
  await runJobsAt(server, '09:30');
  expect(await listDeliveries(server)).toEqual([]);

  await updateUser(server.database, id, { passwordHash: 'hash' });
  await expectSuccess(startDuty());
  await runJobs(server);
  expect((await getTodayOrder(customer)).courierId).toBe(id);
});

test.each([
  ['unsent', () => Promise.resolve()],
  [
    'in flight',
    () => leaseOrderAttempts(server.database, server.clock.now(), 10),
  ],
])(
  'dispatchOrders waits while a first charge is %s',
  async (_, prepareAttempt) => {
    await createTestKitchen(server);
    const [walletCustomer] = await createTestCustomers(server, 2);
    await creditTestWallet(server, walletCustomer, { cashCents: 1200 });
    setLocalTime(server, '09:30');
    await lockDueOrders(server.context);
    await prepareAttempt();
    expect(await dispatchOrders(server.context)).toBe(0);
    await runJobsAt(server, '09:33');
    expect(await listDeliveries(server)).toHaveLength(2);
  },
);

test('dispatchOrders waits while an order past its cutoff is not locked yet', async () => {
  await createTestKitchen(server);
  const [customer] = await createTestCustomers(server, 2);
  const order = await getTodayOrder(customer);
  setLocalTime(server, '09:30');
  // lockDueOrders skips the row that this transaction holds.
  await runTransaction(server.database, async transaction => {
    await lockOrders(transaction, [order.id]);
    await lockDueOrders(server.context);
  });
  await settlePendingPayments(server.context);
  expect(await listDispatchableDays(server.context)).toHaveLength(1);
  expect(await dispatchOrders(server.context)).toBe(0);
  await lockDueOrders(server.context);
  await settlePendingPayments(server.context);
  expect(await dispatchOrders(server.context)).toBe(2);
});

test('dispatchOrders discards a plan whose courier went off duty after the input was read', async () => {
  const { metro, courier } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  setLocalTime(server, '09:30');
  await lockDueOrders(server.context);
  await settlePendingPayments(server.context);
  const endDuty = once(() =>
    expectSuccess(courier.put('/courier/duty', { isOnDuty: false })),
  );
  const database = server.database.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => {
      // listPaidOrders, the last read before the search, is the first to select departedAt.
      if (result.rows.some(row => 'departedAt' in row)) await endDuty();
      return result;
    },
  });
  expect(await dispatchOrders({ ...server.context, database })).toBe(0);
  expect(await listDeliveries(server)).toEqual([]);
  const otherCourier = await createTestStaff(server, 'courier', metro);
  await runJobs(server);
  expect(await listRunStops(otherCourier)).toEqual([[1, customer.id]]);
  expect(await listNotifiedCourierIds(server)).toEqual([otherCourier.id]);
});

test('concurrent workers assign each order once and notify once', async () => {
  const { courier } = await createTestKitchen(server);
  await createTestCustomers(server, 5);
  setLocalTime(server, '09:30');
  await lockDueOrders(server.context);
  await settlePendingPayments(server.context);
  const counts = await Promise.all(
    [1, 2, 3].map(() => dispatchOrders(server.context)),
  );
  expect(counts.sort()).toEqual([0, 0, 5]);
  expect(await listNotifiedCourierIds(server)).toEqual([courier.id]);
});

test('the orders of a courier who goes off duty are reassigned', async () => {
  const { metro, courier, customer } = await createDispatchedOrder(server);
  const otherCourier = await createTestStaff(server, 'courier', metro);
  await expectSuccess(courier.put('/courier/duty', { isOnDuty: false }));
  await runJobs(server);
  expect(await listRunStops(otherCourier)).toEqual([[1, customer.id]]);
});

test('a courier who goes off duty resets a postponed dispatch check', async () => {
  const { metro, courier } = await createDispatchedOrder(server);
  await createTestStaff(server, 'courier', metro);
  await runJobsAt(server, '10:00');
  const { dueAt } = await server.database
    .selectFrom('dispatchChecks')
    .select('dueAt')
    .executeTakeFirstOrThrow();
  expect(toLocalTime(dueAt, NEW_YORK.timezone)).toBe('10:05');
  await expectSuccess(courier.put('/courier/duty', { isOnDuty: false }));
  expect(await dispatchOrders(server.context)).toBe(1);
});

test('a dispatch check is not postponed if an order lost its courier during the check', async () => {
  const { metro, courier } = await createDispatchedOrder(server);
  await createTestStaff(server, 'courier', metro);
  setLocalTime(server, '10:00');
  const checkQueryIds = new Set();
  const database = server.database.withPlugin({
    transformQuery: ({ node, queryId }) => {
      // Only listUnassignedDays has this table alias.
      if (JSON.stringify(node).includes('candidates'))
        checkQueryIds.add(queryId);
      return node;
    },
    transformResult: async ({ result, queryId }) => {
      if (checkQueryIds.has(queryId))
        await expectSuccess(courier.put('/courier/duty', { isOnDuty: false }));
      return result;
    },
  });
  expect(await dispatchOrders({ ...server.context, database })).toBe(0);
  expect(await dispatchOrders(server.context)).toBe(1);
});
