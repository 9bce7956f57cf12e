import {
  Page,
  PaymentMethod,
  PaymentMethodRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { CUSTOMER } from '../http/access';
import type { App } from '../http/types';
import { toSinglePage } from '../database/pagination';
import { addCard } from '../modules/payments/addCard';
import { listCards } from '../modules/payments/cardRepository';

export function registerPaymentMethodRoutes(
  app: App,
  context: AppContext,
): void {
  app.get(
    '/payment-methods',
    { config: CUSTOMER, schema: { response: { 200: Page(PaymentMethod) } } },
    async ({ actor }) =>
      toSinglePage(await listCards(context.database, actor.id)),
  );

  app.post(
    '/payment-methods',
    {
      config: CUSTOMER,
      schema: { body: PaymentMethodRequest, response: { 200: PaymentMethod } },
    },
    ({ actor, body }) => addCard(context, actor, body.providerToken),
  );
}
