import { expect, test } from 'vitest';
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
  getTodayOrder,
  LOS_ANGELES,
  runJobs,
  runJobsAt,
  setGatewayFailureMode,
  setUpTestServer,
} from './support';

const server = setUpTestServer();

async function listStops(courier) {
  const { items } = await expectSuccess(courier.get('/courier/run'));
  return items.map(order => [order.stopNumber, order.userId]);
}

test('a run is in window order, and orders at one street address share a stop', async () => {
  const { courier } = await createTestKitchen(server);
  const evening = await createTestCustomer(server, {
    address: { windowStart: '18:00', windowEnd: '19:00' },
  });
  const noon = await createTestCustomer(server, {
    address: { street: '5 Park Ave' },
  });
  const morning = await createTestCustomer(server, {
    address: { windowStart: '11:00', windowEnd: '12:00' },
  });
  const noonNeighbor = await createTestCustomer(server, {
    address: { street: '5 PARK AVE.', unit: '2B' },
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

test('stops are divided evenly among the on-duty couriers of the metro', async () => {
  const { metro, courier } = await createTestKitchen(server);
  const couriers = [
    courier,
    await createTestStaff(server, 'courier', metro),
    await createTestStaff(server, 'courier', metro, { isOnDuty: false }),
    (await createTestKitchen(server, { location: LOS_ANGELES })).courier,
  ];
  await createTestCustomers(server, 6);
  await runJobsAt(server, '09:30');
  expect(
    (await Promise.all(couriers.map(listStops))).map(stops => stops.length),
  ).toEqual([3, 3, 0, 0]);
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
