import { expect, test } from 'vitest';
import {
  advanceClock,
  collectStatuses,
  createDispatchedOrder,
  createTestCustomer,
  createTestKitchen,
  creditTestWallet,
  deliverTestOrder,
  expectError,
  expectSuccess,
  getOrder,
  getTodayOrder,
  getWallet,
  listCharges,
  listMessages,
  listTransactions,
  runJobs,
  runJobsAt,
  setLocalTime,
  setUpTestServer,
  startTestDelivery,
  TOMORROW,
  uploadProofPhoto,
} from './support';

const server = setUpTestServer();

test('deliver needs a started order with a photo, which the customer sees only afterwards', async () => {
  const { customer, courier, order } = await createDispatchedOrder(server);
  const postDeliver = () => courier.post(`/courier/orders/${order.id}/deliver`);
  await expectError(postDeliver(), 'invalid_state');
  await expectError(uploadProofPhoto(courier, order.id), 'invalid_state');
  await startTestDelivery(courier, order.id);
  await expectError(postDeliver(), 'photo_required');
  await expectSuccess(uploadProofPhoto(courier, order.id));
  expect((await getTodayOrder(customer)).proofPhotoUrl).toBeNull();

  setLocalTime(server, '12:05');
  await expectSuccess(postDeliver());

  const deliveredOrder = await getTodayOrder(customer);
  expect(deliveredOrder).toMatchObject({
    state: 'delivered',
    deliveredAt: '2027-03-08T17:05:00.000Z',
    deliveredLocalTime: '12:05',
  });
  expect(await customer.get(deliveredOrder.proofPhotoUrl)).toMatchObject({
    status: 200,
    headers: { 'content-type': 'image/jpeg' },
  });
});

test('repeated start and deliver requests notify once, and a delivered order cannot fail', async () => {
  const { courier, order } = await createDispatchedOrder(server);
  await startTestDelivery(courier, order.id);
  const { deliveredAt } = await deliverTestOrder(courier, order.id);
  advanceClock(server, { minutes: 5 });
  expect(
    (await courier.post(`/courier/orders/${order.id}/deliver`)).body,
  ).toMatchObject({ deliveredAt });
  await expectError(
    courier.post(`/courier/orders/${order.id}/fail`, { reason: 'other' }),
    'invalid_state',
  );
  await runJobs(server);
  expect(
    (await listMessages(server, { channel: 'push' }))
      .map(push => push.kind)
      .sort(),
  ).toEqual(['delivered', 'order_paid', 'out_for_delivery', 'run_updated']);
});

test('a failed delivery returns the whole subtotal as cash, once', async () => {
  const { courier } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  await creditTestWallet(server, customer, { coins: 300, cashCents: 500 });
  await runJobsAt(server, '09:30');
  const { id } = await getTodayOrder(customer);
  const postFail = (reason: string) =>
    courier.post(`/courier/orders/${id}/fail`, { reason });
  await startTestDelivery(courier, id);

  expect(
    await collectStatuses([postFail('damaged'), postFail('damaged')]),
  ).toEqual([200, 200]);
  await expectError(postFail('other'), 'invalid_state');
  await runJobsAt(server, '06:00', TOMORROW);

  expect(await getOrder(customer, id)).toMatchObject({
    state: 'failed',
    failReason: 'damaged',
    refundedCents: 1200,
  });
  expect(await getWallet(customer)).toMatchObject({
    cashCents: 1200,
    coins: 0,
  });
  expect(await listCharges(server)).toMatchObject([
    { amountCents: 400, refundedCents: 0 },
  ]);
  expect(await listMessages(server, { kind: 'delivery_failed' })).toMatchObject(
    [{ text: expect.stringContaining('$12.00') }],
  );
});

test.each(['locked', 'out_for_delivery'])(
  'an order that is still %s at 06:00 the next day fails and is refunded once',
  async state => {
    const { customer, courier, order } = await createDispatchedOrder(server);
    if (state === 'out_for_delivery')
      await startTestDelivery(courier, order.id);
    await runJobsAt(server, '05:59:59', TOMORROW);
    expect((await getOrder(customer, order.id)).state).toBe(state);
    setLocalTime(server, '06:00', TOMORROW);
    await Promise.all([runJobs(server), runJobs(server)]);
    expect(await getOrder(customer, order.id)).toMatchObject({
      state: 'failed',
      failReason: 'not_delivered',
    });
    expect(await listTransactions(customer)).toMatchObject([
      { type: 'refund', amountCents: 1200 },
    ]);
  },
);
