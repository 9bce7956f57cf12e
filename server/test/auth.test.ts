import { hash } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  advanceClock,
  buildSignUpRequest,
  collectStatuses,
  createApiClient,
  createTestMetro,
  createTestStaff,
  expectError,
  expectSuccess,
  setUpTestServer,
  signUpTestCustomer,
  TEST_PASSWORD,
  UNSERVED_ZIP,
} from './support';

const server = setUpTestServer();

const postSignUp = (overrides = {}) =>
  server.anonymous.post('/auth/signup', buildSignUpRequest(overrides));
const postSignIn = (email: string, password = TEST_PASSWORD) =>
  server.anonymous.post('/auth/signin', { email, password });

beforeEach(async () => {
  await createTestMetro(server);
});

describe('POST /auth/signup', () => {
  test('normalizes the name, email and ZIP, and ignores a requested role', async () => {
    const { user } = await expectSuccess(
      postSignUp({
        name: '  Ana   Lima ',
        email: ' Ana.Lima+Lunch@Example.COM ',
        zip: '10001-1234',
        referralCode: ' ',
        role: 'admin',
      }),
    );
    expect(user).toMatchObject({
      name: 'Ana Lima',
      email: 'ana.lima+lunch@example.com',
      zip: '10001',
      role: 'customer',
      referredBy: null,
      onboardingStep: 'preferences',
    });
  });

  test.each([
    '李小龍',
    'محمد علي',
    "Siobhán O'Neil",
    'Sam 🥗',
    '<b>Bo</b> \\ ? %s',
  ])('stores the name %s unchanged', async name => {
    expect((await expectSuccess(postSignUp({ name }))).user.name).toBe(name);
  });

  test.each([
    ['name', ' \u200b ', 'invalid'],
    ['name', 'a'.repeat(81), 'too_long'],
    ['email', 'ana@example', 'invalid'],
    ['email', 'ana@example.com, bo@example.com', 'invalid'],
    ['email', 'ana\u0000lima@example.com', 'invalid'],
    ['password', '1234567', 'too_short'],
    ['zip', '2210', 'invalid'],
    ['referralCode', 'UNKNOWN2', 'unknown'],
  ] as const)('rejects %s %j as %s', (field, value, fieldCode) =>
    expectError(postSignUp({ [field]: value }), 'invalid_input', {
      [field]: fieldCode,
    }),
  );

  test('rejects an email that Unicode normalization expands past the limit', () =>
    expectError(
      postSignUp({ email: `${'\ufb2c'.repeat(200)}@example.com` }),
      'invalid_input',
      { email: 'too_long' },
    ));

  test('rejects an unserved ZIP', () =>
    expectError(postSignUp({ zip: UNSERVED_ZIP }), 'zip_not_served', {
      zip: 'not_served',
    }));

  test('creates one account for concurrent requests with one email', async () => {
    expect(
      await collectStatuses([
        postSignUp({ email: 'ana@example.com' }),
        postSignUp({ email: 'ANA@example.com ' }),
      ]),
    ).toEqual([200, 409]);
    await expectError(postSignUp({ email: 'Ana@example.com' }), 'email_taken', {
      email: 'taken',
    });
  });

  test('accepts a referral code in lowercase with spaces', async () => {
    const { user: referrer } = await expectSuccess(postSignUp());
    const { user } = await expectSuccess(
      postSignUp({ referralCode: ` ${referrer.referralCode.toLowerCase()} ` }),
    );
    expect(user.referredBy).toBe(referrer.id);
  });

  test('stores only hashes of the password and the token', async () => {
    const { token } = await expectSuccess(postSignUp());
    const row = await server.database
      .selectFrom('users')
      .innerJoin('authTokens', 'userId', 'users.id')
      .select(['passwordHash', 'tokenHash'])
      .where('role', '=', 'customer')
      .executeTakeFirst();
    expect(row).toEqual({
      passwordHash: expect.stringMatching(/^\$argon2id\$/),
      tokenHash: hash('sha256', token, 'buffer'),
    });
  });
});

describe('POST /auth/signin', () => {
  test.each([
    ' ANA@Example.com\n',
    '\u202aana@example.com\u202c',
    'ana@example.com\u200b',
  ])('accepts the pasted email %j', async email => {
    const { id } = await signUpTestCustomer(server, {
      email: 'ana@example.com',
    });
    expect((await expectSuccess(postSignIn(email))).user.id).toBe(id);
  });

  test('accepts a password in either Unicode normalization form', async () => {
    const { email } = await signUpTestCustomer(server, {
      password: 'crème brûlée',
    });
    await expectSuccess(postSignIn(email, 'crème brûlée'.normalize('NFD')));
  });

  test('responds identically to a wrong password, an unknown email and an account without a password', async () => {
    const customer = await signUpTestCustomer(server);
    const admin = await createTestStaff(server, 'admin');
    const { status, body } = await postSignIn(customer.email, 'wrong-password');
    expect([status, body.code]).toEqual([401, 'invalid_credentials']);
    expect(await postSignIn('unknown@example.com')).toMatchObject({
      status,
      body,
    });
    expect(await postSignIn(admin.email)).toMatchObject({ status, body });
  });
});

describe('tokens', () => {
  test('a token expires after 60 idle days, and each use restarts the period', async () => {
    const customer = await signUpTestCustomer(server);
    for (const [idleDuration, expectedStatus] of [
      [{ minutes: 59 }, 200],
      [{ days: 60 }, 200],
      [{ hours: 23 }, 200],
      [{ days: 60 }, 200],
      [{ days: 61 }, 401],
    ] as const) {
      advanceClock(server, idleDuration);
      expect((await customer.get('/me')).status).toBe(expectedStatus);
    }
  });

  test('sign-out revokes only the token that it was sent with', async () => {
    const customer = await signUpTestCustomer(server);
    const { token } = await expectSuccess(postSignIn(customer.email));
    await expectSuccess(customer.post('/auth/signout'));
    await expectError(customer.get('/me'), 'unauthenticated');
    await expectSuccess(createApiClient(server.app, token).get('/me'));
  });
});
