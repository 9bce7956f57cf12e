import { setImmediate } from 'node:timers/promises';
import { sumBy } from 'es-toolkit';
import { indexBy } from '../../../utils/collections';
import { DishCovariance } from './dishCovariance';
import { factorizeCovariance } from './factorizeCovariance';
import {
  estimateDishMean,
  estimateMetroMean,
  listTags,
  type ModelDish,
  type ModelRating,
  type RatingModel,
  type RatingScale,
  sumRatingsByDishId,
} from './ratingModel';

const FACTOR_COUNT = 16;
const RATER_PRIOR_WEIGHT = 4;

/** Trains one metro's model in one pass. Each item of `ratingsByRater` holds all ratings of one customer. */
export async function trainRatingModel(
  metroId: string,
  dishes: ModelDish[],
  ratingsByRater: AsyncIterable<ModelRating[]> | Iterable<ModelRating[]>,
  scale: RatingScale,
): Promise<RatingModel> {
  const ratedDishes = dishes.filter(dish => dish.ratingCount > 0);
  const metroMean = estimateMetroMean(
    {
      ratingCount: sumBy(ratedDishes, dish => dish.ratingCount),
      starSum: sumBy(ratedDishes, dish => dish.starSum),
    },
    scale,
  );
  const entries = ratedDishes.map((dish, dishIndex) => ({
    dishId: dish.id,
    dishIndex,
    mean: estimateDishMean(dish, metroMean),
    raterBiasSum: 0,
  }));
  const entriesByDishId = indexBy(entries, entry => entry.dishId);
  const covariance = new DishCovariance(ratedDishes.map(listTags));

  for await (const ratings of ratingsByRater) {
    const samples = [...sumRatingsByDishId(ratings)].flatMap(
      ([dishId, { ratingCount, starSum }]) => {
        // A dish that got its first rating after `dishes` was read has no entry.
        const entry = entriesByDishId.get(dishId);
        return entry
          ? { entry, ratingCount, residual: starSum / ratingCount - entry.mean }
          : [];
      },
    );
    const raterBias =
      sumBy(samples, sample => sample.residual) /
      (samples.length + RATER_PRIOR_WEIGHT);
    for (const { entry, ratingCount } of samples)
      entry.raterBiasSum += raterBias * ratingCount;
    covariance.addRater(
      samples.map(({ entry, residual }) => ({
        dishIndex: entry.dishIndex,
        value: residual - raterBias,
      })),
    );
    await setImmediate();
  }

  const factorRows = await factorizeCovariance(
    entries.length,
    (row, column) => covariance.estimateEntry(row, column),
    FACTOR_COUNT,
  );
  return {
    meansByMetroId: new Map([[metroId, metroMean]]),
    parametersByDishId: new Map(
      entries.map(({ dishId, dishIndex, raterBiasSum }) => [
        dishId,
        { raterBiasSum, factors: factorRows[dishIndex] ?? [] },
      ]),
    ),
  };
}
