import { expect, test } from 'vitest';
import {
  createTestCustomer,
  createTestKitchen,
  creditTestWallet,
  expectSuccess,
  getTodayOrder,
  getWallet,
  listCharges,
  listMessages,
  listTransactions,
  runJobsAt,
  setUpTestServer,
  TEST_CARD_NUMBERS,
} from './support';

const server = setUpTestServer();

async function createCustomerWithCredit(credit, options = {}) {
  const { courier } = await createTestKitchen(server);
  const customer = await createTestCustomer(server, options);
  await creditTestWallet(server, customer, credit);
  return { customer, courier };
}

const listCoinLots = () =>
  server.database.selectFrom('coinLots').selectAll().orderBy('id').execute();

test('300 coins and $5 cash leave $4 of a $12 order to the card, as quoted', async () => {
  const { customer } = await createCustomerWithCredit({
    coins: 300,
    cashCents: 500,
  });
  const expectedSplit = { coinsUsed: 300, walletCents: 500, cardCents: 400 };
  const { id } = await getTodayOrder(customer);
  expect((await customer.get(`/orders/${id}/checkout`)).body).toMatchObject({
    ...expectedSplit,
    card: { last4: '4242' },
  });
  await runJobsAt(server, '09:30');
  expect(await getTodayOrder(customer)).toMatchObject({
    ...expectedSplit,
    paymentStatus: 'paid',
  });
  expect(await listCharges(server)).toMatchObject([{ amountCents: 400 }]);
  expect(await getWallet(customer)).toMatchObject({ coins: 0, cashCents: 0 });
  expect((await listTransactions(customer)).slice(0, 2)).toMatchObject([
    { type: 'spend', amountCents: -500, orderId: id },
    { type: 'coin_spend', coins: -300, orderId: id },
  ]);
});

test('an order that the wallet covers needs no card', async () => {
  const { customer } = await createCustomerWithCredit(
    { coins: 1000, cashCents: 1000 },
    { cardNumber: null },
  );
  await runJobsAt(server, '09:30');
  expect(await getTodayOrder(customer)).toMatchObject({
    paymentStatus: 'paid',
    coinsUsed: 600,
    walletCents: 600,
    cardCents: 0,
  });
});

test('coins are spent from the earliest-expiring lot that has not expired', async () => {
  const { customer } = await createCustomerWithCredit({ coins: 500 });
  await creditTestWallet(server, customer, {
    coins: 200,
    expiresAt: '2027-04-01T00:00:00Z',
  });
  await creditTestWallet(server, customer, {
    coins: 900,
    expiresAt: '2027-03-08T14:30:00Z',
  });
  await runJobsAt(server, '09:30');
  expect((await listCoinLots()).map(lot => lot.remaining)).toEqual([100, 0, 0]);
  expect(await listTransactions(customer)).toContainEqual(
    expect.objectContaining({ type: 'coin_expire', coins: -900 }),
  );
  expect((await getWallet(customer)).coins).toBe(100);
});

test.each([
  ['card_declined', TEST_CARD_NUMBERS.declined],
  ['no_card', null],
])(
  '%s fails the order, restores the lots and exactly the cash, and notifies',
  async (failReason, cardNumber) => {
    const { customer, courier } = await createCustomerWithCredit(
      { coins: 300, cashCents: 500 },
      { cardNumber },
    );
    const lots = await listCoinLots();
    await runJobsAt(server, '09:30');
    const order = await getTodayOrder(customer);
    expect(order).toMatchObject({
      state: 'failed',
      paymentStatus: 'failed',
      failReason,
      refundedCents: 0,
    });
    expect(await getWallet(customer)).toMatchObject({
      coins: 300,
      cashCents: 500,
    });
    expect(await listCoinLots()).toEqual(lots);
    expect(await listCharges(server)).toEqual([]);
    expect(await listMessages(server, { orderId: order.id })).toMatchObject([
      { channel: 'push', kind: 'payment_failed' },
      { channel: 'mail', kind: 'payment_failed' },
    ]);
    expect((await courier.get('/courier/run')).body.items).toEqual([]);
  },
);

test('GET /wallet/transactions pages from the newest entry', async () => {
  const { customer } = await createCustomerWithCredit({ cashCents: 100 });
  for (const cashCents of [200, 300])
    await creditTestWallet(server, customer, { cashCents });
  const firstPage = await expectSuccess(
    customer.get('/wallet/transactions?limit=2'),
  );
  expect(firstPage.items).toMatchObject([
    { amountCents: 300 },
    { amountCents: 200 },
  ]);
  expect(
    (
      await customer.get(
        `/wallet/transactions?limit=2&cursor=${firstPage.nextCursor}`,
      )
    ).body,
  ).toMatchObject({ items: [{ amountCents: 100 }], nextCursor: null });
});
