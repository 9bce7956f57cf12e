import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import {
  createApiClient,
  createTestMetro,
  createTestStaff,
  expectError,
  expectSuccess,
  getWrongCode,
  postPhoneSignUp,
  readLatestCode,
  requestPhoneCode,
  setUpTestServer,
  signUpTestCustomer,
  TEST_PASSWORD as password,
  TEST_PHONE as phone,
} from './support';

const server = setUpTestServer();
const newPassword = 'new-password';
const postSignIn = (body: object) =>
  server.anonymous.post('/auth/signin', body);

beforeEach(async () => {
  await createTestMetro(server);
});

test('a name change needs no reauthentication, for staff too', async () => {
  const admin = await createTestStaff(server, 'admin');
  expect(
    await expectSuccess(
      admin.put('/me/profile', {
        name: ' 李  Ana ',
        email: admin.email.toUpperCase(),
      }),
    ),
  ).toMatchObject({ name: '李 Ana', email: admin.email });
});

test('an email change needs the password and an unused email', async () => {
  const customer = await signUpTestCustomer(server);
  const { email: takenEmail } = await signUpTestCustomer(server);
  const putProfile = (fields = {}) =>
    customer.put('/me/profile', {
      name: 'Ana',
      email: 'New@example.com',
      ...fields,
    });
  await expectError(putProfile(), 'invalid_input', { password: 'required' });
  await expectError(putProfile({ password: 'wrong' }), 'invalid_input', {
    password: 'invalid',
  });
  await expectError(putProfile({ code: '123456' }), 'invalid_input', {
    code: 'invalid',
  });
  await expectError(putProfile({ password, email: takenEmail }), 'email_taken');
  expect((await customer.get('/me')).body.email).toBe(customer.email);
  await expectSuccess(putProfile({ password }));
  await expectSuccess(postSignIn({ email: 'new@example.com', password }));
});

test('a password change revokes only the other tokens', async () => {
  const { email, put, get } = await signUpTestCustomer(server);
  const { token } = await expectSuccess(postSignIn({ email, password }));
  await expectSuccess(put('/me/password', { password, newPassword }));
  await expectSuccess(get('/me'));
  await expectError(
    createApiClient(server.app, token).get('/me'),
    'unauthenticated',
  );
  await expectError(postSignIn({ email, password }), 'invalid_credentials');
  await expectSuccess(postSignIn({ email, password: newPassword }));
});

test('reauthentication is rate-limited', async () => {
  const { put } = await signUpTestCustomer(server);
  await Promise.all(
    range(10).map(() =>
      put('/me/password', { password: 'wrong', newPassword }),
    ),
  );
  await expectError(
    put('/me/password', { password, newPassword }),
    'rate_limited',
  );
});

test('adding a phone needs its code, reauthentication and an unused number', async () => {
  const customer = await signUpTestCustomer(server);
  const phoneCode = await requestPhoneCode(server);
  await expectError(
    customer.put('/me/phone', {
      phone,
      phoneCode: getWrongCode(phoneCode),
      password,
    }),
    'invalid_input',
    { phoneCode: 'invalid' },
  );
  await expectError(
    customer.put('/me/phone', { phone, phoneCode }),
    'invalid_input',
    { password: 'required' },
  );
  expect((await customer.get('/me')).body.phone).toBeNull();
  expect(
    await expectSuccess(
      customer.put('/me/phone', { phone, phoneCode, password }),
    ),
  ).toMatchObject({ phone });

  const otherCustomer = await signUpTestCustomer(server);
  await expectError(
    otherCustomer.put('/me/phone', {
      phone,
      phoneCode: await requestPhoneCode(server),
      password,
    }),
    'phone_taken',
  );
});

test('a phone-only account must set a first password before removing its phone', async () => {
  const { token, user } = await expectSuccess(
    postPhoneSignUp(server, await requestPhoneCode(server)),
  );
  const customer = createApiClient(server.app, token);
  await expectError(
    customer.delete('/me/phone', { password }),
    'last_sign_in_method',
  );
  const signInCode = await requestPhoneCode(server);
  await expectError(
    customer.put('/me/password', { code: signInCode, newPassword }),
    'invalid_input',
    { code: 'invalid' },
  );

  await expectSuccess(customer.post('/me/reauthentication-codes'));
  await expectSuccess(
    customer.put('/me/password', {
      code: await readLatestCode(server),
      newPassword,
    }),
  );
  expect(
    await expectSuccess(
      customer.delete('/me/phone', { password: newPassword }),
    ),
  ).toMatchObject({ phone: null, hasPassword: true });
  await expectSuccess(postSignIn({ email: user.email, password: newPassword }));
});
