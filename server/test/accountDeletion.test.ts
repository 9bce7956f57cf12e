import { expect, test } from 'vitest';
import { runTransaction } from '../src/database/transaction';
import { completeAccountDeletion } from '../src/modules/accounts/completeAccountDeletion';
import { recordAdminAction } from '../src/modules/adminLog/adminLogRepository';
import { enqueueMessages } from '../src/modules/notifications/enqueue';
import { addCard } from '../src/modules/payments/addCard';
import { listCardHistory } from '../src/modules/payments/cardRepository';
import {
  getUserIncludingDeleted,
  updateUser,
} from '../src/modules/users/userRepository';
import {
  advanceClock,
  createApiClient,
  createLoggedServer,
  createTestCustomer,
  createTestKitchen,
  createTestStaff,
  deliverTestOrder,
  expectError,
  expectSuccess,
  findTablesContaining,
  getPortionsTaken,
  getTodayOrder,
  getWrongCode,
  listCharges,
  postPhoneSignUp,
  postTopUp,
  readLatestCode,
  requestPhoneCode,
  runJobs,
  runJobsAt,
  setGatewayFailureMode,
  setUpTestServer,
  signUpTestCustomer,
  TEST_PASSWORD,
  TEST_PHONE,
  TOMORROW,
  UNSERVED_ZIP,
} from './support';
import { deleteAccount, listRemainders } from './support/accountDeletions';
import { waitForBlockedRead } from './support/locks';

const server = setUpTestServer();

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

test('the email and phone of an account that awaits erasure can sign up again', async () => {
  const { courier } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  const { email } = customer;
  await updateUser(server.database, customer.id, { phone: TEST_PHONE });
  await runJobsAt(server, '09:30');
  const order = await getTodayOrder(customer);
  await deleteAccount(customer);

  const { user } = await expectSuccess(
    postPhoneSignUp(server, await requestPhoneCode(server), { email }),
  );

  expect(user).toMatchObject({ email, onboardingStep: 'preferences' });
  expect(
    await getUserIncludingDeleted(server.database, customer.id),
  ).toMatchObject({ email, phone: TEST_PHONE });
  await expectError(
    postPhoneSignUp(server, await requestPhoneCode(server), { email }),
    'email_taken',
  );

  await deliverTestOrder(courier, order.id);
  await expectSuccess(
    server.anonymous.post('/auth/password-reset-codes', { email }),
  );
  expect(await completeAccountDeletion(server.context)).toBe(1);
  expect(
    await expectSuccess(
      server.anonymous.post('/auth/password-reset', {
        email,
        code: await readLatestCode(server),
        newPassword: TEST_PASSWORD,
      }),
    ),
  ).toMatchObject({ user: { id: user.id, email, phone: TEST_PHONE } });
});

test('erasure keeps a waitlist entry and a sign-up code that are newer than the deletion', async () => {
  await createTestKitchen(server);
  const customer = await signUpTestCustomer(server);
  const { email } = customer;
  await updateUser(server.database, customer.id, { phone: TEST_PHONE });
  await deleteAccount(customer);
  // Erasure waits until the confirmation mail has left the outbox.
  await server.database.deleteFrom('outboxMessages').execute();
  advanceClock(server, { seconds: 1 });
  await expectSuccess(
    server.anonymous.post('/waitlist', { email, zip: UNSERVED_ZIP }),
  );
  await expectSuccess(
    server.anonymous.post('/auth/phone-codes', { phone: TEST_PHONE }),
  );

  expect(await completeAccountDeletion(server.context)).toBe(1);

  expect(await findTablesContaining(server, email)).toContain(
    'waitlist_entries',
  );
  await expectSuccess(postPhoneSignUp(server, await readLatestCode(server)));
});

test('an account without a password is deleted with a phone code', async () => {
  await createTestKitchen(server);
  const { token } = await expectSuccess(
    postPhoneSignUp(server, await requestPhoneCode(server)),
  );
  const customer = createApiClient(server.app, token);
  await expectSuccess(customer.post('/me/reauthentication-codes'));
  const code = await readLatestCode(server);

  await expectError(
    customer.delete('/me', { code: getWrongCode(code) }),
    'invalid_input',
  );
  await expectSuccess(customer.delete('/me', { code }));
  await runJobs(server);

  expect(await findTablesContaining(server, TEST_PHONE)).toEqual([]);
});

test('a customer who has not started onboarding is erased', async () => {
  await createTestKitchen(server);
  const customer = await signUpTestCustomer(server);

  await deleteAccount(customer);
  await runJobs(server);

  expect(await listRemainders(server)).toEqual([{ unrefundedCents: 0 }]);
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
