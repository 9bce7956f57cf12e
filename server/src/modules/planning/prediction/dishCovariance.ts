import { TAG_PRIOR_VARIANCE } from './ratingModel';

interface Residual {
  dishIndex: number;
  value: number;
}

/** The co-rating count at which the ratings and the tag overlap weigh the same. */
const CO_RATING_PRIOR_WEIGHT = 60;
/** The share of a dish's own variance that it can have in common with other dishes. */
const COMMON_VARIANCE_SHARE = 0.5;

/** The index in a packed lower triangle. */
function toPairIndex(first: number, second: number): number {
  const row = Math.max(first, second);
  return (row * (row + 1)) / 2 + Math.min(first, second);
}

/** The cosine similarity of two tag sets. */
function computeTagOverlap(first: string[], second: string[]): number {
  let sharedCount = 0;
  for (const tag of first) if (second.includes(tag)) sharedCount++;
  return sharedCount === 0
    ? 0
    : sharedCount / Math.sqrt(first.length * second.length);
}

/** Accumulates the covariance of dish pairs one rater at a time, in memory that depends only on the dish count. */
export class DishCovariance {
  readonly #tagsByDishIndex: string[][];
  readonly #productSums: Float64Array;
  readonly #coRatingCounts: Uint32Array;
  #squareSum = 0;
  #residualCount = 0;

  constructor(tagsByDishIndex: string[][]) {
    const pairCount = toPairIndex(tagsByDishIndex.length, 0);
    this.#tagsByDishIndex = tagsByDishIndex;
    this.#productSums = new Float64Array(pairCount);
    this.#coRatingCounts = new Uint32Array(pairCount);
  }

  /** `residuals` has at most one entry per dish. */
  addRater(residuals: Residual[]): void {
    const sums = this.#productSums;
    const counts = this.#coRatingCounts;
    for (const first of residuals) {
      this.#squareSum += first.value ** 2;
      this.#residualCount++;
      for (const second of residuals) {
        const index = toPairIndex(first.dishIndex, second.dishIndex);
        sums[index] = (sums[index] ?? 0) + first.value * second.value;
        counts[index] = (counts[index] ?? 0) + 1;
        if (second === first) break;
      }
    }
  }

  /** The covariance as a share of the residual variance, shrunk toward the tag overlap. */
  estimateEntry(first: number, second: number): number {
    const index = toPairIndex(first, second);
    const productSum =
      this.#squareSum === 0
        ? 0
        : ((this.#productSums[index] ?? 0) * this.#residualCount) /
          this.#squareSum;
    const prior =
      TAG_PRIOR_VARIANCE *
      computeTagOverlap(
        this.#tagsByDishIndex[first] ?? [],
        this.#tagsByDishIndex[second] ?? [],
      );
    return (
      (productSum * (first === second ? COMMON_VARIANCE_SHARE : 1) +
        prior * CO_RATING_PRIOR_WEIGHT) /
      ((this.#coRatingCounts[index] ?? 0) + CO_RATING_PRIOR_WEIGHT)
    );
  }
}
