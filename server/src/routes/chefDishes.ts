import {
  AllergenCheck,
  AllergenCheckRequest,
  ChefDish,
  DishComment,
  DishPatchRequest,
  DishPhotoUpload,
  DishRatingSummary,
  DishRequest,
  EditImpact,
  IdParams,
  Page,
  PageQuery,
  SavedDish,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { toSinglePage } from '../database/pagination';
import { CHEF } from '../http/access';
import type { App } from '../http/types';
import { readPhotoUpload } from '../http/uploads';
import { detectAllergens } from '../modules/catalog/allergens/detectAllergens';
import {
  createDish,
  getChefDish,
  listChefDishes,
  uploadDishPhoto,
} from '../modules/kitchen/chefDishes';
import {
  getDishRatingSummary,
  listDishComments,
} from '../modules/kitchen/dishRatings';
import { previewDishEdit, updateDish } from '../modules/kitchen/updateDish';

export function registerChefDishRoutes(app: App, context: AppContext): void {
  app.get(
    '/chef/dishes',
    { config: CHEF, schema: { response: { 200: Page(ChefDish) } } },
    async ({ actor }) => toSinglePage(await listChefDishes(context, actor)),
  );

  app.post(
    '/chef/dishes',
    {
      config: CHEF,
      schema: { body: DishRequest, response: { 200: ChefDish } },
    },
    ({ actor, body }) => createDish(context, actor, body),
  );

  app.get(
    '/chef/dishes/:id',
    { config: CHEF, schema: { params: IdParams, response: { 200: ChefDish } } },
    ({ actor, params }) => getChefDish(context, actor, params.id),
  );

  app.patch(
    '/chef/dishes/:id',
    {
      config: CHEF,
      schema: {
        params: IdParams,
        body: DishPatchRequest,
        response: { 200: SavedDish },
      },
    },
    ({ actor, params, body }) => updateDish(context, actor, params.id, body),
  );

  app.post(
    '/chef/dishes/:id/impact',
    {
      config: CHEF,
      schema: {
        params: IdParams,
        body: DishPatchRequest,
        response: { 200: EditImpact },
      },
    },
    ({ actor, params, body }) =>
      previewDishEdit(context, actor, params.id, body),
  );

  app.get(
    '/chef/dishes/:id/rating-summary',
    {
      config: CHEF,
      schema: { params: IdParams, response: { 200: DishRatingSummary } },
    },
    ({ actor, params }) =>
      getDishRatingSummary(context.database, actor, params.id),
  );

  app.get(
    '/chef/dishes/:id/comments',
    {
      config: CHEF,
      schema: {
        params: IdParams,
        querystring: PageQuery,
        response: { 200: Page(DishComment) },
      },
    },
    ({ actor, params, query }) =>
      listDishComments(context.database, actor, params.id, query),
  );

  app.post(
    '/chef/dish-photos',
    {
      config: { ...CHEF, hasPhotoUpload: true },
      schema: { response: { 200: DishPhotoUpload } },
    },
    async request => uploadDishPhoto(context, await readPhotoUpload(request)),
  );

  app.post(
    '/chef/allergen-checks',
    {
      config: CHEF,
      schema: {
        body: AllergenCheckRequest,
        response: { 200: Page(AllergenCheck) },
      },
    },
    ({ body }) =>
      toSinglePage(
        body.ingredients.map(ingredient => ({
          ingredient,
          allergens: detectAllergens(ingredient),
        })),
      ),
  );
}
