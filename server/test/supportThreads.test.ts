import { randomUUID } from 'node:crypto';
import { SUPPORT_LIMITS } from '@noonplate/contracts';
import { expect, test } from 'vitest';
import {
  advanceClock,
  type ApiClient,
  buildPreferencesRequest,
  collectStatuses,
  createDispatchedOrder,
  createTestStaff,
  deliverTestOrder,
  expectError,
  expectSuccess,
  getTodayOrder,
  insertTestUser,
  listMessages,
  runJobs,
  setUpTestServer,
  startTestDelivery,
} from './support';
import { formatLocalTime } from '../src/utils/format';

const server = setUpTestServer();
const THREADS = '/support/threads';
const INBOX = '/admin/support/threads';

function postWithKey(
  client: ApiClient,
  url: string,
  payload: object,
  key: string = randomUUID(),
) {
  return client.send({
    method: 'POST',
    url,
    payload,
    headers: { 'idempotency-key': key },
  });
}
const createThread = (customer: ApiClient, fields = {}) =>
  expectSuccess(customer.post(THREADS, { text: 'Where is it?', ...fields }));
const sendMessage = (client: ApiClient, threadUrl: string, text = 'Hello') =>
  expectSuccess(client.post(`${threadUrl}/messages`, { text }));
const listAuthors = thread =>
  thread.messages.map(message =>
    message.isAutomatic ? 'automatic' : message.fromRole,
  );
const listAdminActions = async () =>
  (
    await server.database
      .selectFrom('adminLogEntries')
      .select('action')
      .orderBy('id')
      .execute()
  ).map(entry => entry.action);

async function createUsers() {
  return {
    customer: await insertTestUser(server, 'customer'),
    admin: await createTestStaff(server, 'admin'),
  };
}

test("automatic replies state today's order status, ETA and refund, each once", async () => {
  const { customer, courier, order } = await createDispatchedOrder(server);
  const thread = await createThread(customer);
  const url = `${THREADS}/${thread.id}`;
  expect(thread.messages[1]).toMatchObject({
    fromRole: 'agent',
    isAutomatic: true,
    text: expect.stringContaining('is paid'),
  });
  expect(listAuthors(await sendMessage(customer, url))).toEqual([
    'customer',
    'automatic',
    'customer',
  ]);

  await startTestDelivery(courier, order.id);
  const { eta } = await expectSuccess(customer.get(`/tracking/${order.id}`));
  expect((await sendMessage(customer, url)).messages.at(-1).text).toContain(
    `on the way and should arrive between ${formatLocalTime(eta.earliestLocalTime)}`,
  );

  await expectSuccess(
    courier.post(`/courier/orders/${order.id}/fail`, { reason: 'damaged' }),
  );
  expect((await sendMessage(customer, url)).messages.at(-1).text).toContain(
    'We returned $12.00',
  );
});

test('the automatic reply warns against eating a recalled meal', async () => {
  const { customer, courier, order } = await createDispatchedOrder(server);
  await deliverTestOrder(courier, order.id);
  await expectSuccess(
    customer.put(
      '/preferences',
      buildPreferencesRequest({ otherAllergies: ['rice'] }),
    ),
  );
  expect((await createThread(customer)).messages[1].text).toContain(
    'Do not eat it: it contains rice.',
  );
});

test('an agent reply is pushed, polled and read, and suppresses automatic replies except emergency advice', async () => {
  const { customer, order } = await createDispatchedOrder(server);
  const admin = await createTestStaff(server, 'admin');
  const { id, messages } = await createThread(customer, { orderId: order.id });
  const url = `${THREADS}/${id}`;
  const { lastMessage } = await sendMessage(
    admin,
    `${INBOX}/${id}`,
    '🌶'.repeat(SUPPORT_LIMITS.textLength),
  );
  await runJobs(server);
  expect(await listMessages(server, { kind: 'support_reply' })).toMatchObject([
    { channel: 'push', userId: customer.id },
  ]);
  expect(
    await expectSuccess(customer.get(`${url}?afterId=${messages[1].id}`)),
  ).toMatchObject({
    status: 'answered',
    hasUnreadReply: true,
    messages: [lastMessage],
  });
  expect(
    await expectSuccess(
      customer.post(`${url}/read`, { lastMessageId: lastMessage.id }),
    ),
  ).toMatchObject({ hasUnreadReply: false });

  const { days } = await expectSuccess(customer.get('/week'));
  const thread = await expectSuccess(
    customer.post(`${url}/messages`, {
      text: 'And this?',
      orderId: days[0].order.id,
    }),
  );
  expect(listAuthors(thread).at(-1)).toBe('customer');
  const urgentThread = await sendMessage(customer, url, 'I can’t breathe');
  expect(urgentThread.isUrgent).toBe(true);
  expect(urgentThread.messages.at(-1).text).toContain('call 911');
});

test('a repeated Idempotency-Key stores one message on every message route', async () => {
  const { customer, admin } = await createUsers();
  async function postTwice(client: ApiClient, url: string) {
    const [first, second] = await Promise.all(
      [1, 2].map(() =>
        expectSuccess(postWithKey(client, url, { text: 'Hi' }, url)),
      ),
    );
    expect(second).toEqual(first);
    await expectError(
      postWithKey(client, url, { text: 'Other' }, url),
      'idempotency_conflict',
    );
    return first;
  }
  const { id } = await postTwice(customer, THREADS);
  await postTwice(customer, `${THREADS}/${id}/messages`);
  expect(
    listAuthors(await postTwice(admin, `${INBOX}/${id}/messages`)),
  ).toEqual(['customer', 'automatic', 'customer', 'agent']);
  expect(await listAdminActions()).toEqual(['thread_answered']);
});

test('the inbox sorts by urgency, then by the first unanswered message', async () => {
  const { customer, admin } = await createUsers();
  const threadIds = [];
  for (const topic of ['meal', 'payment', 'allergic_reaction']) {
    threadIds.push((await createThread(customer, { topic })).id);
    advanceClock(server, { minutes: 1 });
  }
  await sendMessage(customer, `${THREADS}/${threadIds[0]}`);
  const firstPage = await expectSuccess(admin.get(`${INBOX}?limit=2`));
  const secondPage = await expectSuccess(
    admin.get(`${INBOX}?cursor=${firstPage.nextCursor}`),
  );
  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(
    [threadIds[2], threadIds[0], threadIds[1]],
  );
});

test("the inbox search matches a customer's name or email in any status, latest first", async () => {
  const { customer: otherCustomer, admin } = await createUsers();
  const customer = await insertTestUser(server, 'customer');
  await expectSuccess(
    customer.put('/me/profile', { name: 'Zoë O’Brien', email: customer.email }),
  );
  await createThread(otherCustomer);
  const closedThread = await createThread(customer);
  await expectSuccess(
    admin.post(`${INBOX}/${closedThread.id}/close`, {
      lastMessageId: closedThread.lastMessage.id,
    }),
  );
  const waitingThread = await createThread(customer);
  const searchThreadIds = async (search: string) =>
    (
      await expectSuccess(
        admin.get(`${INBOX}?search=${encodeURIComponent(search)}`),
      )
    ).items.map(({ id }) => id);

  for (const search of [" zoe  o'brien ", customer.email.toUpperCase()])
    expect(await searchThreadIds(search)).toEqual([
      waitingThread.id,
      closedThread.id,
    ]);
  expect(await searchThreadIds('%')).toEqual([]);
});

test('a customer message reopens a closed thread, and close refuses an unseen message', async () => {
  const { customer, admin } = await createUsers();
  const { id, lastMessage } = await createThread(customer);
  const closeThread = () =>
    admin.post(`${INBOX}/${id}/close`, { lastMessageId: lastMessage.id });
  await expectSuccess(closeThread());
  expect((await expectSuccess(admin.get(INBOX))).items).toEqual([]);
  expect((await sendMessage(customer, `${THREADS}/${id}`)).status).toBe(
    'waiting',
  );
  await expectError(closeThread(), 'thread_changed');
  expect(await listAdminActions()).toEqual(['thread_closed']);
});

test('limits refuse long text and excess threads and messages, but not an allergic reaction', async () => {
  const { customer } = await createUsers();
  for (const text of [' \n', 'a'.repeat(SUPPORT_LIMITS.textLength + 1)])
    await expectError(customer.post(THREADS, { text }), 'invalid_input');
  for (let index = 0; index < SUPPORT_LIMITS.waitingThreadCount; index++)
    await createThread(customer);
  await expectError(
    customer.post(THREADS, { text: 'Hi' }),
    'too_many_waiting_threads',
  );
  const { id, messages } = await createThread(customer, {
    topic: 'allergic_reaction',
  });
  expect(messages[1].text).toContain('call 911');
  for (let index = 1; index < SUPPORT_LIMITS.unansweredMessageCount; index++)
    await sendMessage(customer, `${THREADS}/${id}`);
  await expectError(
    customer.post(`${THREADS}/${id}/messages`, { text: 'Hi' }),
    'too_many_unanswered_messages',
  );
});

test('credits need a delivered order, are idempotent and never exceed the subtotal', async () => {
  const { customer, courier, order } = await createDispatchedOrder(server);
  const admin = await createTestStaff(server, 'admin');
  const { id } = await createThread(customer);
  const postCredit = (amountCents: number, key?: string) =>
    postWithKey(
      admin,
      `${INBOX}/${id}/credits`,
      { orderId: order.id, amountCents },
      key,
    );
  await expectError(postCredit(100), 'invalid_state');
  await deliverTestOrder(courier, order.id);

  expect(
    await collectStatuses([postCredit(200, 'key'), postCredit(200, 'key')]),
  ).toEqual([200, 200]);
  expect(
    await collectStatuses([postCredit(500), postCredit(500), postCredit(500)]),
  ).toEqual([200, 200, 409]);
  await expectError(postCredit(1), 'credit_exceeds_subtotal');

  expect((await getTodayOrder(customer)).refundedCents).toBe(1200);
  expect(
    await expectSuccess(admin.get(`${INBOX}/${id}/customer`)),
  ).toMatchObject({
    cashCents: 1200,
    order: { id: order.id },
    cardCharges: [{ amountCents: 1200, status: 'paid' }],
  });
  expect(
    (await listAdminActions()).filter(action => action === 'order_credited'),
  ).toHaveLength(3);
});

test("another customer's thread and order return 404", async () => {
  const { customer: owner, order } = await createDispatchedOrder(server);
  const { customer, admin } = await createUsers();
  const url = `${THREADS}/${(await createThread(owner)).id}`;
  const { id } = await createThread(customer);
  for (const request of [
    customer.get(url),
    customer.post(`${url}/messages`, { text: 'Hi' }),
    customer.post(`${url}/read`, { lastMessageId: '1' }),
    customer.post(THREADS, { text: 'Hi', orderId: order.id }),
    customer.post(`${THREADS}/${id}/messages`, {
      text: 'Hi',
      orderId: order.id,
    }),
    postWithKey(admin, `${INBOX}/${id}/credits`, {
      orderId: order.id,
      amountCents: 1,
    }),
  ])
    await expectError(request, 'not_found');
  expect((await expectSuccess(customer.get(THREADS))).items).toMatchObject([
    { id },
  ]);
});
