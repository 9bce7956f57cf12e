import { beforeEach, expect, test } from 'vitest';
import { decodeCardToken } from '../fakes/fakeCardTokens';
import { setUpDevServer } from '../test/setUpDevServer';

const { api, restartServer } = setUpDevServer('none');

const getClockDate = async () =>
  (await api.get('/dev/clock')).data.now.slice(0, 10);
const postCard = (number: string) =>
  api.post('/dev/card-tokens', {
    number,
    expMonth: 12,
    expYear: 2035,
    cvc: '123',
  });

beforeEach(async () => {
  await api.post('/dev/reset');
});

test('an empty business has no accounts and serves no ZIP', async () => {
  expect((await api.get('/dev/accounts')).data.items).toEqual([]);
  expect((await api.get('/zips/10001')).data.isServed).toBe(false);
});

test('PUT /dev/clock moves the clock forward, and a restart keeps it', async () => {
  await api.put('/dev/clock', { now: '2027-03-10T12:00:00Z' });
  await restartServer();
  expect(await getClockDate()).toBe('2027-03-10');
});

test.each(['2027-03-07T12:00:00Z', '2027-12-31T23:59:60Z', 'tomorrow'])(
  'PUT /dev/clock rejects %s',
  async now => {
    expect((await api.put('/dev/clock', { now })).status).toBe(400);
    expect(await getClockDate()).toBe('2027-03-08');
  },
);

test('POST /dev/card-tokens returns a new token each time, with one fingerprint per number', async () => {
  const responses = await Promise.all(
    ['4242 4242 4242 4242', '4242-4242-4242-4242', '5555555555554444'].map(
      postCard,
    ),
  );
  const tokens = responses.map(({ data }) => data.providerToken);
  const fingerprints = tokens.map(token => decodeCardToken(token).fingerprint);
  expect(tokens[0]).not.toBe(tokens[1]);
  expect(fingerprints[0]).toBe(fingerprints[1]);
  expect(fingerprints[0]).not.toBe(fingerprints[2]);
  expect((await postCard('4242424242424241')).data.fields).toEqual({
    number: 'invalid',
  });
});

test('PUT /dev/payment-gateway changes only the given settings', async () => {
  await api.put('/dev/payment-gateway', { latencyMs: 5 });
  expect(
    (
      await api.put('/dev/payment-gateway', {
        failureMode: 'timeout_after_charge',
      })
    ).data,
  ).toEqual({ latencyMs: 5, failureMode: 'timeout_after_charge' });
});

test('POST /dev/wallet-credits returns 404 for an unknown user', async () => {
  expect(
    (await api.post('/dev/wallet-credits', { userId: '1', coins: 100 })).status,
  ).toBe(404);
});

test('POST /dev/reset restores the clock and the gateway settings', async () => {
  await api.put('/dev/clock', { now: '2027-03-10T12:00:00Z' });
  await api.put('/dev/payment-gateway', {
    failureMode: 'timeout_after_charge',
  });
  await api.post('/dev/reset');
  expect(await getClockDate()).toBe('2027-03-08');
  expect((await api.get('/dev/payment-gateway')).data.failureMode).toBe('none');
});
