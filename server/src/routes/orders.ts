import {
  Alternative,
  CheckoutQuote,
  IdParams,
  Order,
  OrderAddressRequest,
  OrderQuantityRequest,
  Page,
  SwapRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { CUSTOMER } from '../http/access';
import type { App } from '../http/types';
import { toSinglePage } from '../database/pagination';
import { getCheckoutQuote } from '../modules/billing/getCheckoutQuote';
import { getCustomerOrder } from '../modules/orders/orderReads';
import { listAlternatives } from '../modules/planning/listAlternatives';
import {
  cancelOrder,
  changeOrderAddress,
  changeOrderQuantity,
  confirmOrder,
  skipOrder,
  swapOrder,
} from '../modules/planning/orderActions';

export function registerOrderRoutes(app: App, context: AppContext): void {
  const schema = { params: IdParams, response: { 200: Order } };

  app.get('/orders/:id', { config: CUSTOMER, schema }, ({ actor, params }) =>
    getCustomerOrder(context, actor.id, params.id),
  );

  app.get(
    '/orders/:id/alternatives',
    {
      config: CUSTOMER,
      schema: { params: IdParams, response: { 200: Page(Alternative) } },
    },
    async ({ actor, params }) =>
      toSinglePage(await listAlternatives(context, actor.id, params.id)),
  );

  app.get(
    '/orders/:id/checkout',
    {
      config: CUSTOMER,
      schema: { params: IdParams, response: { 200: CheckoutQuote } },
    },
    ({ actor, params }) => getCheckoutQuote(context, actor.id, params.id),
  );

  app.post(
    '/orders/:id/swap',
    { config: CUSTOMER, schema: { ...schema, body: SwapRequest } },
    ({ actor, params, body }) =>
      swapOrder(context, actor.id, params.id, body.dishId),
  );

  app.post(
    '/orders/:id/address',
    { config: CUSTOMER, schema: { ...schema, body: OrderAddressRequest } },
    ({ actor, params, body }) =>
      changeOrderAddress(context, actor.id, params.id, body.addressId),
  );

  app.post(
    '/orders/:id/confirm',
    { config: CUSTOMER, schema },
    ({ actor, params }) => confirmOrder(context, actor.id, params.id),
  );

  app.post(
    '/orders/:id/skip',
    { config: CUSTOMER, schema },
    ({ actor, params }) => skipOrder(context, actor.id, params.id),
  );

  app.post(
    '/orders/:id/cancel',
    { config: CUSTOMER, schema },
    ({ actor, params }) => cancelOrder(context, actor.id, params.id),
  );

  app.post(
    '/orders/:id/quantity',
    { config: CUSTOMER, schema: { ...schema, body: OrderQuantityRequest } },
    ({ actor, params, body }) =>
      changeOrderQuantity(context, actor.id, params.id, body.quantity),
  );
}
