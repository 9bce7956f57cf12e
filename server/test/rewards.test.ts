import { expect, test } from 'vitest';
import { updateUser } from '../src/modules/users/userRepository';
import { listDates } from '../src/utils/time';
import {
  advanceClock,
  createCardToken,
  createTestCustomer,
  createTestKitchen,
  createTestMetro,
  creditTestWallet,
  deliverTestOrder,
  expectError,
  expectSuccess,
  getTodayOrder,
  getWallet,
  listTransactions,
  postPhoneSignUp,
  requestPhoneCode,
  runJobs,
  runJobsAt,
  setUpTestServer,
  signUpTestCustomer,
  TEST_PASSWORD,
  TEST_PHONE,
  TODAY,
  TOMORROW,
} from './support';

const server = setUpTestServer();

const OTHER_CARD_NUMBER = '5555555555554444';

async function createReferrer() {
  const { courier } = await createTestKitchen(server);
  const referrer = await createTestCustomer(server, { startDate: null });
  const { referralCode } = await expectSuccess(referrer.get('/me'));
  const listReferrals = async () =>
    (await expectSuccess(referrer.get('/referrals'))).items;
  return { courier, referrer, referralCode, listReferrals };
}

async function deliverOrderOn(date, courier, customer) {
  await runJobsAt(server, '09:30', date);
  await deliverTestOrder(courier, (await getTodayOrder(customer)).id);
}

test("the invitee's first delivery, and no later one, earns the referrer 200 coins for 180 days", async () => {
  const { courier, referrer, referralCode, listReferrals } =
    await createReferrer();
  const invitee = await createTestCustomer(server, {
    signUp: { referralCode },
    cardNumber: OTHER_CARD_NUMBER,
  });
  await runJobsAt(server, '09:30');
  expect(await listReferrals()).toMatchObject([
    { state: 'pending', coins: 0, inviteeName: 'Test' },
  ]);

  await deliverOrderOn(TODAY, courier, invitee);
  await deliverOrderOn(TOMORROW, courier, invitee);

  expect(await listReferrals()).toMatchObject([
    { state: 'qualified', coins: 200 },
  ]);
  expect(await listTransactions(referrer)).toMatchObject([
    {
      type: 'coin_earn',
      coins: 200,
      coinSource: 'referral',
      coinExpiryDate: '2027-09-04',
    },
  ]);
});

test('an email that differs by a +suffix ends the referral at sign-up', async () => {
  const { referrer, referralCode, listReferrals } = await createReferrer();
  await signUpTestCustomer(server, {
    referralCode,
    email: referrer.email.replace('@', '+second@'),
  });
  expect(await listReferrals()).toMatchObject([
    { state: 'expired_unqualified', endReason: 'self_referral' },
  ]);
});

test("a sign-up with the referrer's phone is refused and creates no referral", async () => {
  const { referrer, referralCode, listReferrals } = await createReferrer();
  await updateUser(server.database, referrer.id, { phone: TEST_PHONE });
  await expectError(
    postPhoneSignUp(server, await requestPhoneCode(server), { referralCode }),
    'phone_taken',
  );
  expect(await listReferrals()).toEqual([]);
});

test('a shared card ends the referral at qualification, also after the card is removed', async () => {
  const { courier, referrer, referralCode, listReferrals } =
    await createReferrer();
  const invitee = await createTestCustomer(server, {
    signUp: { referralCode },
  });
  const [sharedCard] = (await expectSuccess(invitee.get('/payment-methods')))
    .items;
  await expectSuccess(
    invitee.post('/payment-methods', {
      providerToken: createCardToken(OTHER_CARD_NUMBER),
    }),
  );
  await expectSuccess(invitee.delete(`/payment-methods/${sharedCard.id}`));

  await deliverOrderOn(TODAY, courier, invitee);

  expect(await listReferrals()).toMatchObject([
    { state: 'expired_unqualified', endReason: 'self_referral' },
  ]);
  expect((await getWallet(referrer)).coins).toBe(0);
});

test("the invitee's deletion ends the referral and hides their name", async () => {
  const { referralCode, listReferrals } = await createReferrer();
  const invitee = await signUpTestCustomer(server, { referralCode });
  await expectSuccess(invitee.delete('/me', { password: TEST_PASSWORD }));
  expect(await listReferrals()).toMatchObject([
    {
      state: 'expired_unqualified',
      endReason: 'account_deleted',
      inviteeName: null,
    },
  ]);
});

test('19 deliveries in 30 days earn 100 coins, and 20 earn 200', async () => {
  const dates = listDates(TODAY, 20);
  const { courier } = await createTestKitchen(server, { dates });
  const customer = await createTestCustomer(server);
  const rewardCounts = [];
  for (const date of dates) {
    await deliverOrderOn(date, courier, customer);
    rewardCounts.push(
      (await listTransactions(customer)).filter(
        ({ type, coins }) => type === 'coin_earn' && coins === 100,
      ).length,
    );
  }
  expect(rewardCounts).toEqual([...Array(9).fill(0), ...Array(10).fill(1), 2]);
});

test('a delivery counts toward loyalty for 30 days', async () => {
  const { courier } = await createTestKitchen(server, { dates: [TODAY] });
  const customer = await createTestCustomer(server);
  const getCount = async () =>
    (await expectSuccess(customer.get('/wallet'))).loyaltyOrderCount;
  await deliverOrderOn(TODAY, courier, customer);
  advanceClock(server, { days: 29, hours: 23 });
  expect(await getCount()).toBe(1);
  advanceClock(server, { hours: 1 });
  expect(await getCount()).toBe(0);
});

test('a lot is announced 30 days ahead, unusable from expiresAt, and written off once by concurrent jobs', async () => {
  await createTestMetro(server);
  const customer = await createTestCustomer(server);
  await creditTestWallet(server, customer, { coins: 200 });
  await creditTestWallet(server, customer, {
    coins: 100,
    expiresAt: '2027-03-09T13:00:00Z',
  });
  expect(await expectSuccess(customer.get('/wallet'))).toMatchObject({
    coins: 300,
    expiringCoins: [{ coins: 100, expiryDate: TOMORROW }],
  });

  advanceClock(server, { days: 1 });
  expect((await getWallet(customer)).coins).toBe(200);
  await Promise.all([runJobs(server), runJobs(server)]);

  expect(
    (await listTransactions(customer)).filter(
      ({ type }) => type === 'coin_expire',
    ),
  ).toMatchObject([{ coins: -100 }]);
});
