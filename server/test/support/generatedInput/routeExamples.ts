import {
  addTestAddress,
  buildAddressRequest,
  createCardToken,
  createTestCustomer,
  createTestCustomers,
  createTestKitchen,
  createTestStaff,
  deliverTestOrder,
  expectSuccess,
  getTodayOrder,
  listMessages,
  listWeekOrders,
  NEW_YORK,
  readLatestCode,
  type RegisteredRoute,
  requestPhoneCode,
  runJobs,
  runJobsAt,
  startTestDelivery,
  TEST_CARD_NUMBERS,
  TEST_PASSWORD,
  TEST_PHONE,
  type TestServer,
  TODAY,
  TOMORROW,
  UNSERVED_ZIP,
  uploadProofPhoto,
} from '..';

const CUSTOMER_PHONE = '+12125550143';

function parseSignedUrl(url: string) {
  const [pathname, query] = url.split('?');
  return {
    fileName: pathname.split('/').at(-1),
    ...Object.fromEntries(new URLSearchParams(query)),
  };
}

/** Creates orders in every stage. The result returns the client and the field values that a route accepts. */
export async function createRouteExamples(server: TestServer) {
  const { metro, dishes, courier } = await createTestKitchen(server, {
    dishes: [{}, { name: 'Carrot soup' }],
  });
  const customer = await createTestCustomer(server);
  const otherCustomers = await createTestCustomers(server, 3);
  const admin = await createTestStaff(server, 'admin');
  await runJobsAt(server, '09:30');
  const newCustomer = await createTestCustomer(server, { startDate: null });
  const idleCourier = await createTestStaff(server, 'courier', metro);
  const [ratedOrder, deliveredOrder, startedOrder, assignedOrder] =
    await Promise.all([customer, ...otherCustomers].map(getTodayOrder));
  const [openOrder] = await listWeekOrders(customer);
  await deliverTestOrder(courier, ratedOrder.id);
  await deliverTestOrder(courier, deliveredOrder.id);
  await startTestDelivery(courier, startedOrder.id);
  await expectSuccess(uploadProofPhoto(courier, startedOrder.id));
  await expectSuccess(
    courier.post(`/courier/orders/${assignedOrder.id}/report`, {
      problem: 'running_late',
    }),
  );
  await expectSuccess(
    customer.post('/ratings', { orderId: ratedOrder.id, stars: 4 }),
  );
  const thread = await expectSuccess(
    customer.post('/support/threads', { text: 'Hello' }),
  );
  const { messages } = await expectSuccess(
    customer.get(`/support/threads/${thread.id}`),
  );
  const cards = await expectSuccess(customer.get('/payment-methods'));
  const shortage = await expectSuccess(
    metro.chef.get(
      `/chef/kitchen/${TODAY}/dishes/${assignedOrder.dishId}/shortage-preview?missingPortionCount=1`,
    ),
  );
  const invitee = await expectSuccess(
    admin.post('/admin/staff', {
      role: 'courier',
      name: 'Invited courier',
      email: 'invited@example.com',
      metroId: metro.id,
    }),
  );
  await runJobs(server);
  const [invitation] = await listMessages(server, { recipient: invitee.email });
  const [, invitationCode] = invitation.text.match(
    /noonplate:\/\/invitation\/(\S+)/,
  );
  const labels = await expectSuccess(
    metro.chef.post(`/chef/kitchen/${TODAY}/label-urls`, {
      dishId: ratedOrder.dishId,
    }),
  );
  const tracking = await expectSuccess(
    customer.get(`/tracking/${ratedOrder.id}`),
  );
  await expectSuccess(
    customer.put('/me/phone', {
      password: TEST_PASSWORD,
      phone: CUSTOMER_PHONE,
      phoneCode: await requestPhoneCode(server, CUSTOMER_PHONE),
    }),
  );
  const signInCode = await requestPhoneCode(server, CUSTOMER_PHONE);
  const phoneCode = await requestPhoneCode(server);
  await expectSuccess(
    server.anonymous.post('/auth/password-reset-codes', {
      email: customer.email,
    }),
  );
  const resetCode = await readLatestCode(server);

  const sharedExamples = {
    ...buildAddressRequest(),
    ...{ 'idempotency-key': 'key', limit: 20 },
    ...{ cursor: undefined, version: undefined, code: undefined },
    ...{ referralCode: null, allergenDismissals: [], ingredients: ['rice'] },
    ...{ email: 'new@example.com', phone: TEST_PHONE, phoneCode },
    ...{ password: TEST_PASSWORD, newPassword: `new-${TEST_PASSWORD}` },
    ...{ date: TOMORROW, startDate: TOMORROW, endDate: TOMORROW },
    ...{ sourceDate: TOMORROW, targetDate: '2027-03-16' },
    ...{ at: server.clock.now().toISOString(), lat: 40.75, lng: -74 },
    ...{ deliveryStart: '11:00', deliveryEnd: '14:00', kitchenZip: '90012' },
    dishId: dishes.find(({ id }) => id !== openOrder.dishId).id,
    addressId: customer.addressId,
    orderId: ratedOrder.id,
    metroId: metro.id,
    courierId: idleCourier.id,
    providerToken: createCardToken(TEST_CARD_NUMBERS.approved),
    ...{ role: 'courier', portionCap: 50, maxId: '1' },
    lastMessageId: messages[0].id,
  };
  // Every pattern that matches a route's name applies, in this order.
  const examplesByPattern = [
    [/ \/addresses/, { id: await addTestAddress(customer) }],
    [/\/orders\//, { id: openOrder.id }],
    [/\/(admin|courier)\/orders\//, { id: assignedOrder.id }],
    [/\/admin\/orders\/:id\/credits/, { id: deliveredOrder.id }],
    [/\/courier\/orders\/:id\/(?!start)/, { id: startedOrder.id }],
    [/\/dishes\//, { id: ratedOrder.dishId }],
    [/\/metros\//, { id: metro.id, text: '11375', zips: ['11375'] }],
    [/\/zips\/remove/, { zips: [NEW_YORK.zip] }],
    [/\/admin\/(couriers|staff)\//, { id: courier.id }],
    [/\/staff\/:id\/(deactivate|role)/, { id: idleCourier.id }],
    [/resend-invitation/, { id: invitee.id }],
    [/payouts/, { sourceId: customer.id }],
    [/\/threads\//, { id: thread.id }],
    [/\/payment-methods\//, { id: cards.items[0].id }],
    [/\/kitchen/, { date: TODAY, dishId: assignedOrder.dishId, ...shortage }],
    [/\/photos\//, { fileName: `${'0'.repeat(32)}-full.jpg` }],
    [
      /\/labels\//,
      { date: TODAY, dishId: ratedOrder.dishId, ...parseSignedUrl(labels.url) },
    ],
    [/\/proofs\//, parseSignedUrl(tracking.proofPhotoUrl)],
    [/POST \/waitlist/, { zip: UNSERVED_ZIP }],
    [/phone-signup/, { code: phoneCode }],
    [/signin/, { phone: CUSTOMER_PHONE, code: signInCode }],
    [/\/invitation/, { invitationCode }],
    [/signin|password-reset/, { email: customer.email }],
    [/password-reset/, { code: resetCode }],
    [
      /POST \/ratings/,
      { client: otherCustomers[0], orderId: deliveredOrder.id },
    ],
    [
      /POST \/schedule$/,
      { client: newCustomer, addressId: newCustomer.addressId },
    ],
  ] as const;
  const clientsByRole = {
    public: server.anonymous,
    customer,
    chef: metro.chef,
    courier,
    admin,
  };

  return ({ name, config }: RegisteredRoute) => {
    const { client, ...examples } = Object.assign(
      { client: clientsByRole[[config.roles].flat()[0]], ...sharedExamples },
      ...examplesByPattern.map(([pattern, values]) =>
        pattern.test(name) ? values : {},
      ),
    );
    return { client, examples };
  };
}
