import { DIETS } from '@noonplate/contracts';
import { connectDatabase } from '@noonplate/server/database/connection';
import { isDishEligible } from '@noonplate/server/modules/catalog/findDishConflicts';
import { listDates } from '@noonplate/server/utils/time';
import { afterAll, expect, test } from 'vitest';
import { assertInvariants } from '../../server/test/support/invariants';
import { setUpDevServer } from '../test/setUpDevServer';
import { SEED_CUSTOMERS } from './data/customers';
import { SEED_DISHES } from './data/dishes';
import { isOnSeedMenu } from './menus';

// The tests share one seeded database, so the test that moves the clock is last.
const { api, databaseUrl } = setUpDevServer('full');
const database = connectDatabase(databaseUrl);
const NO_RESTRICTIONS = {
  allergens: [],
  otherAllergies: [],
  diets: [],
  dislikes: [],
};

afterAll(() => database.destroy());

async function signInAs(role: string) {
  const { items } = (await api.get('/dev/accounts')).data;
  const { token, user } = (
    await api.post(
      '/auth/signin',
      items.find(account => account.role === role),
    )
  ).data;
  const getJson = async (path: string) =>
    (await api.get(path, { headers: { authorization: `Bearer ${token}` } }))
      .data;
  return { user, getJson };
}

/** Checks one full period of the menu rotation. */
function listDatesWithoutEligibleDish(restrictions) {
  return listDates('2027-03-08', SEED_DISHES.length).filter(
    date =>
      !SEED_DISHES.some(
        (dish, index) =>
          isOnSeedMenu(index, date) &&
          isDishEligible(dish, { ...NO_RESTRICTIONS, ...restrictions }),
      ),
  );
}

test('eight metros are served and have menus from today to a week ahead', async () => {
  for (const zip of [
    '10001',
    '02108',
    '60601',
    '77002',
    '85004',
    '90012',
    '94103',
    '98101',
  ])
    expect((await api.get(`/zips/${zip}`)).data).toMatchObject({
      zip,
      isServed: true,
    });
  expect(
    await database
      .selectFrom('menuDays')
      .select(['metroId', 'date'])
      .distinct()
      .where('date', '>=', '2027-03-08')
      .execute(),
  ).toHaveLength(8 * 8);
});

test.each(DIETS)('every menu has a %s dish', diet => {
  expect(listDatesWithoutEligibleDish({ diets: [diet] })).toEqual([]);
});

test('the main customer gets a meal on every start date', () => {
  expect(SEED_CUSTOMERS[0].weekdays).toHaveLength(7);
  expect(listDatesWithoutEligibleDish(SEED_CUSTOMERS[0].preferences)).toEqual(
    [],
  );
});

test('each customer has a distinct card, and none ends in 4242', async () => {
  const cards = await database
    .selectFrom('paymentMethods')
    .selectAll()
    .execute();
  expect(new Set(cards.map(card => card.fingerprint)).size).toBe(
    SEED_CUSTOMERS.length,
  );
  expect(cards.map(card => card.last4)).not.toContain('4242');
});

test.each(['customer', 'chef', 'courier', 'admin'])(
  'GET /dev/accounts lists a %s who can sign in',
  async role => {
    expect((await signInAs(role)).user.role).toBe(role);
  },
);

test('the main customer has a month of history, coins, cash and an open order', async () => {
  const { user, getJson } = await signInAs('customer');
  const { order } = await getJson('/today');
  const history = await database
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', user.id)
    .where('state', '=', 'delivered')
    .execute();
  expect(order.state).toBe('recommended');
  expect(history.length).toBeGreaterThanOrEqual(25);
  expect(await getJson('/wallet')).toMatchObject({
    coins: 400,
    cashCents: 2500,
  });
  for (const url of [
    order.dish.photoUrl,
    (await getJson(`/orders/${history[0].id}`)).proofPhotoUrl,
  ])
    expect((await api.get(url)).headers['content-type']).toBe('image/jpeg');
});

test('two threads wait in the inbox, and the main customer has a closed one', async () => {
  const admin = await signInAs('admin');
  const customer = await signInAs('customer');
  expect((await admin.getJson('/admin/support/threads')).items).toMatchObject([
    { topic: 'meal', orderId: expect.any(String) },
    { topic: 'delivery', orderId: expect.any(String) },
  ]);
  expect((await customer.getJson('/support/threads')).items).toMatchObject([
    {
      status: 'closed',
      hasUnreadReply: false,
      lastMessage: { fromRole: 'agent' },
    },
  ]);
});

test('the ledger and the portion counts are consistent', () =>
  assertInvariants(database));

test('the control routes credit a wallet, run the cutoff and keep the week planned', async () => {
  const { user, getJson } = await signInAs('customer');
  const initialChargeCount = (await getJson('/dev/charges')).items.length;
  expect(
    (
      await api.post('/dev/wallet-credits', {
        userId: user.id,
        coins: 50,
        cashCents: 100,
      })
    ).data,
  ).toMatchObject({ coins: 450, cashCents: 2600 });

  await api.put('/dev/clock', { now: '2027-03-08T14:31:00Z' });
  expect((await getJson('/today')).order.paymentStatus).toBeNull();
  await api.post('/dev/jobs/run');
  const { order } = await getJson('/today');
  expect(order).toMatchObject({ paymentStatus: 'paid', coinsUsed: 450 });
  expect((await getJson('/dev/charges')).items.length).toBeGreaterThan(
    initialChargeCount,
  );
  expect((await getJson('/dev/messages')).items).toContainEqual(
    expect.objectContaining({
      channel: 'push',
      kind: 'order_paid',
      orderId: order.id,
    }),
  );

  await api.put('/dev/clock', { now: '2027-03-09T23:01:00Z' });
  await api.post('/dev/jobs/run');
  expect((await getJson('/week')).days.at(-1)).toMatchObject({
    date: '2027-03-16',
    order: { state: 'recommended' },
  });
});
