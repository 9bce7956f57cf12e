import { expect, test } from 'vitest';
import { listDishesBy } from '../src/modules/catalog/dishRepository';
import { listDates } from '../src/utils/time';
import {
  addTestAddress,
  createTestCustomer,
  createTestKitchen,
  createTestMetro,
  createTestStaff,
  expectError,
  expectSuccess,
  getTodayOrder,
  listWeekOrders,
  LOS_ANGELES,
  NEW_YORK,
  publishTestMenu,
  runJobsAt,
  setLocalTime,
  setUpTestServer,
  TODAY,
  TOMORROW,
} from './support';

const server = setUpTestServer();

test('GET /today is March 10 in Los Angeles at 2027-03-11T02:00Z', async () => {
  await createTestKitchen(server, { location: LOS_ANGELES });
  const customer = await createTestCustomer(server, { zip: LOS_ANGELES.zip });
  server.clock.setTime('2027-03-11T02:00Z');
  expect((await customer.get('/today')).body).toMatchObject({
    date: '2027-03-10',
    serverTime: '2027-03-11T02:00:00.000Z',
    dayEndsAt: '2027-03-11T08:00:00.000Z',
    order: { date: '2027-03-10', timezoneLabel: 'PT' },
  });
  expect((await customer.get('/week')).body.days.map(day => day.date)).toEqual(
    listDates('2027-03-11', 7),
  );
});

/** Creates a customer whose order of `TODAY` goes to `destination`. */
async function createTraveler(home, destination) {
  await createTestKitchen(server, { location: home });
  await createTestKitchen(server, { location: destination });
  const customer = await createTestCustomer(server, { zip: home.zip });
  await expectSuccess(
    customer.post(`/orders/${(await getTodayOrder(customer)).id}/address`, {
      addressId: await addTestAddress(customer, { zip: destination.zip }),
    }),
  );
  return customer;
}

test.each([
  ['2027-03-09T08:00:00.000Z', NEW_YORK, LOS_ANGELES],
  ['2027-03-09T05:00:00.000Z', LOS_ANGELES, NEW_YORK],
])(
  "a traveler's date changes at %s, midnight at the order's address",
  async (dayEndsAt, home, destination) => {
    const customer = await createTraveler(home, destination);
    const getFirstWeekDate = async () =>
      (await customer.get('/week')).body.days[0].date;

    setLocalTime(server, '23:59:59', TODAY, destination.timezone);
    expect((await customer.get('/today')).body).toMatchObject({
      date: TODAY,
      dayEndsAt,
    });
    expect(await getFirstWeekDate()).toBe(TOMORROW);

    server.clock.setTime(dayEndsAt);
    expect((await customer.get('/today')).body.date).toBe(TOMORROW);
    expect(await getFirstWeekDate()).toBe('2027-03-10');
    await expectSuccess(customer.post('/days/2027-03-16/skip'));
  },
);

test("a traveler's pause can start on the current date after midnight at the default address", async () => {
  const customer = await createTraveler(NEW_YORK, LOS_ANGELES);
  setLocalTime(server, '22:00', TODAY, LOS_ANGELES.timezone);
  const pause = { startDate: TODAY, endDate: TODAY };
  expect(
    await expectSuccess(customer.post('/schedule/pause', pause)),
  ).toMatchObject({ pause });
});

test("a traveler's support thread shows the admin the order of the current date", async () => {
  const customer = await createTraveler(NEW_YORK, LOS_ANGELES);
  const admin = await createTestStaff(server, 'admin');
  setLocalTime(server, '22:00', TODAY, LOS_ANGELES.timezone);
  const { id } = await expectSuccess(
    customer.post('/support/threads', { text: 'I have a rash.' }),
  );
  expect(
    await expectSuccess(admin.get(`/admin/support/threads/${id}/customer`)),
  ).toMatchObject({ order: { date: TODAY } });
});

test("a traveler's reorder options include the last date of the week", async () => {
  const customer = await createTraveler(LOS_ANGELES, NEW_YORK);
  const [{ dishId }] = await listWeekOrders(customer);
  const lastDate = '2027-03-16';
  await publishTestMenu(
    server,
    await listDishesBy(server.database, 'id', [dishId]),
    { dates: [lastDate] },
  );
  setLocalTime(server, '00:00', TOMORROW);
  await expectSuccess(customer.post(`/days/${lastDate}/skip`));

  const { orders } = await expectSuccess(
    customer.get(`/dishes/${dishId}/reorder-options`),
  );
  expect(orders.at(-1).date).toBe(lastDate);
});

test('New York cutoffs are 14:30Z before and 13:30Z after the start of daylight saving time', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  expect(
    (await listWeekOrders(customer)).slice(4, 6).map(order => order.cutoffAt),
  ).toEqual(['2027-03-13T14:30:00.000Z', '2027-03-14T13:30:00.000Z']);
});

test('the skip of an unplanned date survives planning, and its reversal plans the date', async () => {
  const { dishes } = await createTestKitchen(server, { dates: [] });
  const customer = await createTestCustomer(server);
  expect((await listWeekOrders(customer))[0]).toBeNull();
  await expectSuccess(customer.post(`/days/${TOMORROW}/skip`));
  await publishTestMenu(server, dishes);
  await runJobsAt(server, '18:00');
  expect((await listWeekOrders(customer)).slice(0, 2)).toMatchObject([
    { state: 'skipped', skipReason: 'customer', dish: null },
    { state: 'recommended' },
  ]);
  expect(
    (await customer.delete(`/days/${TOMORROW}/skip`)).body.order,
  ).toMatchObject({ state: 'recommended', dishId: dishes[0].id });
});

test('POST /days/:date/skip rejects a closed date and a date after the week', async () => {
  await createTestMetro(server);
  const customer = await createTestCustomer(server);
  setLocalTime(server, '09:30');
  await expectError(customer.post(`/days/${TODAY}/skip`), 'cutoff_passed');
  await expectError(customer.post('/days/2027-03-16/skip'), 'invalid_input', {
    date: 'out_of_range',
  });
});
