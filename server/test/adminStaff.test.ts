import { INVITATION_VALIDITY_DAYS } from '@noonplate/contracts';
import { beforeEach, expect, test } from 'vitest';
import { createAdmin } from '../src/modules/admin/staff/createAdmin';
import { updateUser } from '../src/modules/users/userRepository';
import {
  advanceClock,
  collectStatuses,
  createApiClient,
  createTestMetro,
  createTestStaff,
  expectError,
  expectSuccess,
  insertTestUser,
  listMessages,
  readLatestCode,
  requestPhoneCode,
  runJobs,
  setUpTestServer,
  TEST_PASSWORD,
  TEST_PHONE,
  type TestUser,
} from './support';

const server = setUpTestServer();
const email = 'sam@example.com';
let admin: TestUser;
let metroId: string;

beforeEach(async () => {
  admin = await createTestStaff(server, 'admin');
  metroId = (await createTestMetro(server)).id;
});

const postInvitation = (overrides = {}) =>
  admin.post('/admin/staff', {
    role: 'courier',
    name: 'Sam Reyes',
    email,
    metroId,
    ...overrides,
  });
const postAcceptance = (invitationCode: string) =>
  server.anonymous.post('/auth/invitation', {
    invitationCode,
    newPassword: TEST_PASSWORD,
  });
const postSignIn = () =>
  server.anonymous.post('/auth/signin', { email, password: TEST_PASSWORD });
const requestResetCode = () =>
  expectSuccess(server.anonymous.post('/auth/password-reset-codes', { email }));

async function listMailTexts() {
  await runJobs(server);
  return (await listMessages(server, { recipient: email })).map(
    ({ text }) => text,
  );
}

async function readInvitationCode() {
  return (await listMailTexts())
    .at(-1)
    .match(/noonplate:\/\/invitation\/(\S+)/)[1];
}

async function createMember(role: string) {
  await expectSuccess(postInvitation({ role }));
  const { token, user } = await expectSuccess(
    postAcceptance(await readInvitationCode()),
  );
  return { ...createApiClient(server.app, token), id: user.id };
}

test('an invitation code works once, in any case and with any separator', async () => {
  expect(
    await expectSuccess(postInvitation({ email: ' Sam@Example.com ' })),
  ).toMatchObject({ email, status: 'invited', bagCapacity: 40 });
  const code = (await readInvitationCode()).toLowerCase().replaceAll('-', ' ');
  expect(
    await collectStatuses([postAcceptance(code), postAcceptance(code)]),
  ).toEqual([200, 400]);
  expect((await expectSuccess(postSignIn())).user).toMatchObject({
    role: 'courier',
    metroName: 'New York',
  });
  await expectError(postInvitation(), 'email_taken');
  await expectError(postInvitation({ metroId: null }), 'invalid_input', {
    metroId: 'required',
  });
});

test('expiry, resending and deactivation each revoke a code, and a password reset cannot replace it', async () => {
  const path = `/admin/staff/${(await expectSuccess(postInvitation())).id}`;
  const resendInvitation = () =>
    expectSuccess(admin.post(`${path}/resend-invitation`)).then(
      readInvitationCode,
    );
  const expiredCode = await readInvitationCode();
  advanceClock(server, { days: INVITATION_VALIDITY_DAYS });
  await expectError(postAcceptance(expiredCode), 'invalid_input', {
    invitationCode: 'invalid',
  });
  await requestResetCode();
  expect(await listMailTexts()).toHaveLength(1);

  const replacedCode = await resendInvitation();
  const revokedCode = await resendInvitation();
  await expectError(postAcceptance(replacedCode), 'invalid_input');
  await expectSuccess(admin.post(`${path}/deactivate`));
  expect(await expectSuccess(admin.post(`${path}/reactivate`))).toMatchObject({
    status: 'invitation_expired',
  });
  await expectError(postAcceptance(revokedCode), 'invalid_input');
  await expectSuccess(postAcceptance(await resendInvitation()));
  await expectError(admin.post(`${path}/resend-invitation`), 'stale_version');
});

test('deactivation revokes tokens, ends duty and blocks every sign-in path until reactivation', async () => {
  const courier = await createMember('courier');
  await updateUser(server.database, courier.id, { phone: TEST_PHONE });
  await expectSuccess(courier.put('/courier/duty', { isOnDuty: true }));
  await requestResetCode();
  const code = await readLatestCode(server);
  await expectSuccess(admin.post(`/admin/staff/${courier.id}/deactivate`));

  await expectError(courier.get('/me'), 'unauthenticated');
  await expectError(postSignIn(), 'account_deactivated');
  await expectError(
    server.anonymous.post('/auth/password-reset', {
      email,
      code,
      newPassword: 'another-password',
    }),
    'account_deactivated',
  );
  await expectError(
    server.anonymous.post('/auth/signin', {
      phone: TEST_PHONE,
      code: await requestPhoneCode(server),
    }),
    'account_deactivated',
  );
  await requestResetCode();
  expect(await listMailTexts()).toHaveLength(2);

  await expectSuccess(admin.post(`/admin/staff/${courier.id}/reactivate`));
  await expectError(courier.get('/me'), 'unauthenticated');
  const { token } = await expectSuccess(postSignIn());
  expect(
    await expectSuccess(createApiClient(server.app, token).get('/courier/run')),
  ).toMatchObject({ isOnDuty: false });
});

test('the last active admin cannot be deactivated, even by concurrent requests', async () => {
  await expectSuccess(
    postInvitation({ role: 'admin', email: 'pending@example.com' }),
  );
  await expectError(
    admin.post(`/admin/staff/${admin.id}/deactivate`),
    'last_admin',
  );
  const secondAdmin = await createMember('admin');
  const statuses = await collectStatuses([
    admin.post(`/admin/staff/${secondAdmin.id}/deactivate`),
    secondAdmin.post(`/admin/staff/${admin.id}/deactivate`),
  ]);
  expect(statuses).toEqual([200, expect.toBeOneOf([401, 409])]);
});

test('bagCapacity applies to couriers only, and staff routes ignore customers', async () => {
  const { id } = await expectSuccess(postInvitation());
  const putCapacity = (userId: string, bagCapacity: number) =>
    admin.put(`/admin/staff/${userId}/bag-capacity`, { bagCapacity });
  expect(await expectSuccess(putCapacity(id, 12))).toMatchObject({
    bagCapacity: 12,
  });
  await expectError(putCapacity(id, 5), 'invalid_input');
  await expectError(putCapacity(admin.id, 12), 'not_found');
  const customer = await insertTestUser(server, 'customer');
  await expectError(
    admin.post(`/admin/staff/${customer.id}/deactivate`),
    'not_found',
  );
});

test('createAdmin replaces a pending code and refuses an account in use', async () => {
  const createCode = () =>
    createAdmin(
      server.database,
      { email, name: 'Sam Reyes' },
      server.clock.now(),
    );
  const [replacedCode, code] = [await createCode(), await createCode()];
  await expectError(postAcceptance(replacedCode), 'invalid_input');
  expect((await expectSuccess(postAcceptance(code))).user.role).toBe('admin');
  await expect(createCode()).rejects.toMatchObject({ code: 'email_taken' });
});
