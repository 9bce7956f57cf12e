import { LIMITS } from '@noonplate/contracts';
import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import {
  buildAddressRequest,
  collectStatuses,
  createTestMetro,
  expectError,
  expectSuccess,
  NEW_YORK,
  setUpTestServer,
  signUpTestCustomer,
  UNSERVED_ZIP,
} from './support';

const server = setUpTestServer();

beforeEach(async () => {
  await createTestMetro(server);
});

test('POST /addresses normalizes the text and completes the address from its ZIP', async () => {
  const customer = await signUpTestCustomer(server);
  const { body } = await customer.post(
    '/addresses',
    buildAddressRequest({
      street: ' 350  5th Ave\n',
      unit: ' ',
      zip: '10001-0001',
      instructions: ' Ring twice\r\nLeave at desk ',
    }),
  );
  expect(body).toMatchObject({
    street: '350 5th Ave',
    unit: null,
    zip: '10001',
    instructions: 'Ring twice\nLeave at desk',
    city: 'New York',
    timezone: NEW_YORK.timezone,
    lat: expect.closeTo(40.75, 1),
    lng: expect.closeTo(-74, 1),
    isDefault: true,
  });
});

test.each([
  ['11:00', '12:00'],
  ['19:00', '20:00'],
])(
  'POST /addresses accepts the window %s to %s',
  async (windowStart, windowEnd) => {
    const customer = await signUpTestCustomer(server);
    const { body } = await customer.post(
      '/addresses',
      buildAddressRequest({ windowStart, windowEnd }),
    );
    expect(body).toMatchObject({ windowStart, windowEnd });
  },
);

test.each([
  ['10:59', '12:00', { windowStart: 'outside_delivery_hours' }],
  ['19:00', '20:01', { windowEnd: 'outside_delivery_hours' }],
  ['12:00', '12:59', { windowEnd: 'window_too_short' }],
  ['14:00', '12:00', { windowEnd: 'window_too_short' }],
  ['noon', '24:00', { windowStart: 'invalid', windowEnd: 'invalid' }],
] as const)(
  'POST /addresses rejects the window %s to %s with %j',
  async (windowStart, windowEnd, fields) => {
    const customer = await signUpTestCustomer(server);
    await expectError(
      customer.post(
        '/addresses',
        buildAddressRequest({ windowStart, windowEnd }),
      ),
      'invalid_input',
      fields,
    );
  },
);

test('POST /addresses saves nothing for an unserved ZIP', async () => {
  const customer = await signUpTestCustomer(server);
  await expectError(
    customer.post('/addresses', buildAddressRequest({ zip: UNSERVED_ZIP })),
    'zip_not_served',
  );
  expect((await customer.get('/addresses')).body.items).toEqual([]);
});

test('concurrent requests keep the address limit and one default', async () => {
  const customer = await signUpTestCustomer(server);
  const statuses = await collectStatuses(
    range(LIMITS.addressCount + 1).map(() =>
      customer.post('/addresses', buildAddressRequest()),
    ),
  );
  const { items } = await expectSuccess(customer.get('/addresses'));
  expect(statuses.slice(-2)).toEqual([200, 409]);
  expect(items).toHaveLength(LIMITS.addressCount);
  expect(items.filter(address => address.isDefault)).toHaveLength(1);
});
