import { meanBy, sumBy } from 'es-toolkit';
import { groupToMap } from '../../utils/collections';
import type { DishRecord } from '../catalog/dishRepository';
import type { DishRating } from './tasteRepository';

export type RatedDish = Pick<
  DishRecord,
  'id' | 'content' | 'ratingCount' | 'starSum'
>;

interface RatingSummary {
  /** Stars above or below the dishes' means, shrunk toward zero when there are few ratings. */
  effect: number;
  averageStars: number;
}

export interface TasteProfile {
  summariesByTag: Map<string, RatingSummary>;
  summariesByDishId: Map<string, RatingSummary>;
  favoriteDishIds: Set<string>;
  tooSpicyCount: number;
  portionSmallCount: number;
}

const PRIOR_STARS = 4;
const DISH_PRIOR_WEIGHT = 5;
const TAG_PRIOR_WEIGHT = 2;
const OWN_RATING_PRIOR_WEIGHT = 0.5;

function listTags({ content }: RatedDish): string[] {
  return [...content.flavorTags, ...content.dietTags];
}

function estimateMeanStars(dish: RatedDish): number {
  return (
    (dish.starSum + PRIOR_STARS * DISH_PRIOR_WEIGHT) /
    (dish.ratingCount + DISH_PRIOR_WEIGHT)
  );
}

function summarizeByKey(
  samples: { key: string; stars: number; residual: number }[],
  priorWeight: number,
): Map<string, RatingSummary> {
  const summaries = new Map<string, RatingSummary>();
  for (const [key, group] of groupToMap(samples, sample => sample.key)) {
    summaries.set(key, {
      effect:
        sumBy(group, sample => sample.residual) / (group.length + priorWeight),
      averageStars: meanBy(group, sample => sample.stars),
    });
  }
  return summaries;
}

export function buildTasteProfile(
  ratings: DishRating[],
  favoriteDishIds: string[],
  dishesById: ReadonlyMap<string, RatedDish>,
): TasteProfile {
  const samples = ratings.flatMap(({ dishId, stars }) => {
    const dish = dishesById.get(dishId);
    return dish
      ? [
          {
            key: dishId,
            dish,
            stars,
            residual: stars - estimateMeanStars(dish),
          },
        ]
      : [];
  });
  return {
    summariesByDishId: summarizeByKey(samples, OWN_RATING_PRIOR_WEIGHT),
    summariesByTag: summarizeByKey(
      samples.flatMap(({ dish, stars, residual }) =>
        listTags(dish).map(key => ({ key, stars, residual })),
      ),
      TAG_PRIOR_WEIGHT,
    ),
    favoriteDishIds: new Set(favoriteDishIds),
    tooSpicyCount: ratings.filter(rating => rating.tags.includes('too_spicy'))
      .length,
    portionSmallCount: ratings.filter(rating =>
      rating.tags.includes('portion_small'),
    ).length,
  };
}

/** The dish's mean rating, plus the customer's effects for its tags and for the dish itself. */
export function predictStars(dish: RatedDish, taste: TasteProfile): number {
  const tags = listTags(dish);
  const tagEffect =
    tags.length === 0
      ? 0
      : meanBy(tags, tag => taste.summariesByTag.get(tag)?.effect ?? 0);
  return (
    estimateMeanStars(dish) +
    tagEffect +
    (taste.summariesByDishId.get(dish.id)?.effect ?? 0)
  );
}
