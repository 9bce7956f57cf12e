import { expect, test } from 'vitest';
import { shiftDate } from '../src/utils/time';
import {
  addTestAddress,
  createTestCustomer,
  createTestKitchen,
  expectError,
  expectSuccess,
  getPortionsTaken,
  getTodayOrder,
  listCharges,
  listWeekOrders,
  runJobsAt,
  setLocalTime,
  setUpTestServer,
  TODAY,
  TOMORROW,
} from './support';

const server = setUpTestServer();

const summarizeChanges = ({ changedOrders }) =>
  changedOrders.map(({ date, change }) => [date, change]);

test('PUT /schedule moves open orders to their weekday address, except one with its own address', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  const { addressId: homeId } = customer;
  const officeId = await addTestAddress(customer, { label: 'office' });
  const [, wednesday] = await listWeekOrders(customer);
  await expectSuccess(
    customer.post(`/orders/${wednesday.id}/address`, { addressId: homeId }),
  );

  const days = [1, 2, 3, 4, 5, 6, 7].map(weekday => ({
    weekday,
    addressId: weekday >= 2 && weekday <= 4 ? officeId : homeId,
  }));
  const saved = await expectSuccess(customer.put('/schedule', { days }));

  expect(summarizeChanges(saved)).toEqual([
    [TOMORROW, 'address_changed'],
    ['2027-03-11', 'address_changed'],
  ]);
  expect(
    (await listWeekOrders(customer)).map(order => order.address.label),
  ).toEqual(['office', 'home', 'office', 'home', 'home', 'home', 'home']);
});

test('a new day off skips a recommended order, and keeps a confirmed, skipped or cancelled one', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  const [, confirmed, skipped, cancelled] = await listWeekOrders(customer);
  await expectSuccess(customer.post(`/orders/${confirmed.id}/confirm`));
  await expectSuccess(customer.post(`/orders/${skipped.id}/skip`));
  await expectSuccess(customer.post(`/orders/${cancelled.id}/cancel`));
  const saveWeekdays = weekdays =>
    expectSuccess(
      customer.put('/schedule', {
        days: weekdays.map(weekday => ({
          weekday,
          addressId: customer.addressId,
        })),
      }),
    );
  const listStates = async () =>
    (await listWeekOrders(customer))
      .slice(0, 4)
      .map(order => order.skipReason ?? order.state);

  await saveWeekdays([1]);
  expect(await listStates()).toEqual([
    'day_off',
    'confirmed',
    'customer',
    'cancelled',
  ]);

  await saveWeekdays([1, 2, 3, 4, 5]);
  expect(await listStates()).toEqual([
    'recommended',
    'confirmed',
    'customer',
    'cancelled',
  ]);
});

test('a confirmed order keeps its address when its weekday becomes a day off', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  const addressId = await addTestAddress(customer, { label: 'office' });
  const saveWeekday = weekday =>
    expectSuccess(
      customer.put('/schedule', { days: [{ weekday, addressId }] }),
    );
  await saveWeekday(2);
  const [tuesday] = await listWeekOrders(customer);
  await expectSuccess(customer.post(`/orders/${tuesday.id}/confirm`));

  await saveWeekday(3);

  expect((await listWeekOrders(customer))[0]).toMatchObject({
    state: 'confirmed',
    address: { label: 'office' },
  });
});

test('a day off without a menu becomes unplanned when it is switched on', async () => {
  await createTestKitchen(server, { dates: [TODAY] });
  const customer = await createTestCustomer(server, { weekdays: [1] });
  await expectSuccess(
    customer.put('/schedule', {
      days: [{ weekday: 2, addressId: customer.addressId }],
    }),
  );
  expect((await listWeekOrders(customer))[0]).toBeNull();
});

test('a two-week pause skips confirmed orders too, charges nothing, and ends after endDate', async () => {
  const endDate = shiftDate(TODAY, 13);
  await createTestKitchen(server, {
    dates: Array.from({ length: 22 }, (_, index) => shiftDate(TODAY, index)),
  });
  const customer = await createTestCustomer(server);
  await expectSuccess(
    customer.post(`/orders/${(await getTodayOrder(customer)).id}/confirm`),
  );

  const saved = await expectSuccess(
    customer.post('/schedule/pause', { endDate }),
  );
  expect(saved.pause).toEqual({
    startDate: TODAY,
    endDate,
    reason: 'customer',
  });
  expect(saved.changedOrders.map(order => order.skipReason)).toEqual(
    Array(8).fill('paused'),
  );

  for (let dayIndex = 0; dayIndex < 14; dayIndex++)
    await runJobsAt(server, '09:30', shiftDate(TODAY, dayIndex));
  expect(await listCharges(server)).toEqual([]);

  await runJobsAt(server, '09:30', shiftDate(endDate, 1));
  expect(await listCharges(server)).toHaveLength(1);
  expect((await expectSuccess(customer.get('/schedule'))).pause).toBeNull();
});

test('a pause does not change an order past its cutoff, a paused day can be ordered, and resuming plans the others', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  setLocalTime(server, '09:30');
  await expectSuccess(customer.post('/schedule/pause', {}));
  expect((await getTodayOrder(customer)).state).toBe('locked');

  const [tomorrow] = await listWeekOrders(customer);
  await expectSuccess(customer.post(`/orders/${tomorrow.id}/confirm`));
  await expectSuccess(
    customer.post(`/addresses/${customer.addressId}/default`),
  );
  const saved = await expectSuccess(customer.post('/schedule/resume'));

  expect(saved.changedOrders.map(order => order.change)).toEqual(
    Array(6).fill('planned'),
  );
  expect((await listWeekOrders(customer))[0].state).toBe('confirmed');
});

test('changing a pause keeps a meal ordered during it, and skips a confirmed meal that it newly covers', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  const pauseUntil = dayOffset =>
    expectSuccess(
      customer.post('/schedule/pause', {
        endDate: shiftDate(TODAY, dayOffset),
      }),
    );
  const listStates = async () =>
    (await listWeekOrders(customer))
      .slice(0, 3)
      .map(order => order.skipReason ?? order.state);
  await pauseUntil(2);
  const [tuesday, , thursday] = await listWeekOrders(customer);
  for (const { id } of [tuesday, thursday])
    await expectSuccess(customer.post(`/orders/${id}/confirm`));

  await pauseUntil(3);
  expect(await listStates()).toEqual(['confirmed', 'paused', 'paused']);

  await pauseUntil(1);
  expect(await listStates()).toEqual([
    'confirmed',
    'recommended',
    'recommended',
  ]);
});

test.each([
  [{ startDate: '2027-03-07' }, 'startDate'],
  [{ startDate: TOMORROW, endDate: TODAY }, 'endDate'],
  [{ endDate: '2029-01-01' }, 'endDate'],
])('POST /schedule/pause rejects %j', async (request, field) => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  await expectError(
    customer.post('/schedule/pause', request),
    'invalid_input',
    { [field]: 'out_of_range' },
  );
});

test('POST /orders/:id/quantity reserves the difference, up to the portion cap', async () => {
  const { dishes } = await createTestKitchen(server, { portionCap: 4 });
  const customer = await createTestCustomer(server);
  const path = `/orders/${(await getTodayOrder(customer)).id}/quantity`;

  expect(
    await expectSuccess(customer.post(path, { quantity: 4 })),
  ).toMatchObject({ quantity: 4, subtotalCents: 4800 });
  await expectError(customer.post(path, { quantity: 5 }), 'sold_out');
  await expectError(customer.post(path, { quantity: 7 }), 'invalid_input');
  expect(await getPortionsTaken(server, dishes[0])).toBe(4);
});
