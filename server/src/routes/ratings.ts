import {
  Rating,
  RatingParams,
  RatingPatch,
  RatingRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { CUSTOMER } from '../http/access';
import type { App } from '../http/types';
import { editRating } from '../modules/ratings/editRating';
import { rateOrder } from '../modules/ratings/rateOrder';

export function registerRatingRoutes(app: App, context: AppContext): void {
  app.post(
    '/ratings',
    {
      config: CUSTOMER,
      schema: { body: RatingRequest, response: { 200: Rating } },
    },
    ({ actor, body }) => rateOrder(context, actor.id, body),
  );

  app.patch(
    '/ratings/:orderId',
    {
      config: CUSTOMER,
      schema: {
        params: RatingParams,
        body: RatingPatch,
        response: { 200: Rating },
      },
    },
    ({ actor, params, body }) =>
      editRating(context, actor.id, params.orderId, body),
  );
}
