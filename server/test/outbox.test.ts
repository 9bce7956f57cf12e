import { noop } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import {
  advanceClock,
  createTestCustomers,
  createTestKitchen,
  expectSuccess,
  listMessages,
  runJobs,
  runJobsAt,
  setLocalTime,
  setUpTestServer,
  signUpTestCustomer,
  TODAY,
} from './support';

const server = setUpTestServer();

const failingProvider = {
  send: () => Promise.reject(new Error('connection refused')),
  close: noop,
};

/** The next job run queues a `payment_failed` push and mail. */
async function createUnpayableOrder() {
  await createTestKitchen(server, { dates: [TODAY] });
  const [customer] = await createTestCustomers(server, 1, { cardNumber: null });
  setLocalTime(server, '09:30');
  return customer;
}

const listSentChannels = async () =>
  (await listMessages(server)).map(message => message.channel).sort();

test.each([
  ['push', 'mail'],
  ['mailer', 'push'],
])(
  'a failure of the %s provider does not block %s, and is retried after a delay',
  async (providerName, otherChannel) => {
    await createUnpayableOrder();
    await runJobs(server, { [providerName]: failingProvider });
    await runJobs(server);
    expect(await listSentChannels()).toEqual([otherChannel]);

    advanceClock(server, { seconds: 10 });
    await Promise.all([runJobs(server), runJobs(server)]);
    expect(await listSentChannels()).toEqual(['mail', 'push']);
    await runJobsAt(server, '12:00');
    expect(await listSentChannels()).toEqual(['mail', 'push']);
  },
);

test('retries end after 72 hours, and the stored notification remains', async () => {
  const customer = await createUnpayableOrder();
  for (const hours of [72, 1]) {
    await runJobs(server, { push: failingProvider });
    advanceClock(server, { hours });
  }
  await runJobs(server);
  expect(await listSentChannels()).toEqual(['mail']);
  expect(
    await server.database.selectFrom('notifications').selectAll().execute(),
  ).toMatchObject([{ userId: customer.id, kind: 'payment_failed' }]);
});

describe('device tokens', () => {
  test.each([
    ['includes a registered device', noop, ['device-1']],
    [
      'omits a device that signed out',
      customer => customer.post('/auth/signout'),
      [],
    ],
    [
      'omits a device that another user registered later',
      async () =>
        (await signUpTestCustomer(server)).post('/devices', {
          token: 'device-1',
        }),
      [],
    ],
  ])('a push %s', async (_, changeSession, deviceTokens) => {
    const customer = await createUnpayableOrder();
    await expectSuccess(customer.post('/devices', { token: 'device-1' }));
    await changeSession(customer);
    await runJobs(server);
    expect(await listMessages(server, { channel: 'push' })).toMatchObject([
      { userId: customer.id, deviceTokens },
    ]);
  });
});
