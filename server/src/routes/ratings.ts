import { Rating, RatingRequest } from '@noonplate/contracts';
import type { AppContext } from '../context';
import { CUSTOMER } from '../http/access';
import type { App } from '../http/types';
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
}
