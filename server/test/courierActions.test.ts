import { expect, test } from 'vitest';
import { toInstant } from '../src/utils/time';
import {
  advanceClock,
  buildAddressRequest,
  createDispatchedOrder,
  createTestStaff,
  expectError,
  expectSuccess,
  getOrder,
  getTodayOrder,
  getWallet,
  listMessages,
  NEW_YORK,
  runJobs,
  runJobsAt,
  setLocalTime,
  setUpTestServer,
  startTestDelivery,
  TEST_PASSWORD,
  TODAY,
  TOMORROW,
  uploadProofPhoto,
} from './support';

const server = setUpTestServer();

const DROP_OFF = { lat: 40.775, lng: -73.98 };

const formatInstant = localTime =>
  toInstant(TODAY, localTime, NEW_YORK.timezone).toISOString();
const postAction = (courier, orderId, action, key, payload = {}) =>
  courier.send({
    method: 'POST',
    url: `/courier/orders/${orderId}/${action}`,
    headers: { 'idempotency-key': key },
    payload,
  });
const sendPing = (courier, position = DROP_OFF) =>
  expectSuccess(
    courier.post('/courier/pings', {
      ...position,
      at: server.clock.now().toISOString(),
    }),
  );
const getDropOff = async () =>
  (
    await server.database
      .selectFrom('addresses')
      .select('dropOff')
      .executeTakeFirstOrThrow()
  ).dropOff;

async function deliverOrderAt(courier, orderId, position) {
  await startTestDelivery(courier, orderId);
  await expectSuccess(uploadProofPhoto(courier, orderId));
  await expectSuccess(
    courier.post(`/courier/orders/${orderId}/deliver`, { position }),
  );
}

test('actions replayed at 12:20 keep their capture times and take effect once', async () => {
  const { courier, customer, order } = await createDispatchedOrder(server);
  setLocalTime(server, '12:20');
  const replayStart = () =>
    expectSuccess(
      postAction(courier, order.id, 'start', 'a', {
        at: formatInstant('11:50'),
      }),
    );
  const replayDeliver = () =>
    expectSuccess(
      postAction(courier, order.id, 'deliver', 'c', {
        at: formatInstant('12:05'),
      }),
    );
  await replayStart();
  await expectSuccess(
    postAction(courier, order.id, 'arrive', 'b', {
      at: formatInstant('12:03'),
    }),
  );
  await expectSuccess(uploadProofPhoto(courier, order.id));
  await Promise.all([replayDeliver(), replayDeliver()]);
  await replayStart();
  await runJobs(server);

  expect(await getOrder(customer, order.id)).toMatchObject({
    state: 'delivered',
    deliveredLocalTime: '12:05',
  });
  expect(
    (await listMessages(server, { channel: 'push', userId: customer.id }))
      .map(push => push.kind)
      .sort(),
  ).toEqual(['delivered', 'order_paid', 'out_for_delivery']);
  await expectError(
    postAction(courier, order.id, 'fail', 'c', { reason: 'damaged' }),
    'idempotency_conflict',
  );
});

test.each([
  ['23:00', '12:20'],
  ['06:00', '09:30'],
])(
  'a capture time of %s is stored as %s',
  async (capturedTime, expectedTime) => {
    const { courier, order } = await createDispatchedOrder(server);
    await startTestDelivery(courier, order.id);
    await expectSuccess(uploadProofPhoto(courier, order.id));
    setLocalTime(server, '12:20');
    expect(
      (
        await expectSuccess(
          postAction(courier, order.id, 'deliver', 'a', {
            at: formatInstant(capturedTime),
          }),
        )
      ).deliveredLocalTime,
    ).toBe(expectedTime);
  },
);

test('arrival needs a started order, and notifies the customer once', async () => {
  const { courier, customer, order } = await createDispatchedOrder(server);
  await expectError(
    postAction(courier, order.id, 'arrive', 'a'),
    'invalid_state',
  );
  await startTestDelivery(courier, order.id);
  await expectSuccess(postAction(courier, order.id, 'arrive', 'a'));
  await expectSuccess(postAction(courier, order.id, 'arrive', 'b'));
  await runJobs(server);
  expect(await listMessages(server, { kind: 'courier_arrived' })).toHaveLength(
    1,
  );
  expect(
    (await expectSuccess(customer.get(`/tracking/${order.id}`)))
      .hasCourierArrived,
  ).toBe(true);
});

test('proof for an order that failed overnight is stored, and charges nothing', async () => {
  const { courier, customer, order } = await createDispatchedOrder(server);
  await startTestDelivery(courier, order.id);
  await runJobsAt(server, '06:00', TOMORROW);

  expect(
    (await expectSuccess(uploadProofPhoto(courier, order.id))).proofPhotoUrl,
  ).toContain('/photos/proofs/');
  await expectError(
    courier.post(`/courier/orders/${order.id}/deliver`),
    'invalid_state',
  );
  expect((await getWallet(customer)).cashCents).toBe(1200);
});

test('going off duty hands unstarted orders to another courier', async () => {
  const { courier, customer, metro, order } =
    await createDispatchedOrder(server);
  const otherCourier = await createTestStaff(server, 'courier', metro);
  expect(
    await expectSuccess(courier.put('/courier/duty', { isOnDuty: false })),
  ).toMatchObject({ isOnDuty: false, items: [] });
  advanceClock(server, { minutes: 1 });
  await runJobs(server);
  expect((await getOrder(customer, order.id)).courierId).toBe(otherCourier.id);
});

test.each(['off duty', '2 hours after the last window'])(
  'sharing ends %s, and the started order stays',
  async cause => {
    const { courier, customer, order } = await createDispatchedOrder(server);
    const getTracking = () =>
      expectSuccess(customer.get(`/tracking/${order.id}`));
    await startTestDelivery(courier, order.id);
    setLocalTime(server, '14:59');
    await sendPing(courier);
    expect((await getTracking()).courierPosition).toMatchObject(DROP_OFF);

    if (cause === 'off duty')
      await expectSuccess(courier.put('/courier/duty', { isOnDuty: false }));
    else setLocalTime(server, '15:00');

    expect(await getTracking()).toMatchObject({
      state: 'out_for_delivery',
      courierPosition: null,
    });
  },
);

test('pings are deleted after 7 days', async () => {
  const { courier, order } = await createDispatchedOrder(server);
  const countPings = async () => {
    await runJobs(server);
    return (
      await server.database.selectFrom('courierPings').selectAll().execute()
    ).length;
  };
  await startTestDelivery(courier, order.id);
  await sendPing(courier);
  advanceClock(server, { days: 6, hours: 23 });
  expect(await countPings()).toBe(1);
  advanceClock(server, { hours: 1 });
  expect(await countPings()).toBe(0);
});

test("an accurate delivery position shortens the next day's estimate, until the street is edited", async () => {
  const { courier, customer, order } = await createDispatchedOrder(server);
  await deliverOrderAt(courier, order.id, { ...DROP_OFF, accuracyMeters: 10 });
  await runJobsAt(server, '09:30', TOMORROW);
  const { id } = await getTodayOrder(customer);
  setLocalTime(server, '12:10', TOMORROW);
  await startTestDelivery(courier, id);
  await sendPing(courier);
  const getEtaAfterEdit = async overrides => {
    await expectSuccess(
      customer.put(
        `/addresses/${customer.addressId}`,
        buildAddressRequest(overrides),
      ),
    );
    return (await expectSuccess(customer.get(`/tracking/${id}`))).eta
      .earliestLocalTime;
  };

  expect(await getEtaAfterEdit({ unit: '4B' })).toBe('12:11');
  expect(await getEtaAfterEdit({ street: '2 Other St' })).toBe('12:22');
});

test.each([
  { ...DROP_OFF, accuracyMeters: 200 },
  { lat: 41.5, lng: -73.98, accuracyMeters: 5 },
])('position %j is not stored as a drop-off point', async position => {
  const { courier, order } = await createDispatchedOrder(server);
  await deliverOrderAt(courier, order.id, position);
  expect(await getDropOff()).toBeNull();
});

test('account deletion erases the drop-off point', async () => {
  const { courier, customer, order } = await createDispatchedOrder(server);
  await deliverOrderAt(courier, order.id, { ...DROP_OFF, accuracyMeters: 10 });
  expect(await getDropOff()).toEqual(DROP_OFF);
  await expectSuccess(customer.delete('/me', { password: TEST_PASSWORD }));
  await runJobs(server);
  expect(await getDropOff()).toBeNull();
});
