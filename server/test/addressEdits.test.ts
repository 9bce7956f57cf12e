import { expect, test } from 'vitest';
import { runTransaction } from '../src/database/transaction';
import { updateMetro } from '../src/modules/metros/metroRepository';
import {
  addTestAddress,
  buildAddressRequest,
  createTestCustomer,
  createTestKitchen,
  expectError,
  expectSuccess,
  getTodayOrder,
  listWeekOrders,
  LOS_ANGELES,
  runJobs,
  setLocalTime,
  setUpTestServer,
} from './support';
import { waitForBlockedRead } from './support/locks';

const server = setUpTestServer();

test.each([true, false])(
  'an edit after the cutoff leaves the order and the run at the old street (cutoff job has run: %s)',
  async hasJobRun => {
    const { courier } = await createTestKitchen(server);
    const customer = await createTestCustomer(server);
    const addressId = await addTestAddress(customer, {
      label: 'office',
      street: '5 Old St',
    });
    setLocalTime(server, '09:00');
    await expectSuccess(
      customer.post(`/orders/${(await getTodayOrder(customer)).id}/address`, {
        addressId,
      }),
    );

    setLocalTime(server, '10:00');
    if (hasJobRun) await runJobs(server);
    await expectSuccess(
      customer.put(
        `/addresses/${addressId}`,
        buildAddressRequest({ label: 'office', street: '9 New St' }),
      ),
    );
    await runJobs(server);

    expect((await getTodayOrder(customer)).address.street).toBe('5 Old St');
    expect(
      (await expectSuccess(courier.get('/courier/run'))).items[0].address
        .street,
    ).toBe('5 Old St');
  },
);

test('open orders follow an edit, and the response lists them', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  const { changedOrders } = await expectSuccess(
    customer.put(
      `/addresses/${customer.addressId}`,
      buildAddressRequest({ street: '9 New St' }),
    ),
  );
  expect(
    changedOrders.map(order => [order.change, order.address.street]),
  ).toEqual(Array(8).fill(['address_changed', '9 New St']));
});

test('an edit into another metro picks dishes there and moves the cutoff', async () => {
  await createTestKitchen(server);
  const { dishes } = await createTestKitchen(server, { location: LOS_ANGELES });
  const customer = await createTestCustomer(server);

  await expectSuccess(
    customer.put(
      `/addresses/${customer.addressId}`,
      buildAddressRequest({ zip: LOS_ANGELES.zip }),
    ),
  );

  expect(await getTodayOrder(customer)).toMatchObject({
    dishId: dishes[0].id,
    cutoffAt: '2027-03-08T17:30:00.000Z',
  });
});

test("an edit into a zone past its cutoff is refused until today's order is skipped", async () => {
  await createTestKitchen(server);
  await createTestKitchen(server, { location: LOS_ANGELES });
  const customer = await createTestCustomer(server, { zip: LOS_ANGELES.zip });
  const moveToNewYork = () =>
    customer.put(`/addresses/${customer.addressId}`, buildAddressRequest());
  setLocalTime(server, '10:00');

  await expectError(moveToNewYork(), 'destination_cutoff_passed');
  await expectSuccess(
    customer.post(`/orders/${(await getTodayOrder(customer)).id}/skip`),
  );
  await expectSuccess(moveToNewYork());
});

test('deleting the default address promotes another and moves the schedule, but not an order past its cutoff', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  await expectError(
    customer.delete(`/addresses/${customer.addressId}`),
    'last_address',
  );
  const officeId = await addTestAddress(customer, { label: 'office' });
  setLocalTime(server, '09:31');

  await expectSuccess(customer.delete(`/addresses/${customer.addressId}`));
  await runJobs(server);

  expect((await expectSuccess(customer.get('/addresses'))).items).toMatchObject(
    [{ id: officeId, isDefault: true }],
  );
  expect(
    (await expectSuccess(customer.get('/schedule'))).days.map(
      day => day.addressId,
    ),
  ).toEqual(Array(7).fill(officeId));
  expect(
    (await listWeekOrders(customer)).map(order => order.addressId),
  ).toEqual(Array(7).fill(officeId));
  expect(await getTodayOrder(customer)).toMatchObject({
    paymentStatus: 'paid',
    address: { label: 'home' },
  });
});

test('an edit without a difference lists no order', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  const { changedOrders } = await expectSuccess(
    customer.put(`/addresses/${customer.addressId}`, buildAddressRequest()),
  );
  expect(changedOrders).toEqual([]);
});

test('replacementId takes over the weekdays and custom addresses of a deleted address, and the default stays', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  const defaultId = customer.addressId;
  const addressId = await addTestAddress(customer, { street: '5 Old St' });
  const replacementId = await addTestAddress(customer, { street: '9 New St' });
  await expectSuccess(
    customer.put('/schedule', {
      days: [
        { weekday: 2, addressId },
        { weekday: 3, addressId: defaultId },
      ],
    }),
  );
  const [, wednesday] = await listWeekOrders(customer);
  await expectSuccess(
    customer.post(`/orders/${wednesday.id}/address`, { addressId }),
  );
  const deleteAddress = id =>
    customer.delete(`/addresses/${addressId}?replacementId=${id}`);

  await expectError(deleteAddress(addressId), 'not_found');
  await expectError(
    deleteAddress((await createTestCustomer(server)).addressId),
    'not_found',
  );
  await expectSuccess(deleteAddress(replacementId));
  const { days } = await expectSuccess(customer.post('/schedule/resume'));

  expect(days.map(day => day.addressId)).toEqual([replacementId, defaultId]);
  expect(
    (await listWeekOrders(customer)).slice(0, 3).map(order => order.addressId),
  ).toEqual([replacementId, replacementId, defaultId]);
});

test("another customer's address returns 404", async () => {
  await createTestKitchen(server);
  const [owner, other] = [
    await createTestCustomer(server),
    await createTestCustomer(server),
  ];
  const path = `/addresses/${owner.addressId}`;
  await expectError(other.put(path, buildAddressRequest()), 'not_found');
  await expectError(other.post(`${path}/default`), 'not_found');
  await expectError(other.delete(path), 'not_found');
});

test.each(['post', 'put'] as const)(
  'an address %s that races the deactivation of its metro is refused',
  async method => {
    const { metro } = await createTestKitchen(server);
    const customer = await createTestCustomer(server);
    const addressId = await addTestAddress(customer, { street: '5 Old St' });

    const { response } = await runTransaction(
      server.database,
      async transaction => {
        await updateMetro(transaction, metro.id, { isActive: false });
        const pendingResponse = customer[method](
          method === 'put' ? `/addresses/${addressId}` : '/addresses',
          buildAddressRequest({ street: '9 New St' }),
        );
        await waitForBlockedRead(server, 'metros');
        return { response: pendingResponse };
      },
    );

    expect((await response).body).toMatchObject({ code: 'zip_not_served' });
  },
);
