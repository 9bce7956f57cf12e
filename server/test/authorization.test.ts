import { ROLES } from '@noonplate/contracts';
import { expect, test } from 'vitest';
import { createApp } from '../src/app';
import {
  buildAddressRequest,
  createApiClient,
  createTestCustomer,
  createTestKitchen,
  createTestStaff,
  creditTestWallet,
  expectError,
  expectSuccess,
  getTodayOrder,
  listRegisteredRoutes,
  LOS_ANGELES,
  readAllTables,
  runJobsAt,
  setUpTestServer,
  TODAY,
  uploadProofPhoto,
} from './support';

const server = setUpTestServer();

// The expected access follows from the path, independently of what a route declares.
const PUBLIC_PATHS =
  /^\/(health|config|waitlist|zips|photos|labels|auth\/(?!signout))/;
const ANY_ROLE_ROUTES =
  /^(?!DELETE \/me$)\w+ \/(me|devices|notifications|auth\/signout)\b/;
// A dish is not private to a customer.
const SHARED_DISH_PATHS = /^\/(favorites|dishes)\//;
const OWNER_MARKER = 'Zq7';

function listExpectedRoles({ name, url }) {
  if (ANY_ROLE_ROUTES.test(name)) return ROLES;
  return [/^\/(admin|chef|courier)\//.exec(url)?.[1] ?? 'customer'];
}

/** Creates a customer and a kitchen whose names, address and messages hold OWNER_MARKER. */
async function createOwnerData() {
  const { metro, dishes } = await createTestKitchen(server, {
    dishes: [{ name: OWNER_MARKER }],
  });
  const owner = await createTestCustomer(server, {
    signUp: { name: OWNER_MARKER },
    address: { street: OWNER_MARKER },
  });
  await creditTestWallet(server, owner, { cashCents: 500 });
  await expectSuccess(owner.put(`/favorites/${dishes[0].id}`));
  await runJobsAt(server, '09:30');
  const orderId = (await getTodayOrder(owner)).id;
  const idsByCollection = {
    orders: orderId,
    ratings: orderId,
    tracking: orderId,
    dishes: dishes[0].id,
    addresses: owner.addressId,
    'payment-methods': (await expectSuccess(owner.get('/payment-methods')))
      .items[0].id,
    threads: (
      await expectSuccess(
        owner.post('/support/threads', { text: OWNER_MARKER }),
      )
    ).id,
  };
  return { metro, idsByCollection };
}

test('every route refuses no token, each wrong role, another customer and other staff, and changes nothing', async () => {
  const { metro, idsByCollection } = await createOwnerData();
  const otherKitchen = await createTestKitchen(server, {
    location: LOS_ANGELES,
  });
  const customer = await createTestCustomer(server, { zip: LOS_ANGELES.zip });
  const usersByRole = {
    customer: [customer],
    chef: [otherKitchen.metro.chef],
    courier: [
      otherKitchen.courier,
      await createTestStaff(server, 'courier', metro),
    ],
    admin: [await createTestStaff(server, 'admin')],
  };
  // Valid for every route with an id, so that validation cannot mask a missing ownership check.
  const payload = {
    ...buildAddressRequest(),
    ...{
      dishId: otherKitchen.dishes[0].id,
      addressId: customer.addressId,
      quantity: 1,
      stars: 1,
      reason: 'other',
      problem: 'running_late',
      reply: 'wait',
      text: 'Hello',
      lastMessageId: '1',
    },
    ...{
      missingPortionCount: 1,
      portionCount: 1,
      orderCount: 1,
      refundCents: 1200,
    },
  };

  function callRoute(client, { method, url: pattern }) {
    if (pattern.endsWith('/photo'))
      return uploadProofPhoto(client, idsByCollection.orders);
    const url = pattern
      .replace(':date', TODAY)
      .replace(
        /([\w-]+)\/:\w+/g,
        (_, collection) => `${collection}/${idsByCollection[collection] ?? 1}`,
      );
    return client.send({
      method,
      url,
      query: { missingPortionCount: '1' },
      headers: { 'idempotency-key': 'key' },
      payload: method === 'GET' ? undefined : payload,
    });
  }

  const routes = await listRegisteredRoutes(server);
  const initialTables = await readAllTables(server);
  expect(routes.length).toBeGreaterThan(100);
  for (const route of routes) {
    expect(route.config.roles === 'public', route.name).toBe(
      PUBLIC_PATHS.test(route.url),
    );
    if (PUBLIC_PATHS.test(route.url)) continue;
    const expectStatus = async (client, status) =>
      expect((await callRoute(client, route)).status, route.name).toBe(status);

    for (const token of [undefined, 'unknown-token'])
      await expectStatus(createApiClient(server.app, token), 401);
    for (const [role, users] of Object.entries(usersByRole)) {
      const collection = /([\w-]+)\/:(id|\w+Id)\b/.exec(route.url)?.[1];
      for (const user of users) {
        if (!listExpectedRoles(route).includes(role))
          await expectStatus(user, 403);
        else if (role === 'admin' || SHARED_DISH_PATHS.test(route.url))
          continue;
        else if (collection) {
          expect(idsByCollection, route.name).toHaveProperty(collection);
          await expectStatus(user, 404);
        } else if (route.method === 'GET') {
          expect(
            JSON.stringify(await expectSuccess(callRoute(user, route))),
            route.name,
          ).not.toContain(OWNER_MARKER);
        }
      }
    }
  }

  const { orders: orderId, dishes: dishId } = idsByCollection;
  await expectError(
    customer.post('/ratings', { orderId, stars: 1 }),
    'not_found',
  );
  await expectError(
    customer.post('/support/threads', { orderId, text: 'Hello' }),
    'not_found',
  );
  await expectError(
    otherKitchen.metro.chef.put(`/chef/menus/${TODAY}`, {
      items: [{ dishId, portionCap: 5 }],
    }),
    'not_found',
  );
  expect(await readAllTables(server)).toEqual(initialTables);
});

test('a route without config.roles cannot be registered', async () => {
  const app = await createApp(server.context);
  expect(() => app.get('/undeclared', () => ({}))).toThrow(
    'must declare config.roles',
  );
  await app.close();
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
