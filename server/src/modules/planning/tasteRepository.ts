import type { RatingTag } from '@noonplate/contracts';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';

export interface DishRating {
  userId: string;
  dishId: string;
  stars: number;
  tags: RatingTag[];
}

export function listDishRatings(
  database: Database,
  userIds: string[],
): Promise<DishRating[]> {
  return database
    .selectFrom('ratings')
    .select(['userId', 'dishId', 'stars', 'tags'])
    .where('userId', 'in', toIdList(userIds))
    .execute();
}

export function listFavoriteDishIds(
  database: Database,
  userIds: string[],
): Promise<{ userId: string; dishId: string }[]> {
  return database
    .selectFrom('favorites')
    .select(['userId', 'dishId'])
    .where('userId', 'in', toIdList(userIds))
    .execute();
}
