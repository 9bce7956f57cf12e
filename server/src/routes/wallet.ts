import {
  Page,
  PageQuery,
  Wallet,
  WalletTransaction,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { CUSTOMER } from '../http/access';
import type { App } from '../http/types';
import {
  getBalances,
  listWalletTransactions,
} from '../modules/wallet/walletReads';

export function registerWalletRoutes(app: App, context: AppContext): void {
  app.get(
    '/wallet',
    { config: CUSTOMER, schema: { response: { 200: Wallet } } },
    ({ actor }) => getBalances(context.database, actor.id, context.clock.now()),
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
      listWalletTransactions(context.database, actor.id, query),
  );
}
