import { countBy, range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { createApp } from '../src/app';
import { getClientAddress } from '../src/http/clientAddress';
import {
  enforceMessageLimits,
  enforceRateLimits,
  RATE_LIMITS,
  verifyWithinLimits,
} from '../src/modules/auth/rateLimits';
import {
  advanceClock,
  buildSignUpRequest,
  collectStatuses,
  createApiClient,
  createTestMetro,
  expectError,
  expectSuccess,
  setUpTestServer,
  signUpTestCustomer,
  TEST_PASSWORD,
  TEST_PHONE,
} from './support';

const server = setUpTestServer();
const CLIENT_ADDRESS = '127.0.0.1';
const postSignIn = (email: string, password = TEST_PASSWORD) =>
  server.anonymous.post('/auth/signin', { email, password });
const countStatuses = async (requestCount: number, sendRequest) =>
  countBy(await collectStatuses(range(requestCount).map(sendRequest)), String);

beforeEach(async () => {
  await createTestMetro(server);
});

test('concurrent failures stop at 10 per account, known or not, until Retry-After', async () => {
  const { email } = await signUpTestCustomer(server);
  for (const accountEmail of [email, 'unknown@example.com'])
    expect(
      await countStatuses(14, () => postSignIn(accountEmail, 'wrong')),
    ).toEqual({ 401: 10, 429: 4 });
  advanceClock(server, { minutes: 5 });
  expect(await postSignIn(email.toUpperCase())).toMatchObject({
    status: 429,
    headers: { 'retry-after': '600' },
  });
  advanceClock(server, { seconds: 600 });
  await expectSuccess(postSignIn(email));
});

test('successful sign-ins do not count toward the account limit', async () => {
  const { email } = await signUpTestCustomer(server);
  expect(await countStatuses(20, () => postSignIn(email))).toEqual({ 200: 20 });
});

test('500 sign-ups, code requests and successful sign-ins from one address pass the limits', async () => {
  await Promise.all(
    range(500).map(async index => {
      await enforceRateLimits(server.context, [
        ['signUpsPerAddress', CLIENT_ADDRESS],
      ]);
      await enforceMessageLimits(
        server.context,
        'phone_code',
        String(index),
        CLIENT_ADDRESS,
      );
      await verifyWithinLimits(
        server.context,
        String(index),
        CLIENT_ADDRESS,
        () => Promise.resolve(true),
      );
    }),
  );
  const { email } = await signUpTestCustomer(server);
  await expectSuccess(postSignIn(email));
});

test('sign-ups stop at the address limit', async () => {
  await signUpTestCustomer(server);
  await server.database
    .updateTable('rateLimits')
    .set({ hitCount: RATE_LIMITS.signUpsPerAddress.maxCount })
    .execute();
  await expectError(
    server.anonymous.post('/auth/signup', buildSignUpRequest()),
    'rate_limited',
  );
});

test('the address limit holds in every process, and X-Forwarded-For counts only from a trusted proxy', async () => {
  const { email } = await signUpTestCustomer(server);
  await Promise.all(
    range(RATE_LIMITS.failuresPerAddress.maxCount).map(index =>
      verifyWithinLimits(server.context, String(index), CLIENT_ADDRESS, () =>
        Promise.resolve(false),
      ),
    ),
  );
  const request = {
    method: 'POST',
    url: '/auth/signin',
    payload: { email, password: TEST_PASSWORD },
  } as const;
  const forwardedRequest = {
    ...request,
    headers: { 'x-forwarded-for': '192.0.2.1' },
  };
  await expectError(server.anonymous.send(forwardedRequest), 'rate_limited');

  const app = await createApp({
    ...server.context,
    settings: { ...server.context.settings, trustedProxies: CLIENT_ADDRESS },
  });
  await expectError(createApiClient(app).send(request), 'rate_limited');
  await expectSuccess(createApiClient(app).send(forwardedRequest));
  await app.close();
});

test('a phone gets 5 codes per hour', async () => {
  const requestCode = () =>
    server.anonymous.post('/auth/phone-codes', { phone: TEST_PHONE });
  expect(await countStatuses(7, requestCode)).toEqual({ 204: 5, 429: 2 });
  advanceClock(server, { hours: 1 });
  await expectSuccess(requestCode());
});

test('getClientAddress groups IPv6 by /64 and unwraps mapped IPv4', () => {
  const [first, sameNetwork, otherNetwork, mapped] = [
    '2001:db8::1',
    '2001:db8::2:1',
    '2001:db8:0:1::1',
    '::ffff:192.0.2.1',
  ].map(ip => getClientAddress({ ip }));
  expect(sameNetwork).toBe(first);
  expect(otherNetwork).not.toBe(first);
  expect(mapped).toBe('192.0.2.1');
});
