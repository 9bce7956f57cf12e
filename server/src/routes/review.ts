import {
  DateParams,
  IdParams,
  OverrideOption,
  Page,
  ReviewItem,
  ReviewPage,
  ReviewQuery,
  SwapRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { toSinglePage } from '../database/pagination';
import { CHEF } from '../http/access';
import type { App } from '../http/types';
import {
  getReview,
  listOverrideOptions,
  overrideOrder,
} from '../modules/kitchen/review';

export function registerReviewRoutes(app: App, context: AppContext): void {
  app.get(
    '/chef/review/:date',
    {
      config: CHEF,
      schema: {
        params: DateParams,
        querystring: ReviewQuery,
        response: { 200: ReviewPage },
      },
    },
    ({ actor, params, query }) => getReview(context, actor, params.date, query),
  );

  app.get(
    '/chef/orders/:id/options',
    {
      config: CHEF,
      schema: { params: IdParams, response: { 200: Page(OverrideOption) } },
    },
    async ({ actor, params }) =>
      toSinglePage(await listOverrideOptions(context, actor, params.id)),
  );

  app.post(
    '/chef/orders/:id/override',
    {
      config: CHEF,
      schema: {
        params: IdParams,
        body: SwapRequest,
        response: { 200: ReviewItem },
      },
    },
    ({ actor, params, body }) =>
      overrideOrder(context, actor, params.id, body.dishId),
  );
}
