import { range } from 'es-toolkit';
import { Matrix } from 'ml-matrix';
import { expect, test } from 'vitest';
import { indexBy } from '../../../utils/collections';
import { createRandom } from '../../../utils/random';
import { STAR_SCALE } from '../tasteProfile';
import { factorizeCovariance } from './factorizeCovariance';
import { sumRatingsByDishId } from './ratingModel';
import { RatingPredictor } from './ratingPredictor';
import { trainRatingModel } from './trainRatingModel';

/** A dish's id is its index. */
function toRatings(starsByDish: number[]) {
  return starsByDish.map((stars, index) => ({ dishId: String(index), stars }));
}

async function predictAllDishes(
  tagsByDish: string[][],
  otherStars: number[][],
  ownStars: number[],
  scale = STAR_SCALE,
) {
  const raters = otherStars.map(toRatings);
  const totals = sumRatingsByDishId(raters.flat());
  const dishes = tagsByDish.map((flavorTags, index) => ({
    id: String(index),
    metroId: '1',
    content: { flavorTags, dietTags: [] },
    ...(totals.get(String(index)) ?? { ratingCount: 0, starSum: 0 }),
  }));
  const predictStars = new RatingPredictor(
    await trainRatingModel('1', dishes, raters, scale),
    indexBy(dishes, dish => dish.id),
    scale,
  ).fitCustomer(sumRatingsByDishId(toRatings(ownStars)));
  return dishes.map(dish => predictStars(dish.id));
}

test('factorizeCovariance reproduces a matrix of rank 3', async () => {
  const source = Matrix.rand(70, 3, { random: createRandom(7).next });
  const expected = source.mmul(source.transpose());
  const factors = new Matrix(
    await factorizeCovariance(
      70,
      (row, column) => expected.get(row, column),
      3,
    ),
  );
  expect(factors.mmul(factors.transpose()).sub(expected).norm()).toBeLessThan(
    1e-9,
  );
});

test('predictions follow a linear change of the rating scale', async () => {
  const random = createRandom(7);
  const tags = range(6).map(index => [`tag ${index % 2}`]);
  const stars = range(8).map(() => tags.map(() => 1 + random.nextInteger(5)));
  const toPercent = (value: number) => (value - 1) * 25;
  const predictions = await predictAllDishes(tags, stars, [5, 2]);
  expect(
    await predictAllDishes(
      tags,
      stars.map(row => row.map(toPercent)),
      [5, 2].map(toPercent),
      { min: 0, max: 100 },
    ),
  ).toEqual(predictions.map(value => expect.closeTo(toPercent(value), 6)));
});

test.each([
  ['no ratings', []],
  ['ratings without variance', [[4], [4]]],
  ['varied ratings', [[3], [5]]],
])(
  'an unrated dish follows its tags in a metro with %s',
  async (_, otherStars) => {
    const [ratedDish, sameTagDish, otherDish] = await predictAllDishes(
      [['thai'], ['thai'], ['greek']],
      otherStars,
      [1],
    );
    expect(ratedDish).toBeLessThan(2);
    expect(sameTagDish).toBeLessThan(otherDish - 0.1);
  },
);

test('predictions from 300 ratings do not depend on their order', async () => {
  const tags = range(301).map(() => ['thai']);
  const ownStars = range(300).map(index => (index < 150 ? 5 : 1));
  for (const stars of [ownStars, ownStars.toReversed()])
    expect((await predictAllDishes(tags, [], stars)).at(-1)).toBeCloseTo(3, 1);
});
