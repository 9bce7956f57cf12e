import {
  type DishComment,
  type DishRatingSummary,
  LIMITS,
  type Page,
  type PageQuery,
  RATING_TAGS,
} from '@noonplate/contracts';
import { range, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { readPage } from '../../database/pagination';

export async function summarizeDishRatings(
  database: Database,
  dishId: string,
): Promise<DishRatingSummary> {
  const groups = await database
    .selectFrom('ratings')
    .select(builder => [
      'stars',
      sql<string>`CAST(tags AS CHAR(64))`.as('tagsText'),
      builder.fn.countAll<number>().as('ratingCount'),
    ])
    .where('dishId', '=', dishId)
    .groupBy(['stars', 'tagsText'])
    .execute();
  return {
    starCounts: range(LIMITS.stars.min, LIMITS.stars.max + 1).map(stars =>
      sumBy(groups, group => (group.stars === stars ? group.ratingCount : 0)),
    ),
    tagCounts: RATING_TAGS.map(tag => ({
      tag,
      count: sumBy(groups, group =>
        group.tagsText.includes(tag) ? group.ratingCount : 0,
      ),
    })),
  };
}

export function readDishCommentPage(
  database: Database,
  dishId: string,
  page: PageQuery,
): Promise<Page<DishComment>> {
  const query = database
    .selectFrom('ratings')
    .innerJoin('orders', 'orders.id', 'ratings.orderId')
    .select(['orders.id', 'stars', 'tags', 'comment', 'date'])
    .where('ratings.dishId', '=', dishId)
    .where('comment', 'is not', null)
    .$narrowType<{ comment: string }>();
  return readPage(query, 'ratings.orderId', page);
}
