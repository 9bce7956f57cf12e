import { type Favorite, LIMITS } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { ApiError, requireFound } from '../../errors';
import { getRequired, indexBy } from '../../utils/collections';
import { listDishesBy } from '../catalog/dishRepository';
import { toDish } from '../catalog/toDish';
import { replanAfterTasteChange } from '../planning/replanAfterTasteChange';
import {
  deleteFavorite,
  insertFavorite,
  listFavoriteRecords,
} from './favoriteRepository';

export async function listFavorites(
  { database, settings }: AppContext,
  userId: string,
): Promise<Favorite[]> {
  const records = await listFavoriteRecords(database, userId);
  const dishesById = indexBy(
    await listDishesBy(
      database,
      'id',
      records.map(record => record.dishId),
    ),
    dish => dish.id,
  );
  return records.map(({ dishId, createdAt }) => ({
    userId,
    dishId,
    createdAt: createdAt.toISOString(),
    dish: toDish(settings, getRequired(dishesById, dishId)),
  }));
}

export async function addFavorite(
  context: AppContext,
  userId: string,
  dishId: string,
): Promise<Favorite> {
  const { database, clock, settings } = context;
  const dish = requireFound(
    (await listDishesBy(database, 'id', [dishId]))[0],
    `dish ${dishId}`,
  );
  const records = await listFavoriteRecords(database, userId);
  const existingRecord = records.find(record => record.dishId === dishId);
  if (!existingRecord && records.length >= LIMITS.favoriteCount) {
    throw new ApiError(
      'limit_reached',
      `a customer can have at most ${String(LIMITS.favoriteCount)} favorites`,
    );
  }
  const createdAt = existingRecord?.createdAt ?? clock.now();
  await insertFavorite(database, { userId, dishId, createdAt });
  if (!existingRecord) await replanAfterTasteChange(context, userId);
  return {
    userId,
    dishId,
    createdAt: createdAt.toISOString(),
    dish: toDish(settings, dish),
  };
}

export async function removeFavorite(
  context: AppContext,
  userId: string,
  dishId: string,
): Promise<void> {
  await deleteFavorite(context.database, userId, dishId);
  await replanAfterTasteChange(context, userId);
}
