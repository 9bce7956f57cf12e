import { expect, test } from 'vitest';
import { runTransaction } from '../src/database/transaction';
import { failOrders } from '../src/modules/billing/failOrders';
import { lockOrders } from '../src/modules/orders/orderRepository';
import {
  createDispatchedOrder,
  createTestStaff,
  deliverTestOrder,
  expectError,
  expectSuccess,
  getWallet,
  setUpTestServer,
  startTestDelivery,
} from './support';

const server = setUpTestServer();

async function createStartedOrder() {
  const delivery = await createDispatchedOrder(server);
  await startTestDelivery(delivery.courier, delivery.order.id);
  return { ...delivery, admin: await createTestStaff(server, 'admin') };
}

/** Repeated calls for one `action` send the same idempotency key. */
function postAction(courier, order, action, payload = {}) {
  return courier.send({
    method: 'POST',
    url: `/courier/orders/${order.id}/${action}`,
    headers: { 'idempotency-key': action },
    payload,
  });
}

async function listNotifications(user, kind) {
  const { items } = await expectSuccess(user.get('/notifications'));
  return items.filter(notification => notification.kind === kind);
}

test.each([
  ['access_denied', "Test courier can't get into the building.", 1],
  ['meal_missing', "Test courier doesn't have the meal.", 0],
])(
  'a repeated report of %s notifies the admin once and leaves the order unchanged',
  async (problem, expectedText, expectedCustomerNotificationCount) => {
    const { admin, courier, customer, order } = await createStartedOrder();
    await expectSuccess(postAction(courier, order, 'report', { problem }));
    expect(
      await expectSuccess(postAction(courier, order, 'report', { problem })),
    ).toMatchObject({ state: 'out_for_delivery' });
    expect(await listNotifications(admin, 'delivery_problem')).toMatchObject([
      { orderId: order.id, text: expectedText },
    ]);
    expect(await listNotifications(customer, 'courier_arrived')).toHaveLength(
      expectedCustomerNotificationCount,
    );
  },
);

test("report returns not_found for another courier's order, and is discarded for a delivered one", async () => {
  const { admin, courier, metro, order } = await createStartedOrder();
  const payload = { problem: 'damaged' };
  const otherCourier = await createTestStaff(server, 'courier', metro);
  await expectError(
    postAction(otherCourier, order, 'report', payload),
    'not_found',
  );
  await deliverTestOrder(courier, order.id);
  await expectSuccess(postAction(courier, order, 'report', payload));
  expect(await listNotifications(admin, 'delivery_problem')).toEqual([]);
});

test.each([
  ['cannot_continue', "can't finish the run"],
  ['running_late', 'is running late'],
])(
  'a report of %s on a failed order notifies the admin',
  async (problem, expectedText) => {
    const { admin, courier, order } = await createStartedOrder();
    await expectSuccess(
      admin.post(`/admin/orders/${order.id}/fail`, { reason: 'other' }),
    );
    await expectSuccess(postAction(courier, order, 'report', { problem }));
    expect(await listNotifications(admin, 'delivery_problem')).toMatchObject([
      { text: expect.stringContaining(expectedText) },
    ]);
  },
);

test.each([
  ['allergen_conflict', 'allergen_alert'],
  ['other', 'delivery_problem'],
])(
  'deliver returns invalid_state after a failure with reason %s, and sends the admin one %s',
  async (reason, expectedKind) => {
    const { admin, courier, customer, order } = await createStartedOrder();
    await runTransaction(server.database, async transaction => {
      const [record] = await lockOrders(transaction, [order.id]);
      await failOrders(
        transaction,
        [{ order: record, reason }],
        admin.id,
        server.clock.now(),
      );
    });
    await expectError(postAction(courier, order, 'deliver'), 'invalid_state');
    await expectError(postAction(courier, order, 'deliver'), 'invalid_state');
    expect(await listNotifications(admin, expectedKind)).toMatchObject([
      { orderId: order.id, title: expect.stringContaining('was handed over') },
    ]);
    expect((await getWallet(customer)).cashCents).toBe(1200);
  },
);
