import { expect, test } from 'vitest';
import { computeDistanceMeters } from '../src/utils/geo';
import {
  advanceClock,
  createDispatchedOrder,
  createTestCustomer,
  createTestKitchen,
  deliverTestOrder,
  expectSuccess,
  getTodayOrder,
  runJobsAt,
  setLocalTime,
  setUpTestServer,
  startTestDelivery,
} from './support';

const server = setUpTestServer();

const POSITION = { lat: 40.741234, lng: -73.989876 };

const sendPing = (courier, overrides = {}) =>
  expectSuccess(
    courier.post('/courier/pings', {
      ...POSITION,
      at: server.clock.now().toISOString(),
      ...overrides,
    }),
  );
const getTracking = (customer, order) =>
  expectSuccess(customer.get(`/tracking/${order.id}`));

test('the location is live at 119 s and delayed at 120 s, and an older ping changes nothing', async () => {
  const { customer, courier, order } = await createDispatchedOrder(server);
  await startTestDelivery(courier, order.id);
  setLocalTime(server, '12:00');
  await sendPing(courier);
  advanceClock(server, { seconds: 119 });
  expect(await getTracking(customer, order)).toMatchObject({
    isLocationDelayed: false,
    courierPosition: POSITION,
  });
  advanceClock(server, { seconds: 1 });
  const tracking = await getTracking(customer, order);
  expect(tracking).toMatchObject({
    isLocationDelayed: true,
    courierPosition: POSITION,
  });
  await sendPing(courier, { lat: 40.7, at: '2027-03-08T16:59:00Z' });
  expect(await getTracking(customer, order)).toEqual(tracking);
});

test('a ping from the future is stored with the server time', async () => {
  const { customer, courier, order } = await createDispatchedOrder(server);
  await startTestDelivery(courier, order.id);
  await sendPing(courier, { at: '2027-03-09T00:00:00Z' });
  expect((await getTracking(customer, order)).courierPosition.at).toBe(
    server.clock.now().toISOString(),
  );
});

test('a ping is not stored while the courier has no started order', async () => {
  const { courier } = await createDispatchedOrder(server);
  await sendPing(courier);
  expect(
    await server.database.selectFrom('courierPings').selectAll().execute(),
  ).toEqual([]);
});

async function createRunWithTwoStops() {
  const { courier } = await createTestKitchen(server);
  const customers = [
    await createTestCustomer(server),
    await createTestCustomer(server, {
      address: { windowStart: '13:00', windowEnd: '14:00' },
    }),
  ];
  await runJobsAt(server, '09:30');
  return {
    courier,
    customers,
    orders: await Promise.all(customers.map(getTodayOrder)),
  };
}

test('a customer sees no position before Start or after delivery while the courier serves another order', async () => {
  const { courier, customers, orders } = await createRunWithTwoStops();
  await startTestDelivery(courier, orders[0].id);
  await sendPing(courier);
  expect(await getTracking(customers[1], orders[1])).toMatchObject({
    state: 'locked',
    courierPosition: null,
    eta: null,
  });
  await deliverTestOrder(courier, orders[0].id);
  await startTestDelivery(courier, orders[1].id);
  await sendPing(courier);
  expect(await getTracking(customers[0], orders[0])).toMatchObject({
    state: 'delivered',
    courierPosition: null,
    eta: null,
  });
});

test('a customer never sees a ping that was already stale at their Start', async () => {
  const { courier, customers, orders } = await createRunWithTwoStops();
  setLocalTime(server, '12:00');
  await startTestDelivery(courier, orders[0].id);
  await sendPing(courier);
  await deliverTestOrder(courier, orders[0].id);
  setLocalTime(server, '12:55');
  await startTestDelivery(courier, orders[1].id);
  expect(await getTracking(customers[1], orders[1])).toMatchObject({
    courierPosition: null,
    isLocationDelayed: false,
  });
});

test("the position is rounded until the customer's stop is next", async () => {
  const { courier, customers, orders } = await createRunWithTwoStops();
  await startTestDelivery(courier, orders[1].id);
  await sendPing(courier);
  const { courierPosition, stopsAhead } = await getTracking(
    customers[1],
    orders[1],
  );
  expect([stopsAhead, courierPosition.isApproximate]).toEqual([1, true]);
  expect(computeDistanceMeters(POSITION, courierPosition)).toSatisfy(
    meters => meters > 1 && meters < 300,
  );
  await deliverTestOrder(courier, orders[0].id);
  expect(await getTracking(customers[1], orders[1])).toMatchObject({
    stopsAhead: 0,
    courierPosition: { ...POSITION, isApproximate: false },
  });
});

test('the timeline lists the states from the cutoff on in local time', async () => {
  const { customer, courier, order } = await createDispatchedOrder(server);
  setLocalTime(server, '11:40');
  await startTestDelivery(courier, order.id);
  setLocalTime(server, '12:05');
  await deliverTestOrder(courier, order.id);
  expect((await getTracking(customer, order)).timeline).toMatchObject([
    { state: 'locked', localTime: '09:30' },
    { state: 'out_for_delivery', localTime: '11:40' },
    { state: 'delivered', localTime: '12:05' },
  ]);
});
