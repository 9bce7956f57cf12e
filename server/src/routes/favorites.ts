import {
  Favorite,
  FavoriteParams,
  NoContent,
  Page,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { CUSTOMER } from '../http/access';
import type { App } from '../http/types';
import { toSinglePage } from '../database/pagination';
import {
  addFavorite,
  listFavorites,
  removeFavorite,
} from '../modules/ratings/favorites';

export function registerFavoriteRoutes(app: App, context: AppContext): void {
  app.get(
    '/favorites',
    { config: CUSTOMER, schema: { response: { 200: Page(Favorite) } } },
    async ({ actor }) => toSinglePage(await listFavorites(context, actor.id)),
  );

  app.put(
    '/favorites/:dishId',
    {
      config: CUSTOMER,
      schema: { params: FavoriteParams, response: { 200: Favorite } },
    },
    ({ actor, params }) => addFavorite(context, actor.id, params.dishId),
  );

  app.delete(
    '/favorites/:dishId',
    {
      config: CUSTOMER,
      schema: { params: FavoriteParams, response: { 204: NoContent } },
    },
    async ({ actor, params }, reply) => {
      await removeFavorite(context, actor.id, params.dishId);
      return reply.status(204).send(null);
    },
  );
}
