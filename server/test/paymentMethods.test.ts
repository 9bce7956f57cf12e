import { beforeEach, expect, test } from 'vitest';
import {
  createCardToken,
  createTestMetro,
  expectError,
  expectSuccess,
  setUpTestServer,
  signUpTestCustomer,
  TEST_CARD_NUMBERS,
} from './support';

const server = setUpTestServer();

let customer;
const postCard = (providerToken: string) =>
  customer.post('/payment-methods', { providerToken });

beforeEach(async () => {
  await createTestMetro(server);
  customer = await signUpTestCustomer(server);
});

test('the first card is the default, a repeated card is saved once, and no token is returned', async () => {
  for (const number of [
    '4242 4242 4242 4242',
    '4242-4242-4242-4242',
    '5555555555554444',
  ])
    await expectSuccess(postCard(createCardToken(number)));
  const sharedFields = {
    id: expect.any(String),
    expiryStatus: 'valid',
    expMonth: 12,
    expYear: 2035,
  };
  expect((await customer.get('/payment-methods')).body.items).toEqual([
    { ...sharedFields, brand: 'Visa', last4: '4242', isDefault: true },
    { ...sharedFields, brand: 'Mastercard', last4: '4444', isDefault: false },
  ]);
});

test('a card is valid through its expiry month', async () => {
  const createToken = (expMonth: number) =>
    createCardToken(TEST_CARD_NUMBERS.approved, { expMonth, expYear: 2027 });
  await expectError(postCard(createToken(2)), 'invalid_input', {
    providerToken: 'expired',
  });
  await expectSuccess(postCard(createToken(3)));
});

test('POST /payment-methods rejects a token that the gateway did not issue', () =>
  expectError(postCard('tok_unknown'), 'invalid_input', {
    providerToken: 'unknown',
  }));
