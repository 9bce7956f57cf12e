import {
  IdempotencyHeaders,
  Page,
  PageQuery,
  TopUpRequest,
  Wallet,
  WalletTransaction,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { CUSTOMER } from '../http/access';
import type { App } from '../http/types';
import { getWallet } from '../modules/accounts/getWallet';
import { topUpWallet } from '../modules/payments/topUps';
import { listWalletTransactions } from '../modules/wallet/walletReads';

export function registerWalletRoutes(app: App, context: AppContext): void {
  app.get(
    '/wallet',
    { config: CUSTOMER, schema: { response: { 200: Wallet } } },
    ({ actor }) => getWallet(context, actor),
  );

  app.get(
    '/wallet/transactions',
    {
      config: CUSTOMER,
      schema: {
        querystring: PageQuery,
        response: { 200: Page(WalletTransaction) },
      },
    },
    ({ actor, query }) =>
      listWalletTransactions(context.database, actor, query),
  );

  app.post(
    '/wallet/topup',
    {
      config: CUSTOMER,
      schema: {
        headers: IdempotencyHeaders,
        body: TopUpRequest,
        response: { 200: Wallet, 202: Wallet },
      },
    },
    async ({ actor, headers, body }, reply) => {
      const status = await topUpWallet(
        context,
        actor.id,
        body.amountCents,
        headers['idempotency-key'],
      );
      const wallet = await getWallet(context, actor);
      return status === 'pending'
        ? reply
            .status(202)
            .send({ ...wallet, pendingTopUpCents: body.amountCents })
        : wallet;
    },
  );
}
