import { NOTIFICATION_KINDS } from '@noonplate/contracts';
import { addMinutes } from 'date-fns';
import { expect, test } from 'vitest';
import { runTransaction } from '../src/database/transaction';
import {
  enqueueMessages,
  enqueueNotifications,
} from '../src/modules/notifications/enqueue';
import {
  advanceClock,
  createDispatchedOrder,
  deliverTestOrder,
  expectSuccess,
  insertTestUser,
  listMessages,
  runJobs,
  setUpTestServer,
} from './support';

const server = setUpTestServer();

const CONTENT = { title: 'Title', text: 'Text' };

function notifyUser(user, kinds) {
  return runTransaction(server.database, transaction =>
    enqueueNotifications(
      transaction,
      kinds.map(kind => ({ userId: user.id, kind, orderId: '7', ...CONTENT })),
      server.clock.now(),
    ),
  );
}

const listSentKinds = async filter =>
  (await listMessages(server, filter)).map(({ kind }) => kind).sort();
const getUnreadCount = async user =>
  (await expectSuccess(user.get('/notifications/unread-count'))).unreadCount;

test("an order's notifications contain no relative date", async () => {
  const { customer, courier, metro, order } =
    await createDispatchedOrder(server);
  await expectSuccess(
    metro.chef.post(`/chef/kitchen/${order.date}/dishes/${order.dishId}/start`),
  );
  await deliverTestOrder(courier, order.id);

  const { items } = await expectSuccess(customer.get('/notifications'));
  expect(items).toMatchObject([
    { kind: 'delivered' },
    { kind: 'out_for_delivery' },
    { kind: 'preparing' },
    { title: "Monday's meal is locked in" },
  ]);
  expect(JSON.stringify(items)).not.toMatch(/today|tomorrow/i);
});

test("GET /notifications pages the caller's notifications, newest first", async () => {
  const chef = await insertTestUser(server, 'chef');
  await notifyUser(chef, ['order_paid', 'delivered', 'allergen_alert']);
  await notifyUser(await insertTestUser(server, 'customer'), ['delivered']);

  const page = await expectSuccess(chef.get('/notifications?limit=2'));
  expect(page.items).toMatchObject([
    {
      kind: 'allergen_alert',
      read: false,
      sentAt: server.clock.now().toISOString(),
      ...CONTENT,
    },
    { kind: 'delivered' },
  ]);
  expect(
    await expectSuccess(chef.get(`/notifications?cursor=${page.nextCursor}`)),
  ).toMatchObject({
    items: [{ kind: 'order_paid' }],
    nextCursor: null,
  });
});

test.each([
  ['id', id => ({ id }), [false, true, false]],
  ['maxId', maxId => ({ maxId }), [false, true, true]],
  [
    'kind and orderId',
    () => ({ kind: 'delivered', orderId: '7' }),
    [true, false, false],
  ],
])(
  "POST /notifications/read by %s marks only the caller's matching rows",
  async (_, buildFilter, expectedFlags) => {
    const otherUser = await insertTestUser(server, 'customer');
    const user = await insertTestUser(server, 'customer');
    await notifyUser(otherUser, ['delivered']);
    await notifyUser(user, ['order_paid', 'out_for_delivery', 'delivered']);
    const listItems = async () =>
      (await expectSuccess(user.get('/notifications'))).items;

    await expectSuccess(
      user.post('/notifications/read', buildFilter((await listItems())[1].id)),
    );
    expect((await listItems()).map(({ read }) => read)).toEqual(expectedFlags);
    expect(await getUnreadCount(user)).toBe(
      expectedFlags.filter(isRead => !isRead).length,
    );
    expect(await getUnreadCount(otherUser)).toBe(1);
  },
);

test('PATCH /notification-settings changes only the given toggles', async () => {
  const user = await insertTestUser(server, 'customer');
  await expectSuccess(
    user.patch('/notification-settings', {
      reminders: false,
      orderUpdates: false,
    }),
  );
  await expectSuccess(
    user.patch('/notification-settings', { orderUpdates: true }),
  );
  expect(
    (await user.patch('/notification-settings', { reminders: 'true' })).status,
  ).toBe(400);
  expect(await expectSuccess(user.get('/notification-settings'))).toEqual({
    reminders: false,
    orderUpdates: true,
    deliveryUpdates: true,
  });
});

test('toggles mute queued pushes, but not the list, mandatory kinds or other users', async () => {
  const user = await insertTestUser(server, 'customer');
  const otherUser = await insertTestUser(server, 'customer');
  await notifyUser(user, NOTIFICATION_KINDS);
  await notifyUser(otherUser, ['order_paid', 'delivered']);
  await expectSuccess(
    user.patch('/notification-settings', {
      reminders: false,
      orderUpdates: false,
      deliveryUpdates: false,
    }),
  );
  await expectSuccess(
    otherUser.patch('/notification-settings', { orderUpdates: false }),
  );
  await runJobs(server);

  const mandatoryKinds = [
    'allergen_alert',
    'card_refunded',
    'payment_failed',
    'schedule_paused',
    'service_resumed',
    'support_urgent',
    'top_up_failed',
  ];
  const unmutedKinds = [
    ...mandatoryKinds,
    'delivery_problem',
    'support_reply',
  ].sort();
  expect(await listSentKinds({ userId: user.id, channel: 'mail' })).toEqual(
    mandatoryKinds,
  );
  expect(await listSentKinds({ userId: user.id, channel: 'push' })).toEqual(
    unmutedKinds,
  );
  expect(await listSentKinds({ userId: otherUser.id })).toEqual(['delivered']);
  const { items } = await expectSuccess(user.get('/notifications'));
  expect(items).toHaveLength(NOTIFICATION_KINDS.length);
  expect(
    items
      .filter(item => !item.isMuted)
      .map(({ kind }) => kind)
      .sort(),
  ).toEqual(unmutedKinds);
});

test.each([
  ['mail', 'guest@example.com'],
  ['sms', '+12125550123'],
])(
  '%s reaches a recipient without an account, and is dropped at expiresAt',
  async (channel, recipient) => {
    const now = server.clock.now();
    await runTransaction(server.database, transaction =>
      enqueueMessages(
        transaction,
        [10, 11].map(minutes => ({
          channel,
          recipient,
          userId: null,
          kind: 'schedule_terms',
          title: 'Title',
          text: `Valid for ${minutes} minutes`,
          expiresAt: addMinutes(now, minutes),
        })),
        now,
      ),
    );
    advanceClock(server, { minutes: 10 });
    await runJobs(server);
    expect(await listMessages(server)).toMatchObject([
      { channel, recipient, userId: null, text: expect.stringContaining('11') },
    ]);
    expect(
      await server.database.selectFrom('outboxMessages').selectAll().execute(),
    ).toEqual([]);
  },
);
