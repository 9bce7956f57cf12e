import { setImmediate } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { EigenvalueDecomposition, Matrix, QrDecomposition } from 'ml-matrix';
import { createRandom } from '../../../utils/random';

const OVERSAMPLING_COUNT = 12;
const ITERATION_COUNT = 8;
const BLOCK_ROW_COUNT = 32;
const SEED = 1;

async function multiplyBlocks(
  rowBlocks: Matrix[],
  basis: Matrix,
): Promise<Matrix> {
  const product = new Matrix(basis.rows, basis.columns);
  for (const [index, block] of rowBlocks.entries()) {
    await setImmediate();
    product.setSubMatrix(block.mmul(basis), index * BLOCK_ROW_COUNT, 0);
  }
  return product;
}

/**
 * Returns the `size` rows of F, with at most `rank` columns, such that F Fᵀ approximates the symmetric matrix.
 * Randomized subspace iteration takes O(size²) time, in steps that each yield to the event loop.
 */
export async function factorizeCovariance(
  size: number,
  getCovariance: (row: number, column: number) => number,
  rank: number,
): Promise<number[][]> {
  if (size === 0) return [];
  const rowBlocks: Matrix[] = [];
  for (const firstRow of range(0, size, BLOCK_ROW_COUNT)) {
    const block = new Matrix(Math.min(BLOCK_ROW_COUNT, size - firstRow), size);
    for (let row = 0; row < block.rows; row++) {
      await setImmediate();
      for (let column = 0; column < size; column++)
        block.set(row, column, getCovariance(firstRow + row, column));
    }
    rowBlocks.push(block);
  }

  const random = createRandom(SEED);
  let basis = Matrix.rand(size, Math.min(size, rank + OVERSAMPLING_COUNT), {
    random: () => random.next() - 0.5,
  });
  let product = await multiplyBlocks(rowBlocks, basis);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    basis = new QrDecomposition(product).orthogonalMatrix;
    product = await multiplyBlocks(rowBlocks, basis);
  }

  // The eigenvalues of a symmetric matrix are in ascending order. Negative ones come from missing ratings.
  const { realEigenvalues, eigenvectorMatrix } = new EigenvalueDecomposition(
    basis.transpose().mmul(product),
    { assumeSymmetric: true },
  );
  return basis
    .mmul(eigenvectorMatrix)
    .mulRowVector(realEigenvalues.map(value => Math.sqrt(Math.max(value, 0))))
    .to2DArray()
    .map(row => row.slice(-rank));
}
