import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { createApp } from '../src/app';
import { parsePhone } from '../src/modules/users/contactDetails';
import {
  advanceClock,
  collectStatuses,
  createApiClient,
  createTestMetro,
  expectError,
  expectSuccess,
  getWrongCode,
  listMessages,
  postPhoneSignUp,
  readLatestCode,
  requestPhoneCode,
  runJobs,
  setUpTestServer,
  signUpTestCustomer,
  TEST_PASSWORD,
  TEST_PHONE,
} from './support';

const server = setUpTestServer();
const postSignIn = (body: object) =>
  server.anonymous.post('/auth/signin', body);
const expectInvalidCode = request =>
  expectError(request, 'invalid_input', { code: 'invalid' });

beforeEach(async () => {
  await createTestMetro(server);
});

describe('input normalization', () => {
  test('each US phone format is normalized to one E.164 number', async () => {
    for (const phone of [
      '212.555.0142',
      ' +1 (212) 555-0142 ',
      '\u202a+1\u00a0212\u2011555\u20110142\u202c',
    ])
      expect(parsePhone(phone)).toBe(TEST_PHONE);
    const { user } = await expectSuccess(
      postPhoneSignUp(server, await requestPhoneCode(server, '2125550142'), {
        phone: '(212) 555-0142',
      }),
    );
    expect(user).toMatchObject({ phone: TEST_PHONE, hasPassword: false });
    const code = (await requestPhoneCode(server)).replace(/^.../, ' $& ');
    expect(
      (await expectSuccess(postSignIn({ phone: '1-212-555-0142', code }))).user
        .id,
    ).toBe(user.id);
  });

  test('a short, foreign or extended number is a field error', async () => {
    for (const phone of [
      '555-0142',
      '+44 20 7946 0958',
      '876-555-0142',
      '212-555-0142 x12',
      'abc',
    ])
      await expectError(
        server.anonymous.post('/auth/phone-codes', { phone }),
        'invalid_input',
        { phone: 'invalid' },
      );
  });

  test('sign-in reports only the fields of the submitted form', async () => {
    for (const [body, expectedFields] of [
      [{}, { email: 'required', password: 'required' }],
      [{ email: 'ana' }, { email: 'invalid', password: 'required' }],
      [{ phone: TEST_PHONE }, { code: 'required' }],
      [{ code: '12' }, { phone: 'required', code: 'invalid' }],
    ])
      await expectError(postSignIn(body), 'invalid_input', expectedFields);
  });
});

describe('phone codes', () => {
  test.each([
    [599, 200],
    [600, 400],
  ])(
    'a code that is %i seconds old returns %i',
    async (seconds, expectedStatus) => {
      const code = await requestPhoneCode(server);
      advanceClock(server, { seconds });
      expect((await postPhoneSignUp(server, code)).status).toBe(expectedStatus);
    },
  );

  test.each([
    [4, 200],
    [5, 400],
  ])(
    'a valid code after %i concurrent invalid codes returns %i',
    async (failureCount, expectedStatus) => {
      const code = await requestPhoneCode(server);
      await Promise.all(
        range(failureCount).map(() =>
          expectInvalidCode(postPhoneSignUp(server, getWrongCode(code))),
        ),
      );
      expect((await postPhoneSignUp(server, code)).status).toBe(expectedStatus);
    },
  );

  test('a code is accepted once under concurrent use', async () => {
    await expectSuccess(
      postPhoneSignUp(server, await requestPhoneCode(server)),
    );
    const code = await requestPhoneCode(server);
    expect(
      await collectStatuses(
        range(3).map(() => postSignIn({ phone: TEST_PHONE, code })),
      ),
    ).toEqual([200, 401, 401]);
  });

  test('a code is bound to its phone and stays valid after a refused request', async () => {
    const { email } = await signUpTestCustomer(server);
    const code = await requestPhoneCode(server);
    await expectInvalidCode(
      postPhoneSignUp(server, code, { phone: '2125550143' }),
    );
    await expectError(
      postSignIn({ phone: TEST_PHONE, code }),
      'invalid_credentials',
      { phone: 'unknown' },
    );
    await expectError(postPhoneSignUp(server, code, { email }), 'email_taken');
    await expectSuccess(postPhoneSignUp(server, code));
    await expectError(
      postPhoneSignUp(server, await requestPhoneCode(server)),
      'phone_taken',
      { phone: 'taken' },
    );
  });

  test('an invalid code gets the same response with and without an account', async () => {
    const code = await requestPhoneCode(server);
    const request = { phone: TEST_PHONE, code: getWrongCode(code) };
    const { body } = await postSignIn(request);
    await expectSuccess(postPhoneSignUp(server, code));
    expect(await postSignIn(request)).toMatchObject({ status: 401, body });
  });

  test('only hashes remain after sending, and no row after expiry', async () => {
    const listRows = table =>
      server.database.selectFrom(table).selectAll().execute();
    const code = await requestPhoneCode(server);
    const [{ codeHash }] = await listRows('verificationCodes');
    expect(codeHash.includes(code)).toBe(false);
    expect(await listRows('outboxMessages')).toEqual([]);
    advanceClock(server, { hours: 1 });
    await runJobs(server);
    expect(await listRows('verificationCodes')).toEqual([]);
    expect(await listRows('rateLimits')).toEqual([]);
  });

  test('a server without an smsSender reports it and refuses code requests', async () => {
    const app = await createApp({ ...server.context, smsSender: null });
    const client = createApiClient(app);
    expect((await client.get('/config')).body.isSmsAvailable).toBe(false);
    await expectError(
      client.post('/auth/phone-codes', { phone: TEST_PHONE }),
      'sms_unavailable',
    );
    await app.close();
  });
});

describe('password reset', () => {
  const requestReset = (email: string) =>
    server.anonymous.post('/auth/password-reset-codes', { email });
  const postReset = (email: string, code: string) =>
    server.anonymous.post('/auth/password-reset', {
      email,
      code,
      newPassword: 'new-password',
    });

  test('responds identically to known and unknown emails, and mails only the known one', async () => {
    const { email } = await signUpTestCustomer(server);
    expect(
      await collectStatuses([
        requestReset(email),
        requestReset('unknown@example.com'),
      ]),
    ).toEqual([204, 204]);
    const wrongCode = getWrongCode(await readLatestCode(server));
    expect(await listMessages(server)).toMatchObject([
      { channel: 'mail', recipient: email },
    ]);
    const { body } = await postReset(email, wrongCode);
    expect(await postReset('unknown@example.com', wrongCode)).toMatchObject({
      status: 400,
      body,
    });
  });

  test('replaces the password, revokes every token and clears the sign-in limit', async () => {
    const { email, get } = await signUpTestCustomer(server);
    await Promise.all(
      range(10).map(() => postSignIn({ email, password: 'wrong' })),
    );
    await requestReset(` ${email.toUpperCase()} `);
    const code = await readLatestCode(server);
    const { token } = await expectSuccess(postReset(email, code));
    await expectSuccess(createApiClient(server.app, token).get('/me'));
    await expectError(get('/me'), 'unauthenticated');
    await expectInvalidCode(postReset(email, code));
    await expectError(
      postSignIn({ email, password: TEST_PASSWORD }),
      'invalid_credentials',
    );
    await expectSuccess(postSignIn({ email, password: 'new-password' }));
  });
});
