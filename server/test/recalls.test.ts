import { expect, test } from 'vitest';
import { runTransaction } from '../src/database/transaction';
import { reviseDish } from '../src/modules/catalog/dishRepository';
import {
  advanceClock,
  buildPreferencesRequest,
  createTestCustomer,
  createTestKitchen,
  createTestStaff,
  deliverTestOrder,
  expectError,
  expectSuccess,
  getTodayOrder,
  getWallet,
  listMessages,
  listTransactions,
  runJobs,
  runJobsAt,
  setUpTestServer,
  TODAY,
} from './support';

const server = setUpTestServer();

/** Creates a paid $12 order of a dish with rice, carrots and no allergen. */
async function createScenario(preferences = {}) {
  const {
    metro,
    dishes: [dish],
    courier,
  } = await createTestKitchen(server, { dates: [TODAY] });
  const admin = await createTestStaff(server, 'admin');
  const customer = await createTestCustomer(server, { preferences });
  await runJobsAt(server, '09:30');
  const { id: orderId } = await getTodayOrder(customer);
  return {
    customer,
    courier,
    dish,
    staffIds: [metro.chef.id, courier.id, admin.id],
    deliverOrder: () => deliverTestOrder(courier, orderId),
    setDishAllergens: allergens =>
      expectSuccess(metro.chef.patch(`/chef/dishes/${dish.id}`, { allergens })),
    savePreferences: overrides =>
      expectSuccess(
        customer.put('/preferences', buildPreferencesRequest(overrides)),
      ),
    postCredit: amountCents =>
      admin.send({
        method: 'POST',
        url: `/admin/orders/${orderId}/credits`,
        payload: { amountCents },
        headers: { 'idempotency-key': `credit-${amountCents}` },
      }),
  };
}

/** First runs the revalidation that the job repeats after each dish edit. */
async function listAlerts(filter = {}) {
  advanceClock(server, { minutes: 1 });
  await runJobs(server);
  return listMessages(server, {
    channel: 'push',
    kind: 'allergen_alert',
    ...filter,
  });
}

test('an allergy added after the cutoff fails and refunds the order, and alerts the customer and the staff', async () => {
  const { customer, courier, staffIds, savePreferences } =
    await createScenario();

  const { changedOrders } = await savePreferences({
    otherAllergies: ['Carrot', 'kiwi'],
  });

  expect(changedOrders[0]).toMatchObject({
    change: 'do_not_eat',
    state: 'failed',
    failReason: 'allergen_conflict',
    isRecalled: true,
    recallAllergyNames: ['carrot'],
  });
  expect((await getWallet(customer)).cashCents).toBe(1200);
  const alerts = await listAlerts();
  expect(alerts.map(alert => alert.userId).sort()).toEqual(
    [customer.id, ...staffIds].sort(),
  );
  expect(alerts.find(alert => alert.userId === customer.id)).toMatchObject({
    title: "Do not eat Monday's meal",
    text: expect.stringMatching(/^Rice bowl contains carrot\..*\$12\.00/),
  });
  const [courierOrder] = (await expectSuccess(courier.get('/courier/run')))
    .items;
  expect(courierOrder.isRecalled).toBe(true);
  expect(courierOrder).not.toHaveProperty('recallAllergyNames');
});

test('an allergy added after delivery sends one do-not-eat notice without a credit, and a dislike sends none', async () => {
  const { customer, deliverOrder, savePreferences } = await createScenario();
  await deliverOrder();

  await savePreferences({ dislikes: ['carrot'] });
  expect(await listAlerts()).toEqual([]);
  expect((await getTodayOrder(customer)).isRecalled).toBe(false);

  await savePreferences({ otherAllergies: ['carrot'] });
  await savePreferences({ otherAllergies: ['carrot', 'rice'] });
  expect(await listAlerts({ userId: customer.id })).toHaveLength(1);
  expect(await getTodayOrder(customer)).toMatchObject({
    state: 'delivered',
    isRecalled: true,
    recallAllergyNames: ['carrot', 'rice'],
    refundedCents: 0,
  });
});

test('a dish edit after delivery credits the uncredited part once, and each new allergen sends a notice', async () => {
  const { customer, deliverOrder, setDishAllergens, postCredit } =
    await createScenario({ allergens: ['peanuts', 'tree_nuts'] });
  await deliverOrder();
  await expectSuccess(postCredit(500));

  await setDishAllergens(['tree_nuts']);
  // Sends the first alert, since the messages of one batch are sent in any order.
  expect(await listAlerts({ userId: customer.id })).toHaveLength(1);
  const savedDish = await setDishAllergens(['tree_nuts', 'peanuts']);

  expect(savedDish).toMatchObject({
    recalledOrderCount: 1,
    changedOrders: [{ change: 'do_not_eat' }],
  });
  expect(await listAlerts({ userId: customer.id })).toMatchObject([
    { text: expect.stringMatching(/contains tree nuts\..*\$7\.00 back/) },
    { text: expect.stringMatching(/peanuts.*call 911\.$/) },
  ]);
  expect(await getTodayOrder(customer)).toMatchObject({
    state: 'delivered',
    recallAllergyNames: expect.arrayContaining(['peanuts', 'tree nuts']),
    refundedCents: 1200,
  });
  expect(await listTransactions(customer)).toMatchObject([
    { type: 'refund', amountCents: 700 },
    { type: 'refund', amountCents: 500 },
  ]);
  await expectError(postCredit(1), 'credit_exceeds_subtotal');
});

test("a recall that races an admin's credit returns exactly the subtotal", async () => {
  const { customer, deliverOrder, setDishAllergens, postCredit } =
    await createScenario({ allergens: ['peanuts'] });
  await deliverOrder();

  await Promise.all([setDishAllergens(['peanuts']), postCredit(500)]);

  expect((await getWallet(customer)).cashCents).toBe(1200);
});

test('an allergy added after a dish edit earns no credit, even when the dish is edited again', async () => {
  const { customer, deliverOrder, setDishAllergens, savePreferences } =
    await createScenario();
  await deliverOrder();

  await setDishAllergens(['peanuts']);
  await savePreferences({ allergens: ['peanuts'] });
  await setDishAllergens(['peanuts', 'soy']);

  expect(await listAlerts({ userId: customer.id })).toHaveLength(1);
  expect((await getWallet(customer)).cashCents).toBe(0);
});

test.each([
  [['peanuts'], 1200],
  [[], 0],
])(
  "with previous allergens %j, a preference edit that precedes a dish edit's revalidation credits %i cents",
  async (allergens, expectedCents) => {
    const { customer, dish, deliverOrder, savePreferences } =
      await createScenario({ allergens });
    await deliverOrder();
    await runTransaction(server.database, transaction =>
      reviseDish(transaction, dish, {
        ...dish,
        content: { ...dish.content, allergens: ['peanuts'] },
      }),
    );

    await savePreferences({ allergens: ['peanuts', 'soy'] });

    expect(await getTodayOrder(customer)).toMatchObject({
      isRecalled: true,
      refundedCents: expectedCents,
    });
  },
);
