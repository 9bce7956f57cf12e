import fc from 'fast-check';
import { expect, test } from 'vitest';
import { indexBy } from '../../utils/collections';
import { RatingPredictor } from './prediction/ratingPredictor';
import { createDishScorer, explainPick } from './scoreDish';
import { buildTasteProfile, STAR_SCALE } from './tasteProfile';

const DAY_NUMBER = 20_000;

function buildDish(
  id: string,
  { calories = 600, flavorTags = [], ratingCount = 0, starSum = 0 } = {},
) {
  return {
    id,
    ratingCount,
    starSum,
    content: { calories, flavorTags, dietTags: [] },
  };
}

const RATED_DISH = buildDish('9', { flavorTags: ['thai'] });

/** `ratings` are ratings of `RATED_DISH`. */
function buildInput({
  userId = '1',
  ratings = [],
  favoriteDishIds = [],
  calorieTarget = null,
  history = [],
  dishes = [],
} = {}) {
  const dishesById = indexBy([RATED_DISH, ...dishes], dish => dish.id);
  return {
    userId,
    calorieTarget,
    dishIdsByDay: new Map(history),
    baseScores: new Map(),
    getTaste: () =>
      buildTasteProfile(
        ratings.map(rating => ({
          userId,
          dishId: RATED_DISH.id,
          stars: 4,
          tags: [],
          ...rating,
        })),
        favoriteDishIds,
        dishesById,
        new RatingPredictor(
          { meansByMetroId: new Map(), parametersByDishId: new Map() },
          dishesById,
          STAR_SCALE,
        ),
      ),
  };
}

test.each([
  ['a favorite', {}, {}, { favoriteDishIds: ['1'] }],
  [
    'a tag that was rated high',
    { flavorTags: ['thai'] },
    {},
    { ratings: [{ stars: 5 }] },
  ],
  [
    'a dish without a tag that was rated low',
    {},
    { flavorTags: ['thai'] },
    { ratings: [{ stars: 1 }] },
  ],
  [
    'a dish that other customers rated high',
    { ratingCount: 10, starSum: 49 },
    {},
    {},
  ],
  [
    'a dish near the calorie target',
    { calories: 450 },
    {},
    { calorieTarget: 400 },
  ],
  [
    'a mild dish after too_spicy',
    {},
    { flavorTags: ['spicy'] },
    { ratings: [{ tags: ['too_spicy'] }] },
  ],
  [
    'a larger dish after portion_small',
    { calories: 800 },
    {},
    { ratings: [{ tags: ['portion_small'] }] },
  ],
  [
    'the less recent of two repeats',
    {},
    {},
    {
      history: [
        [DAY_NUMBER - 6, '1'],
        [DAY_NUMBER - 1, '2'],
      ],
    },
  ],
])(
  'the score prefers %s for every userId',
  (_, preferredDish, otherDish, options) => {
    fc.assert(
      fc.property(fc.nat().map(String), userId => {
        const dishes = [
          buildDish('1', preferredDish),
          buildDish('2', otherDish),
        ];
        const scoreDish = createDishScorer(
          buildInput({ ...options, userId, dishes }),
          DAY_NUMBER,
        );
        expect(scoreDish(dishes[0])).toBeGreaterThan(scoreDish(dishes[1]));
      }),
    );
  },
);

test.each([
  [-8, false],
  [-7, true],
  [0, false],
  [7, true],
  [8, false],
])(
  'the same dish at a day offset of %i is penalized: %s',
  (dayOffset, isPenalized) => {
    const input = buildInput({
      history: [[DAY_NUMBER + dayOffset, RATED_DISH.id]],
    });
    expect(
      createDishScorer(input, DAY_NUMBER)(RATED_DISH) <
        createDishScorer(buildInput(), DAY_NUMBER)(RATED_DISH),
    ).toBe(isPenalized);
  },
);

test.each([
  ['favorite', buildDish('1'), { favoriteDishIds: ['1'] }],
  ['rated_highly', RATED_DISH, { ratings: [{ stars: 5 }] }],
  [
    'liked_tag',
    buildDish('1', { flavorTags: ['thai'] }),
    { ratings: [{ stars: 5 }] },
  ],
  ['popular', buildDish('1', { ratingCount: 3, starSum: 14 }), {}],
  ['calorie_match', buildDish('1'), { calorieTarget: 650 }],
  ['variety', buildDish('1'), { history: [[DAY_NUMBER - 1, '2']] }],
  ['preference_match', buildDish('1'), { history: [[DAY_NUMBER - 1, '1']] }],
])('explainPick returns %s', (reason, dish, options) => {
  expect(explainPick(dish, buildInput(options), DAY_NUMBER).reason).toBe(
    reason,
  );
});
