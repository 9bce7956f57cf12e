import { uniq } from 'es-toolkit';

export interface RatingScale {
  min: number;
  max: number;
}

export interface RatingTotal {
  ratingCount: number;
  starSum: number;
}

export interface ModelDish extends RatingTotal {
  id: string;
  metroId: string;
  content: { flavorTags: string[]; dietTags: string[] };
}

export interface ModelRating {
  dishId: string;
  stars: number;
}

export interface DishParameters {
  /** The part of the dish's `starSum` that its raters' biases explain. */
  raterBiasSum: number;
  /** The dot product of two dishes' factors approximates their covariance. Comparable within one metro only. */
  factors: number[];
}

/** The output of training, for any number of metros. A metro or dish can be absent. */
export interface RatingModel {
  meansByMetroId: Map<string, number>;
  parametersByDishId: Map<string, DishParameters>;
}

// Weights are rating counts and variances are shares of the residual variance, so none depends on the scale.
const PRIOR_MEAN_FRACTION = 0.75;
const METRO_PRIOR_WEIGHT = 20;
const DISH_PRIOR_WEIGHT = 3;
/** The prior covariance of two dishes with equal tags. */
export const TAG_PRIOR_VARIANCE = 0.1;

export function listTags({ content }: ModelDish): string[] {
  return uniq([...content.flavorTags, ...content.dietTags]);
}

export function addToTotal<Key>(
  totals: Map<Key, RatingTotal>,
  key: Key,
  stars: number,
): void {
  const total = totals.get(key);
  if (total) {
    total.ratingCount++;
    total.starSum += stars;
  } else totals.set(key, { ratingCount: 1, starSum: stars });
}

export function sumRatingsByDishId(
  ratings: ModelRating[],
): Map<string, RatingTotal> {
  const totals = new Map<string, RatingTotal>();
  for (const { dishId, stars } of ratings) addToTotal(totals, dishId, stars);
  return totals;
}

export function computePriorMean({ min, max }: RatingScale): number {
  return min + PRIOR_MEAN_FRACTION * (max - min);
}

export function estimateMetroMean(
  { ratingCount, starSum }: RatingTotal,
  scale: RatingScale,
): number {
  return (
    (starSum + computePriorMean(scale) * METRO_PRIOR_WEIGHT) /
    (ratingCount + METRO_PRIOR_WEIGHT)
  );
}

export function estimateDishMean(
  { ratingCount, starSum }: RatingTotal,
  metroMean: number,
  raterBiasSum = 0,
): number {
  return (
    (starSum - raterBiasSum + metroMean * DISH_PRIOR_WEIGHT) /
    (ratingCount + DISH_PRIOR_WEIGHT)
  );
}
