import { expect, test } from 'vitest';
import {
  addTestAddress,
  buildPreferencesRequest,
  collectStatuses,
  createCardToken,
  createTestCustomer,
  createTestKitchen,
  expectError,
  getTodayOrder,
  listCharges,
  listMessages,
  listWeekOrders,
  runJobs,
  runJobsAt,
  setLocalTime,
  setUpTestServer,
  signUpTestCustomer,
  TEST_CARD_NUMBERS,
  TODAY,
  TOMORROW,
} from './support';

const server = setUpTestServer();

function postConsent(customer, overrides = {}) {
  return customer.post('/schedule', {
    startDate: TOMORROW,
    days: [1, 2, 3].map(weekday => ({
      weekday,
      addressId: customer.addressId,
    })),
    ...overrides,
  });
}

async function createCustomerBeforeConsent() {
  await createTestKitchen(server, {
    dishes: [{ priceCents: 1100 }, { priceCents: 1550 }],
  });
  return createTestCustomer(server, { startDate: null });
}

test('GET /me reports the first incomplete onboarding step', async () => {
  await createTestKitchen(server);
  const customer = await signUpTestCustomer(server);
  const getStep = async () => (await customer.get('/me')).body.onboardingStep;
  await expectError(customer.get('/schedule/terms'), 'onboarding_incomplete');
  await customer.put('/preferences', buildPreferencesRequest());
  expect(await getStep()).toBe('address');
  const addressId = await addTestAddress(customer);
  expect(await getStep()).toBe('payment');
  await customer.post('/payment-methods', {
    providerToken: createCardToken(TEST_CARD_NUMBERS.approved),
  });
  expect(await getStep()).toBe('consent');
  await postConsent({ ...customer, addressId });
  expect(await getStep()).toBeNull();
});

test('no order or charge exists before the consent', async () => {
  const customer = await createCustomerBeforeConsent();
  await expectError(customer.post(`/days/${TOMORROW}/skip`), 'invalid_input');
  await runJobsAt(server, '18:00');
  await runJobsAt(server, '09:30', TOMORROW);
  expect(
    await server.database.selectFrom('orders').select('id').execute(),
  ).toEqual([]);
  expect(await listCharges(server)).toEqual([]);
});

test('the consent stores its time and plans the week from startDate', async () => {
  const customer = await createCustomerBeforeConsent();
  expect((await postConsent(customer)).body).toMatchObject({
    startDate: TOMORROW,
    consentedAt: '2027-03-08T13:00:00.000Z',
  });
  expect(await getTodayOrder(customer)).toBeNull();
  expect(
    (await listWeekOrders(customer)).map(
      order => order.skipReason ?? order.state,
    ),
  ).toEqual([
    'recommended',
    'recommended',
    'day_off',
    'day_off',
    'day_off',
    'day_off',
    'recommended',
  ]);
});

test('a consent that is sent twice mails the terms once', async () => {
  const customer = await createCustomerBeforeConsent();
  expect(
    await collectStatuses([postConsent(customer), postConsent(customer)]),
  ).toEqual([200, 409]);
  await runJobs(server);
  const messages = await listMessages(server);
  expect(messages).toMatchObject([
    { channel: 'mail', kind: 'schedule_terms', recipient: customer.email },
  ]);
  expect(messages[0].text).toContain('Monday, Tuesday, and Wednesday');
  expect(messages[0].text).toContain('$11.00 to $15.50');
  expect(messages[0].text).toMatch(/charged at 9:30\sAM ET/);
});

test('today is a start date only before its cutoff', async () => {
  const customer = await createCustomerBeforeConsent();
  setLocalTime(server, '09:29:59');
  expect((await customer.get('/schedule/terms')).body.startDates).toEqual([
    TODAY,
    TOMORROW,
  ]);
  setLocalTime(server, '09:30');
  expect((await customer.get('/schedule/terms')).body.startDates).toEqual([
    TOMORROW,
  ]);
  await expectError(
    postConsent(customer, { startDate: TODAY }),
    'cutoff_passed',
  );
});

test('POST /schedule rejects a later startDate, no weekday and a repeated weekday', async () => {
  const customer = await createCustomerBeforeConsent();
  const day = { weekday: 1, addressId: customer.addressId };
  await expectError(
    postConsent(customer, { startDate: '2027-03-10' }),
    'invalid_input',
    { startDate: 'out_of_range' },
  );
  await expectError(postConsent(customer, { days: [] }), 'invalid_input', {
    days: 'required',
  });
  await expectError(
    postConsent(customer, { days: [day, day] }),
    'invalid_input',
    { days: 'invalid' },
  );
  await expectError(customer.get('/schedule'), 'not_found');
});
