import {
  IdParams,
  NoContent,
  Page,
  PaymentMethod,
  PaymentMethodRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { CUSTOMER } from '../http/access';
import type { App } from '../http/types';
import { toSinglePage } from '../database/pagination';
import { addCard } from '../modules/payments/addCard';
import {
  listPaymentMethods,
  removeCard,
  setDefaultCard,
} from '../modules/payments/cards';

export function registerPaymentMethodRoutes(
  app: App,
  context: AppContext,
): void {
  app.get(
    '/payment-methods',
    { config: CUSTOMER, schema: { response: { 200: Page(PaymentMethod) } } },
    async ({ actor }) => toSinglePage(await listPaymentMethods(context, actor)),
  );

  app.post(
    '/payment-methods',
    {
      config: CUSTOMER,
      schema: { body: PaymentMethodRequest, response: { 200: PaymentMethod } },
    },
    ({ actor, body }) => addCard(context, actor, body.providerToken),
  );

  app.post(
    '/payment-methods/:id/default',
    {
      config: CUSTOMER,
      schema: { params: IdParams, response: { 200: PaymentMethod } },
    },
    ({ actor, params }) => setDefaultCard(context, actor, params.id),
  );

  app.delete(
    '/payment-methods/:id',
    {
      config: CUSTOMER,
      schema: { params: IdParams, response: { 204: NoContent } },
    },
    async ({ actor, params }, reply) => {
      await removeCard(context, actor.id, params.id);
      return reply.status(204).send(null);
    },
  );
}
