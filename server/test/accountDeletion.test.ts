import { expect, test, vi } from 'vitest';
import { runTransaction } from '../src/database/transaction';
import { completeAccountDeletion } from '../src/modules/accounts/completeAccountDeletion';
import { recordAdminAction } from '../src/modules/adminLog/adminLogRepository';
import { enqueueMessages } from '../src/modules/notifications/enqueue';
import { addCard } from '../src/modules/payments/addCard';
import { listCardHistory } from '../src/modules/payments/cardRepository';
import { updateUser } from '../src/modules/users/userRepository';
import {
  advanceClock,
  createLoggedServer,
  createTestCustomer,
  createTestKitchen,
  createTestStaff,
  creditTestWallet,
  deliverTestOrder,
  expectError,
  expectSuccess,
  findTablesContaining,
  getPortionsTaken,
  getTodayOrder,
  listCharges,
  runJobs,
  runJobsAt,
  setGatewayFailureMode,
  setUpTestServer,
  signUpTestCustomer,
  TEST_PASSWORD,
  TOMORROW,
  postTopUp,
  UNSERVED_ZIP,
} from './support';
import { waitForBlockedRead } from './support/locks';

const server = setUpTestServer();

const deleteAccount = customer =>
  expectSuccess(customer.delete('/me', { password: TEST_PASSWORD }));

const listRemainders = () =>
  server.database
    .selectFrom('accountDeletions')
    .select('unrefundedCents')
    .execute();

test('deletion needs the password, cancels open orders and revokes the token', async () => {
  const { dishes } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  await expectError(
    customer.delete('/me', { password: 'wrong-password' }),
    'invalid_input',
  );

  expect((await deleteAccount(customer)).deletedAt).not.toBeNull();

  await expectError(customer.get('/me'), 'unauthenticated');
  expect(await getPortionsTaken(server, dishes[0])).toBe(0);
  await runJobsAt(server, '09:30', TOMORROW);
  expect(await listCharges(server)).toEqual([]);
  expect(
    (await signUpTestCustomer(server, { email: customer.email })).id,
  ).not.toBe(customer.id);
});

test("after a $50 top-up and a $12 meal, exactly $38 is refunded, although the refund's response is lost", async () => {
  const { courier } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  await expectSuccess(postTopUp(customer, 5000));
  await runJobsAt(server, '09:30');
  await deliverTestOrder(courier, (await getTodayOrder(customer)).id);

  await deleteAccount(customer);
  await setGatewayFailureMode(server, 'timeout_after_charge');
  await runJobs(server);
  await setGatewayFailureMode(server, 'none');
  advanceClock(server, { minutes: 5 });
  await Promise.all([runJobs(server), runJobs(server)]);

  expect(await listCharges(server)).toMatchObject([
    { amountCents: 5000, refundedCents: 3800 },
  ]);
});

test('a customer who has not started onboarding is erased', async () => {
  await createTestKitchen(server);
  const customer = await signUpTestCustomer(server);

  await deleteAccount(customer);
  await runJobs(server);

  expect(await listRemainders()).toEqual([{ unrefundedCents: 0 }]);
  expect(await findTablesContaining(server, customer.email)).toEqual([]);
});

test("deletion does not wait for another user's locked outbox message", async () => {
  await createTestKitchen(server);
  const customer = await signUpTestCustomer(server);
  const { id: userId } = await signUpTestCustomer(server);
  await deleteAccount(customer);
  await server.database
    .updateTable('outboxMessages')
    .set({ dueAt: null })
    .execute();

  const completedCount = await runTransaction(
    server.database,
    async transaction => {
      await enqueueMessages(
        transaction,
        [
          {
            channel: 'mail',
            userId,
            kind: 'receipt',
            title: 'Receipt',
            text: '$12',
          },
        ],
        server.clock.now(),
      );
      return completeAccountDeletion(server.context);
    },
  );

  expect(completedCount).toBe(1);
  expect(
    await server.database
      .selectFrom('outboxMessages')
      .select('userId')
      .execute(),
  ).toEqual([{ userId }]);
});

test('deletion waits for a pending top-up that its non-locking read missed', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  await setGatewayFailureMode(server, 'timeout_before_charge');
  await postTopUp(customer, 5000);
  await deleteAccount(customer);
  await runJobs(server);
  const setAttemptStatus = (database, status) =>
    database.updateTable('paymentAttempts').set({ status }).execute();
  await setAttemptStatus(server.database, 'declined');

  const { completedCount } = await runTransaction(
    server.database,
    async transaction => {
      await setAttemptStatus(transaction, 'pending');
      const pendingCount = completeAccountDeletion(server.context);
      await waitForBlockedRead(server, 'payment_attempts');
      return { completedCount: pendingCount };
    },
  );

  expect(await completedCount).toBe(0);
});

test('deletion waits for a locked order, and refunds its failed delivery', async () => {
  const { courier } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  await runJobsAt(server, '09:30');
  await deleteAccount(customer);
  await runJobs(server);

  const [order] = (await expectSuccess(courier.get('/courier/run'))).items;
  expect(order.address.street).toBe('1 Main St');
  await expectSuccess(
    courier.post(`/courier/orders/${order.id}/fail`, { reason: 'damaged' }),
  );
  await runJobs(server);

  expect(await listCharges(server)).toMatchObject([
    { amountCents: 1200, refundedCents: 1200 },
  ]);
});

test('the part of the balance that exceeds the earlier charges is stored for the admin', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server, { startDate: null });
  await expectSuccess(postTopUp(customer, 2500));
  await creditTestWallet(server, customer, { cashCents: 700 });
  await deleteAccount(customer);
  await runJobs(server);

  expect(await listCharges(server)).toMatchObject([{ refundedCents: 2500 }]);
  expect(await listRemainders()).toEqual([{ unrefundedCents: 700 }]);
});

test('the balance is refunded against the newest charge first', async () => {
  const { courier } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  for (const amountCents of [5000, 10_000, 2500]) {
    await expectSuccess(postTopUp(customer, amountCents, `key-${amountCents}`));
    advanceClock(server, { minutes: 1 });
  }
  await runJobsAt(server, '09:30');
  await deliverTestOrder(courier, (await getTodayOrder(customer)).id);
  await deleteAccount(customer);
  await runJobs(server);

  expect(await listCharges(server)).toMatchObject([
    { amountCents: 5000, refundedCents: 3800 },
    { amountCents: 10_000, refundedCents: 10_000 },
    { amountCents: 2500, refundedCents: 2500 },
  ]);
});

test('a rejected refund is added to the remainder once, although two workers receive the rejection', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server, { startDate: null });
  await expectSuccess(postTopUp(customer, 2500));
  await creditTestWallet(server, customer, { cashCents: 700 });
  await deleteAccount(customer);

  const refund = vi.fn().mockResolvedValue({ status: 'rejected' });
  const paymentGateway = { ...server.context.paymentGateway, refund };
  refund.mockImplementationOnce(async () => {
    // The lease expires during the call, so a second worker repeats it.
    advanceClock(server, { minutes: 3 });
    await runJobs(server, { paymentGateway });
    return { status: 'rejected' };
  });
  await runJobs(server, { paymentGateway });

  expect(refund).toHaveBeenCalledTimes(2);
  expect(await listRemainders()).toEqual([{ unrefundedCents: 3200 }]);
});

test('a card whose gateway lookup outlasts the deletion is not stored', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server, { startDate: null });
  const [card] = await listCardHistory(server.database, customer.id);
  const paymentGateway = {
    ...server.context.paymentGateway,
    getCard: async () => {
      await deleteAccount(customer);
      await runJobs(server);
      return card;
    },
  };

  await expect(
    addCard(
      { ...server.context, paymentGateway },
      { id: customer.id, timezone: 'America/New_York' },
      card.providerToken,
    ),
  ).rejects.toMatchObject({ code: 'not_found' });
  expect(await listCardHistory(server.database, customer.id)).toEqual([]);
});

test('after deletion no table, log line or photo holds personal data', async () => {
  const loggedServer = await createLoggedServer(server);
  const { courier } = await createTestKitchen(loggedServer);
  const address = {
    street: '77 Quillfeather Ln',
    unit: 'Penthouse Q',
    instructions: 'Gate code 81x73',
  };
  const customer = await createTestCustomer(loggedServer, {
    signUp: { name: 'Zebulon Okonkwo' },
    address,
    preferences: { otherAllergies: ['dragonfruit'] },
  });
  await updateUser(server.database, customer.id, { phone: '+12125550142' });
  await expectSuccess(
    customer.post('/waitlist', { email: customer.email, zip: UNSERVED_ZIP }),
  );
  await runJobsAt(loggedServer, '09:30');
  const { id: orderId, proofPhotoUrl } = await deliverTestOrder(
    courier,
    (await getTodayOrder(customer)).id,
  );
  await expectSuccess(
    customer.post('/ratings', {
      orderId,
      stars: 5,
      comment: 'Greetings from Zebulon',
    }),
  );
  const admin = await createTestStaff(loggedServer, 'admin');
  const thread = await expectSuccess(
    customer.send({
      method: 'POST',
      url: '/support/threads',
      headers: { 'idempotency-key': 'thread-key' },
      payload: {
        orderId,
        topic: 'allergic_reaction',
        text: 'Rash on my elbow',
      },
    }),
  );
  await expectSuccess(
    admin.post(`/admin/support/threads/${thread.id}/messages`, {
      text: 'How is your elbow, Zebulon?',
    }),
  );
  await runTransaction(server.database, transaction =>
    recordAdminAction(
      transaction,
      {
        adminId: admin.id,
        customerId: customer.id,
        action: 'thread_closed',
        summary: 'Closed a support conversation',
        note: 'Called Zebulon',
      },
      server.clock.now(),
    ),
  );
  await expectSuccess(customer.post('/me/reauthentication-codes'));
  const personalData = [
    'Zebulon',
    'Okonkwo',
    customer.email,
    '2125550142',
    'dragonfruit',
    'elbow',
    'thread-key',
    ...Object.values(address),
  ];
  for (const text of personalData)
    expect(await findTablesContaining(server, text), text).not.toEqual([]);

  await deleteAccount(customer);
  await runJobs(loggedServer, {
    smsSender: {
      send: () => Promise.reject(new Error('cannot reach +12125550142')),
    },
  });

  for (const text of personalData) {
    expect(await findTablesContaining(server, text), text).toEqual([]);
    expect(loggedServer.logLines.join('')).not.toContain(text);
  }
  await expectError(server.anonymous.get(proofPhotoUrl), 'not_found');
});
