import { expect, test } from 'vitest';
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
  expectSuccess,
  listDeliveries,
  listNotifiedCourierIds,
  listRunStops,
  LOS_ANGELES,
  NEW_YORK,
  runJobsAt,
  setGatewayFailureMode,
  setLocalTime,
  setUpTestServer,
  startTestDelivery,
  TOMORROW,
} from './support';

const server = setUpTestServer();

/** Returns `[tripNumber, stopNumber, plannedAt]` for each order. */
async function listPlannedVisits() {
  return (await listDeliveries(server)).map(
    ({ tripNumber, stopNumber, plannedAt }) => [
      tripNumber,
      stopNumber,
      toLocalTime(plannedAt, NEW_YORK.timezone),
    ],
  );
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
  expect(await listRunStops(courier)).toEqual([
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
  expect(await listRunStops(courier)).toEqual([[1, walletCustomer.id]]);
  await setGatewayFailureMode(server, 'none');
  await runJobsAt(server, '09:35');
  expect(await listRunStops(courier)).toEqual([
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
    (await Promise.all(couriers.map(listRunStops))).map(stops => stops.length),
  ).toEqual([15, 15, 0, 0]);
  expect((await listPlannedVisits()).at(-1)).toEqual([1, 15, '12:56']);
  expect((await listNotifiedCourierIds(server)).sort()).toEqual(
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
  expect(new Set(await listNotifiedCourierIds(server)).size).toBe(2);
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
  expect(await listNotifiedCourierIds(server)).toEqual([
    courier.id,
    courier.id,
  ]);
});

test('an order that is paid later never joins a trip that has left the kitchen', async () => {
  const { courier } = await dispatchWithUnknownPayment();
  const [startedDelivery] = await listDeliveries(server);
  await startTestDelivery(courier, startedDelivery.orderId);
  await runJobsAt(server, '09:35');
  expect((await listDeliveries(server))[0]).toEqual(startedDelivery);
  expect((await listPlannedVisits())[1]).toEqual([2, 2, '12:10']);
});

test('a trip that is skipped stays at the kitchen, and keeps its numbers when an order is added', async () => {
  const { metro, courier } = await createTestKitchen(server);
  const customers = [
    ...(await createTestCustomers(server, 2)),
    await createTestCustomer(server, {
      address: { windowStart: '18:00', windowEnd: '19:00' },
    }),
  ];
  await runJobsAt(server, '09:30');
  const [, movedDelivery, eveningDelivery] = await listDeliveries(server);
  await startTestDelivery(courier, eveningDelivery.orderId);
  const admin = await createTestStaff(server, 'admin');
  for (const { id } of [
    await createTestStaff(server, 'courier', metro),
    courier,
  ])
    await expectSuccess(
      admin.post(`/admin/orders/${movedDelivery.orderId}/reassign`, {
        courierId: id,
      }),
    );

  expect(
    await expectSuccess(admin.get(`/admin/couriers/${courier.id}/run`)),
  ).toMatchObject({
    carriedOrderCount: 1,
    items: [
      { tripNumber: 1, stopNumber: 1, state: 'locked' },
      {
        tripNumber: 2,
        stopNumber: 3,
        userId: customers[2].id,
        state: 'out_for_delivery',
      },
      {
        tripNumber: 3,
        stopNumber: 4,
        id: movedDelivery.orderId,
        state: 'locked',
      },
    ],
  });
});

test("only a run's first notification tells the courier how to return it", async () => {
  const { courier } = await dispatchWithUnknownPayment();
  await runJobsAt(server, '09:35');
  const text = 'You have 1 new order to pick up at the kitchen.';
  expect(
    (await expectSuccess(courier.get('/notifications'))).items,
  ).toMatchObject([
    { title: 'Your run was updated', text },
    {
      title: 'Your run is ready',
      text: `${text} Not working today? Go off duty.`,
    },
  ]);
});

test("a run's date changes at dayEndsAt, which is midnight in its metro", async () => {
  const { courier, order } = await createDispatchedOrder(server);
  setLocalTime(server, '23:59:59');
  expect(await expectSuccess(courier.get('/courier/run'))).toMatchObject({
    dayEndsAt: '2027-03-09T05:00:00.000Z',
    items: [{ id: order.id }],
  });
  setLocalTime(server, '00:00', TOMORROW);
  expect(await expectSuccess(courier.get('/courier/run'))).toMatchObject({
    date: TOMORROW,
    dayEndsAt: '2027-03-10T05:00:00.000Z',
    items: [],
  });
});
