import { ROLES } from '@noonplate/contracts';
import { expect, test } from 'vitest';
import { createApp } from '../src/app';
import {
  createApiClient,
  createDispatchedOrder,
  createTestCustomer,
  createTestCustomers,
  createTestKitchen,
  createTestStaff,
  creditTestWallet,
  expectError,
  expectSuccess,
  getTodayOrder,
  insertTestUser,
  setUpTestServer,
  signUpTestCustomer,
  TODAY,
  uploadProofPhoto,
} from './support';

const server = setUpTestServer();

const OWN_ORDER_ROUTES = [
  'GET /orders/:id',
  'GET /orders/:id/alternatives',
  'GET /orders/:id/checkout',
  'POST /orders/:id/swap',
  'POST /orders/:id/address',
  'POST /orders/:id/confirm',
  'POST /orders/:id/skip',
  'POST /orders/:id/cancel',
  'GET /tracking/:id',
  'POST /ratings',
  'PATCH /ratings/:id',
];
const ASSIGNED_ORDER_ROUTES = [
  'POST /courier/orders/:id/start',
  'POST /courier/orders/:id/deliver',
  'POST /courier/orders/:id/fail',
];
const ROUTES_BY_ROLE = {
  customer: [
    ...OWN_ORDER_ROUTES,
    'GET /today',
    'GET /week',
    `POST /days/${TODAY}/skip`,
    `DELETE /days/${TODAY}/skip`,
    'GET /addresses',
    'POST /addresses',
    'GET /preferences',
    'PUT /preferences',
    'GET /payment-methods',
    'POST /payment-methods',
    'GET /schedule',
    'GET /schedule/terms',
    'POST /schedule',
    'GET /orders',
    'GET /dishes/:id/reorder-options',
    'GET /favorites',
    'PUT /favorites/:id',
    'DELETE /favorites/:id',
    'GET /notification-settings',
    'PATCH /notification-settings',
    'GET /wallet',
    'GET /wallet/transactions',
  ],
  courier: [
    ...ASSIGNED_ORDER_ROUTES,
    'POST /courier/orders/:id/photo',
    'GET /courier/run',
    'POST /courier/pings',
  ],
};

function callRoute(client, route: string, id = '1', payload?: object) {
  const [method, url] = route.replace(':id', id).split(' ');
  return client.send({ method, url, payload });
}

test.each([undefined, 'unknown-token'])(
  'every private route returns 401 for the token %s',
  async token => {
    for (const route of [
      ...Object.values(ROUTES_BY_ROLE).flat(),
      'GET /me',
      'PUT /me/profile',
      'PUT /me/password',
      'PUT /me/phone',
      'DELETE /me/phone',
      'POST /me/reauthentication-codes',
      'POST /devices',
      'GET /notifications',
      'GET /notifications/unread-count',
      'POST /notifications/read',
      'POST /auth/signout',
    ])
      await expectError(
        callRoute(createApiClient(server.app, token), route),
        'unauthenticated',
      );
  },
);

test.each(ROLES)(
  'the routes of other roles return 403 for the role %s',
  async role => {
    const user = await insertTestUser(server, role);
    const routes = Object.entries(ROUTES_BY_ROLE).flatMap(
      ([allowedRole, roleRoutes]) => (allowedRole === role ? [] : roleRoutes),
    );
    for (const route of routes)
      await expectError(callRoute(user, route), 'forbidden');
  },
);

test('a route without config.roles cannot be registered', async () => {
  const app = await createApp(server.context);
  expect(() => app.get('/undeclared', () => ({}))).toThrow(
    'must declare config.roles',
  );
  await app.close();
});

test("another customer's order returns 404 and stays unchanged", async () => {
  await createTestKitchen(server);
  const [owner, otherCustomer] = await createTestCustomers(server, 2);
  const order = await getTodayOrder(owner);
  const payload = {
    dishId: order.dishId,
    addressId: otherCustomer.addressId,
    orderId: order.id,
    stars: 1,
  };
  for (const route of OWN_ORDER_ROUTES)
    await expectError(
      callRoute(otherCustomer, route, order.id, payload),
      'not_found',
    );
  expect(await getTodayOrder(owner)).toEqual(order);
});

test("another customer's address returns 404 in an order and in a schedule", async () => {
  await createTestKitchen(server);
  const activeCustomer = await createTestCustomer(server);
  const newCustomer = await createTestCustomer(server, { startDate: null });
  const { id } = await getTodayOrder(activeCustomer);
  await expectError(
    activeCustomer.post(`/orders/${id}/address`, {
      addressId: newCustomer.addressId,
    }),
    'not_found',
  );
  await expectError(
    newCustomer.post('/schedule', {
      startDate: TODAY,
      days: [{ weekday: 1, addressId: activeCustomer.addressId }],
    }),
    'not_found',
  );
});

test("lists contain none of another customer's rows", async () => {
  const { dishes } = await createTestKitchen(server);
  const owner = await createTestCustomer(server);
  await creditTestWallet(server, owner, { cashCents: 500 });
  await expectSuccess(owner.put(`/favorites/${dishes[0].id}`));
  const otherCustomer = await signUpTestCustomer(server);
  for (const path of [
    '/addresses',
    '/payment-methods',
    '/favorites',
    '/wallet/transactions',
  ])
    expect((await otherCustomer.get(path)).body).toEqual({
      items: [],
      nextCursor: null,
    });
});

test("another courier's order returns 404 and stays unchanged", async () => {
  const { metro, customer, order } = await createDispatchedOrder(server);
  const otherCourier = await createTestStaff(server, 'courier', metro);
  for (const route of ASSIGNED_ORDER_ROUTES)
    await expectError(
      callRoute(otherCourier, route, order.id, { reason: 'other' }),
      'not_found',
    );
  await expectError(uploadProofPhoto(otherCourier, order.id), 'not_found');
  expect((await otherCourier.get('/courier/run')).body.items).toEqual([]);
  expect(await getTodayOrder(customer)).toEqual(order);
});
