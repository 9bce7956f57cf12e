import { getRequired } from '../../utils/collections';
import type { DishRecord } from '../catalog/dishRepository';
import {
  addToTotal,
  type RatingScale,
  type RatingTotal,
  sumRatingsByDishId,
} from './prediction/ratingModel';
import type {
  PredictStars,
  RatingPredictor,
} from './prediction/ratingPredictor';
import type { DishRating } from './tasteRepository';

export type RatedDish = Pick<
  DishRecord,
  'id' | 'content' | 'ratingCount' | 'starSum'
>;

export interface TasteProfile {
  predictStars: PredictStars;
  totalsByDishId: Map<string, RatingTotal>;
  totalsByFlavorTag: Map<string, RatingTotal>;
  favoriteDishIds: Set<string>;
  tooSpicyCount: number;
  portionSmallCount: number;
}

export const STAR_SCALE: RatingScale = { min: 1, max: 5 };

/** `dishesById` must have each rated dish. */
export function buildTasteProfile(
  ratings: DishRating[],
  favoriteDishIds: string[],
  dishesById: ReadonlyMap<string, RatedDish>,
  predictor: RatingPredictor,
): TasteProfile {
  const totalsByDishId = sumRatingsByDishId(ratings);
  const totalsByFlavorTag = new Map<string, RatingTotal>();
  for (const { dishId, stars } of ratings) {
    for (const tag of getRequired(dishesById, dishId).content.flavorTags)
      addToTotal(totalsByFlavorTag, tag, stars);
  }
  return {
    predictStars: predictor.fitCustomer(totalsByDishId),
    totalsByDishId,
    totalsByFlavorTag,
    favoriteDishIds: new Set(favoriteDishIds),
    tooSpicyCount: ratings.filter(rating => rating.tags.includes('too_spicy'))
      .length,
    portionSmallCount: ratings.filter(rating =>
      rating.tags.includes('portion_small'),
    ).length,
  };
}
