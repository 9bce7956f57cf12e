import {
  type ChefDish,
  type DishPhotoUpload,
  type DishRequest,
  LIMITS,
} from '@noonplate/contracts';
import type { AppContext, Settings } from '../../context';
import type { Database } from '../../database/connection';
import { runTransaction } from '../../database/transaction';
import { ApiError, createFieldError, requireFound } from '../../errors';
import {
  type DishRecord,
  insertDish,
  listDishesBy,
} from '../catalog/dishRepository';
import { getAverageStars, toDish } from '../catalog/toDish';
import { normalizeDish, validateDish } from '../catalog/validateDish';
import { lockMetro } from '../metros/metroRepository';
import { getPhotoName, storePhoto } from '../photos/photoFiles';
import { getDishPhotoUrl } from '../photos/photoUrls';
import { type Actor, getStaffMetroId } from '../users/types';

function toChefDish(settings: Settings, dish: DishRecord): ChefDish {
  const { allergenDismissals, ratingCount, content } = dish;
  return {
    ...toDish(settings, dish),
    photoKey: content.photoKey,
    allergenDismissals,
    ratingCount,
    averageStars: getAverageStars(dish),
  };
}

export async function requireMetroDish(
  database: Database,
  chef: Actor,
  dishId: string,
): Promise<DishRecord> {
  const dishes = await listDishesBy(database, 'id', [dishId]);
  return requireFound(
    dishes.find(dish => dish.metroId === chef.metroId),
    `dish ${dishId}`,
  );
}

export async function getChefDish(
  { database, settings }: AppContext,
  chef: Actor,
  dishId: string,
): Promise<ChefDish> {
  return toChefDish(settings, await requireMetroDish(database, chef, dishId));
}

export async function listChefDishes(
  { database, settings }: AppContext,
  chef: Actor,
): Promise<ChefDish[]> {
  const dishes = await listDishesBy(database, 'metroId', [
    getStaffMetroId(chef),
  ]);
  return dishes
    .map(dish => toChefDish(settings, dish))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
}

export async function uploadDishPhoto(
  { photoStore, settings }: AppContext,
  content: Buffer,
): Promise<DishPhotoUpload> {
  const photoKey = await storePhoto(photoStore, 'dishes', content);
  return { photoKey, photoUrl: getDishPhotoUrl(settings, photoKey, 'full') };
}

export async function assertPhotoUploaded(
  { photoStore }: AppContext,
  photoKey: string | null | undefined,
): Promise<void> {
  if (
    photoKey &&
    !(await photoStore.read(getPhotoName('dishes', photoKey, 'thumbnail')))
  )
    throw createFieldError(
      'photoKey',
      'unknown',
      'must name an uploaded photo',
    );
}

export async function createDish(
  context: AppContext,
  chef: Actor,
  request: DishRequest,
): Promise<ChefDish> {
  const metroId = getStaffMetroId(chef);
  const { content, ...attributes } = normalizeDish(request);
  validateDish({ content, ...attributes });
  await assertPhotoUploaded(context, content.photoKey);
  const dishId = await runTransaction(context.database, async transaction => {
    await lockMetro(transaction, metroId);
    if (
      (await listDishesBy(transaction, 'metroId', [metroId])).length >=
      LIMITS.metroDishCount
    ) {
      throw new ApiError(
        'limit_reached',
        `a metro can have at most ${LIMITS.metroDishCount} dishes`,
      );
    }
    return insertDish(
      transaction,
      { metroId, chefId: chef.id, ...attributes },
      content,
    );
  });
  return getChefDish(context, chef, dishId);
}
