import {
  HistoryQuery,
  IdParams,
  Order,
  Page,
  ReorderOptions,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { CUSTOMER } from '../http/access';
import type { App } from '../http/types';
import { listOrderHistory } from '../modules/orders/listOrderHistory';
import { getReorderOptions } from '../modules/ratings/getReorderOptions';

export function registerHistoryRoutes(app: App, context: AppContext): void {
  app.get(
    '/orders',
    {
      config: CUSTOMER,
      schema: { querystring: HistoryQuery, response: { 200: Page(Order) } },
    },
    ({ actor, query }) => listOrderHistory(context, actor.id, query),
  );

  app.get(
    '/dishes/:id/reorder-options',
    {
      config: CUSTOMER,
      schema: { params: IdParams, response: { 200: ReorderOptions } },
    },
    ({ actor, params }) => getReorderOptions(context, actor, params.id),
  );
}
