import { Id, Instant } from '@noonplate/contracts';
import type { AppContext } from '@noonplate/server/context';
import { createFieldError } from '@noonplate/server/errors';
import { PUBLIC } from '@noonplate/server/http/access';
import type { App } from '@noonplate/server/http/types';
import { runDueJobs } from '@noonplate/server/jobs/scheduler';
import { getBalances } from '@noonplate/server/modules/wallet/walletReads';
import { subSeconds } from 'date-fns';
import Type from 'typebox';
import {
  FAILURE_MODES,
  getDevSettings,
  updateDevSettings,
} from '../fakes/devTables';
import { tokenizeCard } from '../fakes/fakeCardTokens';
import { listFakeCharges } from '../fakes/fakePaymentGateway';
import { listLoggedMessages } from '../fakes/messageLog';
import type { OffsetClock } from '../fakes/offsetClock';
import { listSeedAccounts } from '../seed/accounts';
import { publishSeedMenus } from '../seed/menus';
import { creditWallet } from './creditWallet';
import { DEV_JOBS } from './devJobs';

// The clock runs, so a time that a client has just computed can already be slightly in the past.
const CLOCK_TOLERANCE_SECONDS = 60;

const ClockRequest = Type.Object({ now: Instant });
const MessageQuery = Type.Object({
  deviceToken: Type.Optional(Type.String()),
  afterId: Type.Optional(Type.String({ pattern: '^\\d+$' })),
});
const CardRequest = Type.Object({
  number: Type.String({ maxLength: 32 }),
  expMonth: Type.Integer({ minimum: 1, maximum: 12 }),
  expYear: Type.Integer({ minimum: 2000, maximum: 2199 }),
  cvc: Type.String({ pattern: '^\\d{3,4}$' }),
});
const GatewaySettings = Type.Object({
  latencyMs: Type.Integer({ minimum: 0, maximum: 120_000 }),
  failureMode: Type.Enum(FAILURE_MODES),
});
const CreditAmount = Type.Optional(
  Type.Integer({ minimum: 0, maximum: 10_000_000 }),
);
const CreditRequest = Type.Object({
  userId: Id,
  cashCents: CreditAmount,
  coins: CreditAmount,
  expiresAt: Type.Optional(Instant),
});

export function registerControlRoutes(
  app: App,
  context: AppContext,
  clock: OffsetClock,
  resetDatabase: () => Promise<void>,
): void {
  const { database } = context;
  const config = PUBLIC;
  const getClock = (): { now: string } => ({ now: clock.now().toISOString() });

  app.get('/dev/accounts', { config }, async () => ({
    items: await listSeedAccounts(database),
  }));

  app.get('/dev/clock', { config }, getClock);

  app.put(
    '/dev/clock',
    { config, schema: { body: ClockRequest } },
    async ({ body }) => {
      const time = new Date(body.now);
      if (time < subSeconds(clock.now(), CLOCK_TOLERANCE_SECONDS))
        throw createFieldError(
          'now',
          'out_of_range',
          `must not precede ${getClock().now}, received ${body.now}`,
        );
      await publishSeedMenus(database, time);
      await clock.setTime(time);
      return getClock();
    },
  );

  app.post('/dev/jobs/run', { config }, async () => {
    await runDueJobs(context, DEV_JOBS);
    return getClock();
  });

  app.get(
    '/dev/messages',
    { config, schema: { querystring: MessageQuery } },
    async ({ query }) => ({ items: await listLoggedMessages(database, query) }),
  );

  app.post(
    '/dev/card-tokens',
    { config, schema: { body: CardRequest } },
    ({ body }) => ({ providerToken: tokenizeCard(body) }),
  );

  app.get('/dev/charges', { config }, async () => ({
    items: await listFakeCharges(database),
  }));

  app.get(
    '/dev/payment-gateway',
    { config, schema: { response: { 200: GatewaySettings } } },
    () => getDevSettings(database),
  );

  app.put(
    '/dev/payment-gateway',
    {
      config,
      schema: {
        body: Type.Partial(GatewaySettings),
        response: { 200: GatewaySettings },
      },
    },
    async ({ body }) => {
      const { latencyMs, failureMode } = {
        ...(await getDevSettings(database)),
        ...body,
      };
      await updateDevSettings(database, { latencyMs, failureMode });
      return { latencyMs, failureMode };
    },
  );

  app.post(
    '/dev/wallet-credits',
    { config, schema: { body: CreditRequest } },
    async ({ body: { userId, ...credit } }) => {
      await creditWallet(context, userId, credit);
      return getBalances(database, userId, clock.now());
    },
  );

  app.post('/dev/reset', { config }, async () => {
    await resetDatabase();
    return getClock();
  });
}
