import { ALLERGENS, LIMITS } from '@noonplate/contracts';
import { range } from 'es-toolkit';
import { extractText, getDocumentProxy } from 'unpdf';
import { expect, test } from 'vitest';
import {
  addMenuDish,
  addTestAddress,
  advanceClock,
  type ApiClient,
  buildAddressRequest,
  buildPreferencesRequest,
  collectStatuses,
  createTestCustomer,
  createTestCustomers,
  createTestKitchen,
  createTestMetro,
  expectError,
  expectSuccess,
  getTodayOrder,
  getWallet,
  listMessages,
  LOS_ANGELES,
  runJobs,
  runJobsAt,
  setGatewayFailureMode,
  setLocalTime,
  setUpTestServer,
  startTestDelivery,
  TEST_CARD_NUMBERS,
  TODAY,
  TOMORROW,
  creditTestWallet,
} from './support';

const server = setUpTestServer();

function createKitchenClient(chef: ApiClient, dishId: string) {
  const dishPath = `/chef/kitchen/${TODAY}/dishes/${dishId}`;
  return {
    getDay: (date = TODAY) =>
      expectSuccess(chef.get(`/chef/kitchen?date=${date}`)),
    startDish: () => chef.post(`${dishPath}/start`),
    previewShortage: (count: number) =>
      chef.get(`${dishPath}/shortage-preview?missingPortionCount=${count}`),
    reportShortage: (payload: object, key = 'key-1') =>
      chef.send({
        method: 'POST',
        url: `${dishPath}/shortages`,
        headers: { 'idempotency-key': key },
        payload,
      }),
    getLabelPath: async (payload = {}) => {
      const { url } = await expectSuccess(
        chef.post(`/chef/kitchen/${TODAY}/label-urls`, payload),
      );
      return url.replace(server.context.settings.publicUrl, '');
    },
  };
}

async function createKitchen(dish = {}) {
  const kitchen = await createTestKitchen(server, { dishes: [dish] });
  return {
    ...kitchen,
    ...createKitchenClient(kitchen.metro.chef, kitchen.dishes[0].id),
  };
}

async function createHousehold(mealsPerDay: number, options = {}) {
  const [customer] = await createTestCustomers(server, 1, {
    preferences: { mealsPerDay },
    address: { street: `${mealsPerDay} Main St` },
    ...options,
  });
  return customer;
}

async function readPageTexts(path: string) {
  const { body, headers } = await server.anonymous.get(path);
  expect(headers['content-type']).toBe('application/pdf');
  const document = await getDocumentProxy(new Uint8Array(body));
  expect((await document.getPage(1)).view).toEqual([0, 0, 4 * 72, 2 * 72]);
  const { text } = await extractText(document);
  return text.map(pageText => pageText.replace(/\s+/g, ' '));
}

test('only paid orders count: 5 portions, 5 labels and 2 stops', async () => {
  const kitchen = await createKitchen({ allergens: ['tree_nuts'] });
  const household = await createHousehold(4);
  await createHousehold(1);
  await createHousehold(3, { cardNumber: TEST_CARD_NUMBERS.declined });
  for (const [action, quantity] of Object.entries({ cancel: 2, skip: 1 })) {
    const customer = await createHousehold(quantity);
    const { id } = await getTodayOrder(customer);
    await expectSuccess(customer.post(`/orders/${id}/${action}`));
  }
  expect(await kitchen.getDay()).toMatchObject({
    isForecast: true,
    portionCount: 8,
  });
  setLocalTime(server, '09:30');
  expect(await kitchen.getDay()).toMatchObject({
    isForecast: false,
    portionCount: 0,
    pendingPortionCount: 8,
  });

  await runJobs(server);
  expect(await kitchen.getDay()).toMatchObject({
    portionCount: 5,
    orderCount: 2,
    pendingPortionCount: 0,
    firstWindowStart: '12:00',
    items: [{ name: 'Rice bowl', portionCount: 5 }],
  });
  const { items } = await expectSuccess(kitchen.courier.get('/courier/run'));
  expect(items.map(item => item.stopNumber)).toEqual([1, 2]);
  const pages = await readPageTexts(await kitchen.getLabelPath());
  expect(pages).toHaveLength(5);
  expect(pages[0]).toContain('Stop 1');
  expect(pages[4]).toContain('Stop 2');
  const { code, customerName } = items.find(
    item => item.userId === household.id,
  );
  const courierName = (await kitchen.courier.get('/me')).body.name;
  for (const expectedText of [
    customerName,
    courierName,
    'Mar 8, 2027',
    '2 of 4',
    'Rice bowl',
    'rice, carrots',
    'Contains: TREE NUTS',
  ])
    expect(pages.filter(page => page.includes(code))[1]).toContain(
      expectedText,
    );
});

test('the label and the run show the address as it was at the cutoff', async () => {
  const kitchen = await createKitchen();
  const customer = await createHousehold(1);
  const addressId = await addTestAddress(customer, {
    label: 'office',
    street: '5 Old St',
  });
  setLocalTime(server, '09:00');
  const { id } = await getTodayOrder(customer);
  await expectSuccess(customer.post(`/orders/${id}/address`, { addressId }));
  await runJobsAt(server, '09:30');
  setLocalTime(server, '10:00');
  await expectSuccess(
    customer.put(
      `/addresses/${addressId}`,
      buildAddressRequest({ label: 'office', street: '9 New St' }),
    ),
  );

  expect(await readPageTexts(await kitchen.getLabelPath())).toEqual([
    expect.stringContaining('5 Old St'),
  ]);
  const run = await expectSuccess(kitchen.courier.get('/courier/run'));
  expect(run.items[0].address.street).toBe('5 Old St');
});

test('labels print names in their own script, or romanized', async () => {
  const kitchen = await createKitchen();
  const printedNames = [
    'Zoë O’Neill-Muñoz',
    'Nguyễn Thị Hồng',
    'Ελένη Жукова',
    '山田さくら',
    '陳美玲',
    '김민준',
  ];
  for (const name of [...printedNames, 'प्रिया'])
    await createTestCustomer(server, { signUp: { name } });
  await runJobsAt(server, '09:30');
  const text = (await readPageTexts(await kitchen.getLabelPath())).join();
  for (const name of [...printedNames, 'priya']) expect(text).toContain(name);
});

test('the longest ingredient list continues on further labels, each with all allergens', async () => {
  const ingredients = range(LIMITS.dish.ingredientCount).map(index =>
    `blend${index} `.padEnd(
      LIMITS.dish.ingredientLength,
      index % 2 ? 'q' : 'qqqqqqqqqq ',
    ),
  );
  const kitchen = await createKitchen({ ingredients, allergens: ALLERGENS });
  await createHousehold(1);
  await runJobsAt(server, '09:30');
  const pages = await readPageTexts(await kitchen.getLabelPath());
  for (const page of pages)
    expect(page).toContain(
      'MILK, EGGS, FISH, SHELLFISH, TREE NUTS, PEANUTS, WHEAT, SOY, SESAME',
    );
  const printedText = pages
    .map(
      page =>
        /SESAME(.*)(Ingredients continue|End of ingredients)/.exec(page)[1],
    )
    .join('');
  expect(printedText.replaceAll(' ', '')).toContain(
    ingredients.join().replaceAll(' ', ''),
  );
});

test('a label URL covers one metro, date and dish, and expires', async () => {
  const kitchen = await createKitchen();
  const [customer] = await createTestCustomers(server, 2);
  const { id: dishId } = await addMenuDish(server, kitchen.metro, {
    name: 'Lentil soup',
  });
  const { id } = await getTodayOrder(customer);
  await expectSuccess(customer.post(`/orders/${id}/swap`, { dishId }));
  await runJobsAt(server, '09:30');
  const path = await kitchen.getLabelPath({ dishId });
  expect(await readPageTexts(path)).toEqual([
    expect.stringContaining('Lentil soup'),
  ]);

  for (const changedPath of [
    path.replace(`/${dishId}?`, '?'),
    path.replace(TODAY, TOMORROW),
    path.replace('/labels/', '/labels/9'),
    path.split('?')[0],
  ])
    await expectError(server.anonymous.get(changedPath), 'forbidden');
  advanceClock(server, { minutes: 30 });
  await expectError(server.anonymous.get(path), 'forbidden');
});

test('startDish starts each paid order once, including one that is paid later', async () => {
  const kitchen = await createKitchen();
  const [walletCustomer, cardCustomer] = await createTestCustomers(server, 2);
  await creditTestWallet(server, walletCustomer, { cashCents: 1200 });
  await setGatewayFailureMode(server, 'timeout_before_charge');
  await runJobsAt(server, '09:30');
  expect(
    await collectStatuses([kitchen.startDish(), kitchen.startDish()]),
  ).toEqual([200, 200]);
  expect((await getTodayOrder(walletCustomer)).state).toBe('preparing');
  expect((await getTodayOrder(cardCustomer)).state).toBe('locked');

  await setGatewayFailureMode(server, 'none');
  await runJobsAt(server, '09:40');
  expect((await kitchen.getDay()).items).toMatchObject([
    { portionCount: 2, unstartedPortionCount: 1 },
  ]);
  await expectSuccess(kitchen.startDish());
  await runJobs(server);
  expect((await getTodayOrder(cardCustomer)).state).toBe('preparing');
  expect(await listMessages(server, { kind: 'preparing' })).toHaveLength(2);
});

test('a repeated shortage request fails and refunds only the order with the latest window', async () => {
  const kitchen = await createKitchen();
  const customer = await createHousehold(2, {
    address: { windowStart: '17:00', windowEnd: '18:00' },
  });
  await createHousehold(2);
  await createHousehold(4);
  await runJobsAt(server, '09:30');
  const preview = await expectSuccess(kitchen.previewShortage(1));
  expect(preview).toEqual({
    missingPortionCount: 1,
    portionCount: 2,
    orderCount: 1,
    refundCents: 2400,
  });
  expect(
    await collectStatuses([
      kitchen.reportShortage(preview),
      kitchen.reportShortage(preview),
    ]),
  ).toEqual([200, 200]);

  const order = await getTodayOrder(customer);
  expect(order).toMatchObject({
    state: 'failed',
    failReason: 'kitchen_shortage',
  });
  expect((await getWallet(customer)).cashCents).toBe(2400);
  expect((await kitchen.getDay()).items).toMatchObject([
    { portionCount: 6, shortageOrderCodes: [order.code] },
  ]);
});

test('a shortage excludes an order that went out after the preview', async () => {
  const kitchen = await createKitchen();
  const customer = await createHousehold(1);
  await createHousehold(3);
  await runJobsAt(server, '09:30');
  const preview = await expectSuccess(kitchen.previewShortage(1));
  await startTestDelivery(kitchen.courier, (await getTodayOrder(customer)).id);

  await expectError(kitchen.reportShortage(preview), 'shortage_changed');
  await expectError(kitchen.previewShortage(4), 'invalid_input', {
    missingPortionCount: 'out_of_range',
  });
  expect((await kitchen.getDay()).items).toMatchObject([
    { portionCount: 4, unsentPortionCount: 3 },
  ]);
});

test('a recalled order is listed by its code and has no label', async () => {
  const kitchen = await createKitchen({ allergens: ['soy'] });
  const customer = await createTestCustomer(server);
  await runJobsAt(server, '09:30');
  expect(await kitchen.getDay(TOMORROW)).toMatchObject({
    isForecast: true,
    portionCount: 1,
  });
  const { version } = await expectSuccess(customer.get('/preferences'));
  await expectSuccess(
    customer.put(
      '/preferences',
      buildPreferencesRequest({ allergens: ['soy'], version }),
    ),
  );

  expect((await kitchen.getDay()).items).toMatchObject([
    {
      portionCount: 0,
      recalledOrderCodes: [(await getTodayOrder(customer)).code],
    },
  ]);
  await expectError(
    server.anonymous.get(await kitchen.getLabelPath()),
    'not_found',
  );
});

test("another metro's chef and other roles cannot read or change the orders", async () => {
  const kitchen = await createKitchen();
  const dishId = kitchen.dishes[0].id;
  const customer = await createHousehold(1);
  const { chef } = await createTestMetro(server, LOS_ANGELES);
  const otherKitchen = createKitchenClient(chef, dishId);
  await runJobsAt(server, '09:30');
  const preview = await expectSuccess(kitchen.previewShortage(1));
  const labelUrlPath = `/chef/kitchen/${TODAY}/label-urls`;

  expect((await otherKitchen.getDay()).items).toEqual([]);
  await expectError(
    server.anonymous.get(await otherKitchen.getLabelPath()),
    'not_found',
  );
  for (const [user, expectedCode] of [
    [chef, 'not_found'],
    [customer, 'forbidden'],
    [kitchen.courier, 'forbidden'],
  ] as const) {
    const client = createKitchenClient(user, dishId);
    await expectError(client.startDish(), expectedCode);
    await expectError(client.previewShortage(1), expectedCode);
    await expectError(client.reportShortage(preview), expectedCode);
    await expectError(user.post(labelUrlPath, { dishId }), expectedCode);
  }
  expect((await getTodayOrder(customer)).state).toBe('locked');
});
