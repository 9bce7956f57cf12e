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
  LOS_ANGELES,
  NEW_YORK,
  runJobs,
  runJobsAt,
  setGatewayFailureMode,
  setLocalTime,
  setUpTestServer,
  startTestDelivery,
} from './support';

const server = setUpTestServer();

async function listStops(courier) {
  const { items } = await expectSuccess(courier.get('/courier/run'));
  return items.map(order => [order.stopNumber, order.userId]);
}

function listDeliveries() {
  return server.database
    .selectFrom('deliveries')
    .selectAll()
    .orderBy('plannedAt')
    .orderBy('orderId')
    .execute();
}

/** Returns `[tripNumber, stopNumber, plannedAt]` for each order. */
async function listPlannedVisits() {
  return (await listDeliveries()).map(
    ({ tripNumber, stopNumber, plannedAt }) => [
      tripNumber,
      stopNumber,
      toLocalTime(plannedAt, NEW_YORK.timezone),
    ],
  );
}

async function listNotifiedCourierIds() {
  const rows = await server.database
    .selectFrom('notifications')
    .select('userId')
    .where('kind', '=', 'run_updated')
    .execute();
  return rows.map(row => row.userId);
}

function setBagCapacity(bagCapacity) {
  return server.database.updateTable('couriers').set({ bagCapacity }).execute();
}

/** Dispatches one of two orders at one address. The other is paid at the next retry. */
async function dispatchWithUnknownPayment() {
  const kitchen = await createTestKitchen(server);
  const [walletCustomer] = await createTestCustomers(server, 2, {
    address: { street: '1 Main St' },
  });
  await creditTestWallet(server, walletCustomer, { cashCents: 1200 });
  await setGatewayFailureMode(server, 'timeout_before_charge');
  await runJobsAt(server, '09:30');
  await setGatewayFailureMode(server, 'none');
  return kitchen;
}

test('a run is in window order, and orders at one street address share a stop', async () => {
  const { courier } = await createTestKitchen(server);
  const evening = await createTestCustomer(server, {
    address: { windowStart: '18:00', windowEnd: '19:00' },
  });
  const noon = await createTestCustomer(server, {
    address: { street: '350 Fifth Avenue' },
  });
  const morning = await createTestCustomer(server, {
    address: { windowStart: '11:00', windowEnd: '12:00' },
  });
  const noonNeighbor = await createTestCustomer(server, {
    address: { street: '350 5th Ave.', unit: '2B' },
  });
  await runJobsAt(server, '09:30');
  expect(await listStops(courier)).toEqual([
    [1, morning.id],
    [2, noon.id],
    [2, noonNeighbor.id],
    [3, evening.id],
  ]);
});

test('an order that is paid later is inserted by its window', async () => {
  const { courier } = await createTestKitchen(server);
  const walletCustomer = await createTestCustomer(server);
  const cardCustomer = await createTestCustomer(server, {
    address: { windowStart: '11:00', windowEnd: '12:00' },
  });
  await creditTestWallet(server, walletCustomer, { cashCents: 1200 });
  await setGatewayFailureMode(server, 'timeout_before_charge');
  await runJobsAt(server, '09:30');
  expect(await listStops(courier)).toEqual([[1, walletCustomer.id]]);
  await setGatewayFailureMode(server, 'none');
  await runJobsAt(server, '09:35');
  expect(await listStops(courier)).toEqual([
    [1, cardCustomer.id],
    [2, walletCustomer.id],
  ]);
});

test('stops that one courier cannot reach in time are shared with the on-duty couriers of the metro', async () => {
  const { metro, courier } = await createTestKitchen(server);
  const couriers = [
    courier,
    await createTestStaff(server, 'courier', metro),
    await createTestStaff(server, 'courier', metro, { isOnDuty: false }),
    (await createTestKitchen(server, { location: LOS_ANGELES })).courier,
  ];
  await createTestCustomers(server, 30);
  await runJobsAt(server, '09:30');
  expect(
    (await Promise.all(couriers.map(listStops))).map(stops => stops.length),
  ).toEqual([15, 15, 0, 0]);
  expect((await listPlannedVisits()).at(-1)).toEqual([1, 15, '12:56']);
  expect((await listNotifiedCourierIds()).sort()).toEqual(
    [couriers[0].id, couriers[1].id].sort(),
  );
});

test('whole trips move to idle couriers and keep their planned times', async () => {
  const { metro } = await createTestKitchen(server);
  await createTestStaff(server, 'courier', metro);
  await createTestStaff(server, 'courier', metro);
  await createTestCustomers(server, 2);
  await createTestCustomer(server, {
    address: { windowStart: '18:00', windowEnd: '19:00' },
  });
  await runJobsAt(server, '09:30');
  expect(await listPlannedVisits()).toEqual([
    [1, 1, '12:00'],
    [1, 2, '12:04'],
    [1, 1, '18:00'],
  ]);
  expect(new Set(await listNotifiedCourierIds()).size).toBe(2);
});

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
  expect(await listStops(courier)).toEqual([[1, customer.id]]);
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
  expect(await listDeliveries()).toEqual([]);

  await updateUser(server.database, id, { passwordHash: 'hash' });
  await expectSuccess(startDuty());
  await runJobs(server);
  expect((await getTodayOrder(customer)).courierId).toBe(id);
});

test("a run omits the customer's payment split and rating", async () => {
  const { courier } = await createDispatchedOrder(server);
  const { items } = await expectSuccess(courier.get('/courier/run'));
  for (const field of [
    'coinsUsed',
    'walletCents',
    'cardCents',
    'paymentIntentId',
    'rating',
  ])
    expect(items[0]).not.toHaveProperty(field);
});

test('orders above the bag capacity go on a second trip, also at one address', async () => {
  await createTestKitchen(server);
  await setBagCapacity(2);
  await createTestCustomers(server, 4, { address: { street: '1 Main St' } });
  await runJobsAt(server, '09:30');
  expect(await listPlannedVisits()).toEqual([
    [1, 1, '12:00'],
    [1, 1, '12:00'],
    [2, 2, '12:10'],
    [2, 2, '12:10'],
  ]);
});

test('orders at one address share a stop in the overlap of their windows', async () => {
  await createTestKitchen(server);
  await createTestCustomers(server, 1);
  await createTestCustomers(server, 1, {
    address: { windowStart: '12:30', windowEnd: '14:00' },
  });
  await runJobsAt(server, '09:30');
  expect(await listPlannedVisits()).toEqual([
    [1, 1, '12:30'],
    [1, 1, '12:30'],
  ]);
});

test.each([
  ['13:00', 1],
  ['13:30', 2],
  ['18:00', 2],
])(
  'after a window that opens at 12:00, one that opens at %s is on trip %i',
  async (windowStart, expectedTripNumber) => {
    await createTestKitchen(server);
    await createTestCustomer(server);
    await createTestCustomer(server, {
      address: { windowStart, windowEnd: '19:00' },
    });
    await runJobsAt(server, '09:30');
    expect(await listPlannedVisits()).toEqual([
      [1, 1, '12:00'],
      [expectedTripNumber, 2, windowStart],
    ]);
  },
);

test('a noon order that is paid later gets a trip before the evening trip', async () => {
  await createTestKitchen(server);
  const walletCustomer = await createTestCustomer(server, {
    address: { windowStart: '18:00', windowEnd: '19:00' },
  });
  await createTestCustomer(server);
  await creditTestWallet(server, walletCustomer, { cashCents: 1200 });
  await setGatewayFailureMode(server, 'timeout_before_charge');
  await runJobsAt(server, '09:30');
  expect(await listPlannedVisits()).toEqual([[1, 1, '18:00']]);
  await setGatewayFailureMode(server, 'none');
  await runJobsAt(server, '09:35');
  expect(await listPlannedVisits()).toEqual([
    [1, 1, '12:00'],
    [2, 2, '18:00'],
  ]);
});

test('an order whose window has ended is still assigned', async () => {
  const metro = await createTestMetro(server);
  await addMenuDish(server, metro);
  await createTestCustomers(server, 1);
  await runJobsAt(server, '09:30');
  await createTestStaff(server, 'courier', metro);
  await runJobsAt(server, '14:00');
  expect(await listPlannedVisits()).toEqual([[1, 1, '14:01']]);
});

test('an order that is paid later joins the unstarted stop at its address', async () => {
  const { metro, courier } = await dispatchWithUnknownPayment();
  await createTestStaff(server, 'courier', metro);
  await runJobsAt(server, '09:35');
  expect(await listPlannedVisits()).toEqual([
    [1, 1, '12:00'],
    [1, 1, '12:00'],
  ]);
  expect(await listNotifiedCourierIds()).toEqual([courier.id, courier.id]);
});

test('an order that is paid later never joins a trip that has left the kitchen', async () => {
  const { courier } = await dispatchWithUnknownPayment();
  const [startedDelivery] = await listDeliveries();
  await startTestDelivery(courier, startedDelivery.orderId);
  await runJobsAt(server, '09:35');
  expect((await listDeliveries())[0]).toEqual(startedDelivery);
  expect((await listPlannedVisits())[1]).toEqual([2, 2, '12:10']);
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
    expect(await listDeliveries()).toHaveLength(2);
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
  expect(await listDeliveries()).toEqual([]);
  const otherCourier = await createTestStaff(server, 'courier', metro);
  await runJobs(server);
  expect(await listStops(otherCourier)).toEqual([[1, customer.id]]);
  expect(await listNotifiedCourierIds()).toEqual([otherCourier.id]);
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
  expect(await listNotifiedCourierIds()).toEqual([courier.id]);
});

test('the orders of a courier who goes off duty are reassigned', async () => {
  const { metro, courier, customer } = await createDispatchedOrder(server);
  const otherCourier = await createTestStaff(server, 'courier', metro);
  await expectSuccess(courier.put('/courier/duty', { isOnDuty: false }));
  await runJobs(server);
  expect(await listStops(otherCourier)).toEqual([[1, customer.id]]);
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
