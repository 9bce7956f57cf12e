import { ERROR_STATUS_BY_CODE, LIMITS } from '@noonplate/contracts';
import { expect, test } from 'vitest';
import {
  createTestCustomers,
  createTestMetro,
  expectError,
  insertTestUser,
  setUpTestServer,
} from './support';

const server = setUpTestServer();

test('a validation error names each invalid field', () =>
  expectError(
    server.anonymous.post('/auth/signup', {
      name: 5,
      email: ['a@example.com'],
      zip: 10001,
    }),
    'invalid_input',
    { name: 'invalid', email: 'invalid', password: 'required', zip: 'invalid' },
  ));

test.each([
  ['truncated JSON', 'application/json', '{"email":', 'invalid_input'],
  ['no body', 'application/json', '', 'invalid_input'],
  ['null', 'application/json', 'null', 'invalid_input'],
  [
    'invalid UTF-8',
    'application/json',
    Buffer.from([0x22, 0xff, 0xfe, 0x22]),
    'invalid_input',
  ],
  [
    'a __proto__ key',
    'application/json',
    '{"__proto__":{},"email":"a@example.com","password":"a"}',
    'invalid_input',
  ],
  [
    '30,000 nested arrays',
    'application/json',
    '['.repeat(30_000) + ']'.repeat(30_000),
    'invalid_input',
  ],
  ['plain text', 'text/plain', 'text', 'invalid_input'],
  ['XML', 'application/xml', '<a/>', 'invalid_input'],
  [
    'a body over the limit',
    'application/json',
    JSON.stringify({ email: 'a'.repeat(LIMITS.jsonBodyBytes) }),
    'payload_too_large',
  ],
] as const)('a request with %s is rejected', (_, contentType, payload, code) =>
  expectError(
    server.anonymous.send({
      method: 'POST',
      url: '/auth/signin',
      headers: { 'content-type': contentType },
      payload,
    }),
    code,
  ),
);

test.each([
  '2026-12-31T23:59:60Z',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:00',
  '2027-02-30T12:00:00Z',
  '2027-03-08T12:00:00',
  '2027-03-08T12:00:00+05',
  '2027-03-08',
])('the instant %s is rejected', async at => {
  const courier = await insertTestUser(server, 'courier');
  await expectError(
    courier.post('/courier/pings', { lat: 40, lng: -74, at }),
    'invalid_input',
    { at: 'invalid' },
  );
});

test.each(['0000-01-01', '0000-02-29', '2027-02-29', '2027-3-9', 'tomorrow'])(
  'the date %s is rejected',
  async date => {
    await createTestMetro(server);
    const [customer] = await createTestCustomers(server, 1);
    await expectError(customer.post(`/days/${date}/skip`), 'invalid_input', {
      date: 'invalid',
    });
    await expectError(customer.delete(`/days/${date}/skip`), 'invalid_input', {
      date: 'invalid',
    });
  },
);

test.each([
  'limit=0',
  'limit=101',
  'limit=1.5',
  'limit=Infinity',
  'limit=-1e999',
  'limit=1&limit=2',
  'cursor=abc',
  'cursor=%ZZ',
])('the query %s is rejected', async query => {
  const customer = await insertTestUser(server, 'customer');
  await expectError(
    customer.get(`/wallet/transactions?${query}`),
    'invalid_input',
  );
});

test.each([
  '/orders/abc',
  '/orders/0',
  '/orders/1e3',
  `/orders/${'9'.repeat(30)}`,
  '/orders/%00',
  '/tracking/-1',
  '/unknown',
])('GET %s returns 404', async path => {
  const customer = await insertTestUser(server, 'customer');
  await expectError(customer.get(path), 'not_found');
});

test.each([
  ['invalid percent-encoding', '%E0%A4%A'],
  ['a lone percent sign', '100%'],
  ['500 characters', '1'.repeat(500)],
])(
  'a path parameter with %s returns a 4xx with a code and a message',
  async (_, parameter) => {
    const { status, body } = await server.anonymous.get(`/zips/${parameter}`);
    expect(ERROR_STATUS_BY_CODE[body.code], JSON.stringify(body)).toBe(status);
    expect(status).toBeLessThan(500);
  },
);
