import { expect, test } from 'vitest';
import {
  createCardToken,
  createLoggedServer,
  createTestCustomer,
  createTestKitchen,
  creditTestWallet,
  expectError,
  expectSuccess,
  findTablesContaining,
  listMessages,
  listWeekOrders,
  runJobsAt,
  setUpTestServer,
  TEST_CARD_NUMBERS,
  TOMORROW,
} from './support';

const server = setUpTestServer();

const MASTERCARD_NUMBER = '5555555555554444';

const listCards = async customer =>
  (await expectSuccess(customer.get('/payment-methods'))).items;
const addCard = (customer, number, expiry?) =>
  expectSuccess(
    customer.post('/payment-methods', {
      providerToken: createCardToken(number, expiry),
    }),
  );

async function getPaymentWarning(customer) {
  const [order] = await listWeekOrders(customer);
  return (await expectSuccess(customer.get(`/orders/${order.id}/checkout`)))
    .paymentWarning;
}

test('no table and no log line holds the card number after it is added and charged', async () => {
  const loggedServer = await createLoggedServer(server);
  await createTestKitchen(loggedServer);
  const customer = await createTestCustomer(loggedServer, {
    cardNumber: MASTERCARD_NUMBER,
  });
  await expectError(
    customer.post('/payment-methods', { providerToken: MASTERCARD_NUMBER }),
    'invalid_input',
  );
  await runJobsAt(loggedServer, '09:30');

  expect(await findTablesContaining(server, '"4444"')).toContain(
    'payment_methods',
  );
  expect(await findTablesContaining(server, MASTERCARD_NUMBER)).toEqual([]);
  expect(loggedServer.logLines.join('')).toContain('/payment-methods');
  expect(loggedServer.logLines.join('')).not.toContain(MASTERCARD_NUMBER);
});

test('the default can be changed, removing it promotes another, and removing the last one warns at checkout', async () => {
  await createTestKitchen(server);
  const [customer, otherCustomer] = [
    await createTestCustomer(server),
    await createTestCustomer(server),
  ];
  const [first] = await listCards(customer);
  const second = await addCard(customer, MASTERCARD_NUMBER, {
    expMonth: 3,
    expYear: 2027,
  });
  expect(second).toMatchObject({ isDefault: false, expiryStatus: 'expiring' });
  await expectError(
    otherCustomer.delete(`/payment-methods/${second.id}`),
    'not_found',
  );

  await expectSuccess(customer.post(`/payment-methods/${second.id}/default`));
  expect((await listCards(customer)).map(card => card.isDefault)).toEqual([
    false,
    true,
  ]);
  await expectSuccess(customer.delete(`/payment-methods/${second.id}`));
  expect(await listCards(customer)).toEqual([first]);
  expect(await getPaymentWarning(customer)).toBeNull();

  await expectSuccess(customer.delete(`/payment-methods/${first.id}`));
  expect(await getPaymentWarning(customer)).toBe('no_card');
  await creditTestWallet(server, customer, { cashCents: 1200 });
  expect(await getPaymentWarning(customer)).toBeNull();
});

test('the second decline in a row pauses the schedule', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server, {
    cardNumber: TEST_CARD_NUMBERS.declined,
  });
  await runJobsAt(server, '09:30');
  expect(await getPaymentWarning(customer)).toBe('card_declined');
  expect((await expectSuccess(customer.get('/schedule'))).pause).toBeNull();

  await runJobsAt(server, '09:30', TOMORROW);

  expect((await expectSuccess(customer.get('/schedule'))).pause).toMatchObject({
    reason: 'payment_failed',
    endDate: null,
  });
  expect(
    (await listWeekOrders(customer)).slice(0, 6).map(order => order.skipReason),
  ).toEqual(Array(6).fill('paused'));
  expect(
    await listMessages(server, { channel: 'push', kind: 'schedule_paused' }),
  ).toHaveLength(1);
});

test('a paid order between two declines leaves the schedule running', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server, {
    cardNumber: TEST_CARD_NUMBERS.declined,
  });
  await runJobsAt(server, '09:30');
  await creditTestWallet(server, customer, { cashCents: 1200 });
  await runJobsAt(server, '09:30', TOMORROW);
  const [order] = await listWeekOrders(customer);
  await expectSuccess(
    customer.post(`/orders/${order.id}/quantity`, { quantity: 2 }),
  );
  await runJobsAt(server, '09:30', order.date);

  expect(
    await listMessages(server, { channel: 'push', kind: 'payment_failed' }),
  ).toHaveLength(2);
  expect((await expectSuccess(customer.get('/schedule'))).pause).toBeNull();
});
