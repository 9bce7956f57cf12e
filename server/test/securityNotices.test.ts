import { beforeEach, expect, test } from 'vitest';
import { RATE_LIMITS } from '../src/modules/auth/rateLimits';
import {
  createTestMetro,
  expectError,
  expectSuccess,
  findTablesContaining,
  listMessages,
  readLatestCode,
  requestPhoneCode,
  runJobs,
  setUpTestServer,
  signUpTestCustomer,
  TEST_PASSWORD as password,
  TEST_PHONE as phone,
} from './support';
import { deleteAccount } from './support/accountDeletions';

const NEW_EMAIL = 'new@example.com';

const server = setUpTestServer();

const putEmail = (customer, email = NEW_EMAIL) =>
  customer.put('/me/profile', { name: 'Ana', email, password });

const putPassword = customer =>
  customer.put('/me/password', { password, newPassword: password });

async function resetPassword(email: string) {
  await expectSuccess(
    server.anonymous.post('/auth/password-reset-codes', { email }),
  );
  await expectSuccess(
    server.anonymous.post('/auth/password-reset', {
      email,
      code: await readLatestCode(server),
      newPassword: password,
    }),
  );
}

async function listSecurityNotices() {
  await runJobs(server);
  return listMessages(server, { kind: 'security_notice' });
}

beforeEach(async () => {
  await createTestMetro(server);
});

test('each password or phone change mails one notice', async () => {
  const customer = await signUpTestCustomer(server);
  const phoneCode = await requestPhoneCode(server);
  await expectSuccess(putPassword(customer));
  await expectSuccess(
    customer.put('/me/phone', { phone, phoneCode, password }),
  );
  await expectSuccess(customer.delete('/me/phone', { password }));
  await resetPassword(customer.email);

  const notices = await listSecurityNotices();
  expect(notices.map(notice => notice.title).sort()).toEqual([
    'Your Noonplate account has a new phone number',
    'Your Noonplate password was changed',
    'Your Noonplate password was reset',
    'Your phone number was removed from Noonplate',
  ]);
  for (const notice of notices)
    expect(notice).toMatchObject({
      channel: 'mail',
      recipient: customer.email,
    });
});

test('an email change mails the old address without the new one, and redirects no queued notice', async () => {
  const customer = await signUpTestCustomer(server);
  await expectSuccess(putPassword(customer));
  await expectSuccess(putEmail(customer));

  const expectedNotice = {
    recipient: customer.email,
    text: expect.not.stringContaining(NEW_EMAIL),
  };
  expect(await listSecurityNotices()).toMatchObject([
    expectedNotice,
    expectedNotice,
  ]);
});

test('a name change or a refused change mails nothing', async () => {
  const customer = await signUpTestCustomer(server);
  const { email: takenEmail } = await signUpTestCustomer(server);
  await expectSuccess(putEmail(customer, customer.email));
  await expectError(putEmail(customer, takenEmail), 'email_taken');

  expect(await listSecurityNotices()).toEqual([]);
});

test('a change past credentialChangesPerEmail is refused, but a reset is not', async () => {
  const customer = await signUpTestCustomer(server);
  const { maxCount } = RATE_LIMITS.credentialChangesPerEmail;
  for (let index = 0; index < maxCount; index++)
    await expectSuccess(putPassword(customer));

  await expectError(putEmail(customer), 'rate_limited');

  expect(await listSecurityNotices()).toHaveLength(maxCount);
  await resetPassword(customer.email);
});

test('repeated sign-up and deletion mails an address at most deletionsPerEmail times', async () => {
  const signUpCustomer = () => signUpTestCustomer(server, { email: NEW_EMAIL });
  const { maxCount } = RATE_LIMITS.deletionsPerEmail;
  for (let index = 0; index < maxCount; index++)
    await deleteAccount(await signUpCustomer());
  const customer = await signUpCustomer();

  await expectError(customer.delete('/me', { password }), 'rate_limited');

  await runJobs(server);
  expect(await listMessages(server, { kind: 'account_deleted' })).toHaveLength(
    maxCount,
  );
});

test('erasure deletes an unsent notice to a previous email', async () => {
  const customer = await signUpTestCustomer(server);
  await expectSuccess(putEmail(customer));
  expect(await findTablesContaining(server, customer.email)).toEqual([
    'outbox_messages',
  ]);

  await deleteAccount(customer);
  await runJobs(server, {
    mailer: {
      send: mail =>
        mail.to === customer.email
          ? Promise.reject(new Error('mailbox unavailable'))
          : server.context.mailer.send(mail),
    },
  });

  expect(await listSecurityNotices()).toEqual([]);
  expect(await findTablesContaining(server, customer.email)).toEqual([]);
});
