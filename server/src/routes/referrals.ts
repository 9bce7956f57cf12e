import { Page, PageQuery, Referral } from '@noonplate/contracts';
import type { AppContext } from '../context';
import { CUSTOMER } from '../http/access';
import type { App } from '../http/types';
import { listReferrals } from '../modules/rewards/referrals';

export function registerReferralRoutes(app: App, context: AppContext): void {
  app.get(
    '/referrals',
    {
      config: CUSTOMER,
      schema: { querystring: PageQuery, response: { 200: Page(Referral) } },
    },
    ({ actor, query }) => listReferrals(context.database, actor, query),
  );
}
