import type {
  DishComment,
  DishRatingSummary,
  Page,
  PageQuery,
} from '@noonplate/contracts';
import type { Database } from '../../database/connection';
import type { Actor } from '../users/types';
import { requireMetroDish } from './chefDishes';
import {
  readDishCommentPage,
  summarizeDishRatings,
} from './dishRatingRepository';

export async function getDishRatingSummary(
  database: Database,
  chef: Actor,
  dishId: string,
): Promise<DishRatingSummary> {
  await requireMetroDish(database, chef, dishId);
  return summarizeDishRatings(database, dishId);
}

export async function listDishComments(
  database: Database,
  chef: Actor,
  dishId: string,
  page: PageQuery,
): Promise<Page<DishComment>> {
  await requireMetroDish(database, chef, dishId);
  return readDishCommentPage(database, dishId, page);
}
