export interface SparseVector {
  indices: Uint32Array;
  values: Float64Array;
}

interface Sample {
  features: SparseVector;
  target: number;
  /** The variance of `target` that the features do not explain. Must be positive. */
  variance: number;
}

const RELATIVE_TOLERANCE = 0.005;
const MAX_ITERATION_COUNT = 50;

/** An index past the end of `weights` has the weight 0. */
export function computeDotProduct(
  { indices, values }: SparseVector,
  weights: Float64Array,
): number {
  let sum = 0;
  for (let offset = 0; offset < indices.length; offset++)
    sum += (values[offset] ?? 0) * (weights[indices[offset] ?? 0] ?? 0);
  return sum;
}

function addScaledVector(
  weights: Float64Array,
  { indices, values }: SparseVector,
  multiplier: number,
): void {
  for (let offset = 0; offset < indices.length; offset++) {
    const index = indices[offset] ?? 0;
    weights[index] = (weights[index] ?? 0) + multiplier * (values[offset] ?? 0);
  }
}

/**
 * Solves (X Xᵀ + diag(variance)) coefficients = target by conjugate gradients; weights = Xᵀ coefficients.
 * No matrix is built, so an iteration is linear in the sample count.
 */
export function solveRidgeRegression(
  samples: Sample[],
  featureCount: number,
): { weights: Float64Array; coefficients: number[] } {
  const weights = new Float64Array(featureCount);
  const rows = samples.map(({ features, target, variance }) => ({
    features,
    variance,
    coefficient: 0,
    residual: target,
    direction: target,
    product: 0,
  }));
  let squaredError = rows.reduce((sum, row) => sum + row.residual ** 2, 0);
  const maxSquaredError = squaredError * RELATIVE_TOLERANCE ** 2;
  for (
    let iteration = 0;
    iteration < MAX_ITERATION_COUNT && squaredError > maxSquaredError;
    iteration++
  ) {
    for (const row of rows)
      addScaledVector(weights, row.features, row.direction);
    let curvature = 0;
    for (const row of rows) {
      row.product =
        computeDotProduct(row.features, weights) + row.variance * row.direction;
      curvature += row.direction * row.product;
    }
    weights.fill(0);
    const step = squaredError / curvature;
    let nextSquaredError = 0;
    for (const row of rows) {
      row.coefficient += step * row.direction;
      row.residual -= step * row.product;
      nextSquaredError += row.residual ** 2;
    }
    for (const row of rows)
      row.direction =
        row.residual + (nextSquaredError / squaredError) * row.direction;
    squaredError = nextSquaredError;
  }
  for (const row of rows)
    addScaledVector(weights, row.features, row.coefficient);
  return { weights, coefficients: rows.map(row => row.coefficient) };
}
