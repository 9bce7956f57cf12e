import { getRequired } from '../../../utils/collections';
import {
  computePriorMean,
  estimateDishMean,
  listTags,
  type ModelDish,
  type RatingModel,
  type RatingScale,
  type RatingTotal,
  TAG_PRIOR_VARIANCE,
} from './ratingModel';
import {
  computeDotProduct,
  solveRidgeRegression,
  type SparseVector,
} from './solveRidgeRegression';

export type PredictStars = (dishId: string) => number;

/** A dish's mean, and its sparse feature vector: a constant, its factors and its tags. */
interface DishFeatures extends SparseVector {
  mean: number;
}

// Prior variances of a customer's effects, as shares of the residual variance.
const BIAS_VARIANCE = 0.3;
const TAG_VARIANCE = 0.07;
const OWN_DISH_VARIANCE = 0.7;
const NOISE_VARIANCE = 0.2;

/** Predicts ratings of the dishes in `dishesById`. Each dish is encoded once for all customers. */
export class RatingPredictor {
  readonly #model: RatingModel;
  readonly #dishesById: ReadonlyMap<string, ModelDish>;
  readonly #priorMean: number;
  readonly #featureIndices = new Map<string, number>();
  readonly #featuresByDishId = new Map<string, DishFeatures>();

  constructor(
    model: RatingModel,
    dishesById: ReadonlyMap<string, ModelDish>,
    scale: RatingScale,
  ) {
    this.#model = model;
    this.#dishesById = dishesById;
    this.#priorMean = computePriorMean(scale);
  }

  /** Solves the customer's weights from their ratings' deviations from the dish means. */
  fitCustomer(totalsByDishId: Map<string, RatingTotal>): PredictStars {
    const samples = Array.from(totalsByDishId, ([dishId, total]) => {
      const features = this.#encodeDish(dishId);
      return {
        features,
        target: total.starSum / total.ratingCount - features.mean,
        variance: OWN_DISH_VARIANCE + NOISE_VARIANCE / total.ratingCount,
      };
    });
    const { weights, coefficients } = solveRidgeRegression(
      samples,
      this.#featureIndices.size,
    );
    return dishId => {
      const features = this.#encodeDish(dishId);
      const index = samples.findIndex(sample => sample.features === features);
      const ownDishEffect =
        index < 0 ? 0 : OWN_DISH_VARIANCE * (coefficients[index] ?? 0);
      return (
        features.mean + computeDotProduct(features, weights) + ownDishEffect
      );
    };
  }

  #getFeatureIndex(name: string): number {
    const index = this.#featureIndices.get(name) ?? this.#featureIndices.size;
    this.#featureIndices.set(name, index);
    return index;
  }

  #encodeDish(dishId: string): DishFeatures {
    const cachedFeatures = this.#featuresByDishId.get(dishId);
    if (cachedFeatures) return cachedFeatures;
    const dish = getRequired(this.#dishesById, dishId);
    const parameters = this.#model.parametersByDishId.get(dishId);
    const tags = listTags(dish);
    // Factors include the tag prior, so a dish without factors carries it in its tags.
    const tagVariance = TAG_VARIANCE + (parameters ? 0 : TAG_PRIOR_VARIANCE);
    const entries = [
      { name: 'bias', value: Math.sqrt(BIAS_VARIANCE) },
      ...(parameters?.factors ?? []).map((value, index) => ({
        name: `factor ${dish.metroId} ${index}`,
        value,
      })),
      ...tags.map(tag => ({
        name: `tag ${tag}`,
        value: Math.sqrt(tagVariance / tags.length),
      })),
    ];
    const features = {
      mean: estimateDishMean(
        dish,
        this.#model.meansByMetroId.get(dish.metroId) ?? this.#priorMean,
        parameters?.raterBiasSum,
      ),
      indices: Uint32Array.from(entries, ({ name }) =>
        this.#getFeatureIndex(name),
      ),
      values: Float64Array.from(entries, ({ value }) => value),
    };
    this.#featuresByDishId.set(dishId, features);
    return features;
  }
}
