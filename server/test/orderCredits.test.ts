import { expect, test } from 'vitest';
import {
  collectStatuses,
  createDispatchedOrder,
  createTestStaff,
  deliverTestOrder,
  expectError,
  expectSuccess,
  getWallet,
  runJobs,
  setUpTestServer,
  TEST_PASSWORD,
  TODAY,
} from './support';

const server = setUpTestServer();

async function createScenario() {
  const scenario = await createDispatchedOrder(server);
  const admin = await createTestStaff(server, 'admin');
  const postCredit = (amountCents: number, idempotencyKey = 'key') =>
    admin.send({
      method: 'POST',
      url: `/admin/orders/${scenario.order.id}/credits`,
      payload: { amountCents },
      headers: { 'idempotency-key': idempotencyKey },
    });
  return { ...scenario, admin, postCredit };
}

test('a credit without a thread applies once, within the subtotal, and is announced in a closed thread', async () => {
  const { customer, courier, order, postCredit } = await createScenario();
  await expectError(postCredit(500), 'invalid_state');
  await deliverTestOrder(courier, order.id);

  expect(await collectStatuses([postCredit(500), postCredit(500)])).toEqual([
    204, 204,
  ]);
  await expectError(postCredit(701, 'other-key'), 'credit_exceeds_subtotal');

  expect((await getWallet(customer)).cashCents).toBe(500);
  expect(
    (await expectSuccess(customer.get('/support/threads'))).items,
  ).toMatchObject([
    {
      status: 'closed',
      hasUnreadReply: true,
      orderId: order.id,
      lastMessage: { text: 'We added $5.00 to your wallet.' },
    },
  ]);
});

test("the admin log names the customer of a credit and of a reply until the account's erasure", async () => {
  const { admin, customer, courier, order, postCredit } =
    await createScenario();
  await deliverTestOrder(courier, order.id);
  await expectSuccess(postCredit(500));
  const [thread] = (await expectSuccess(customer.get('/support/threads')))
    .items;
  await expectSuccess(
    admin.post(`/admin/support/threads/${thread.id}/messages`, {
      text: 'Sorry',
    }),
  );
  const listEntries = async () =>
    (await expectSuccess(admin.get('/admin/log'))).items;

  expect(await listEntries()).toMatchObject(
    ['thread_answered', 'order_credited'].map(action => ({
      action,
      customerName: 'Test customer',
      date: TODAY,
      localTime: '09:30',
    })),
  );

  await expectSuccess(customer.delete('/me', { password: TEST_PASSWORD }));
  await runJobs(server);
  expect(await listEntries()).toMatchObject(
    Array(2).fill({ customerName: 'Deleted customer' }),
  );
  await expectError(postCredit(100, 'other-key'), 'not_found');
});
