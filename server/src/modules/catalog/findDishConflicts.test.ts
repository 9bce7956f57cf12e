import { ALLERGENS } from '@noonplate/contracts';
import { intersection } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findDishConflicts } from './findDishConflicts';

function findConflicts(dish, restrictions) {
  return findDishConflicts(
    { allergens: [], dietTags: [], ingredients: [], ...dish },
    {
      allergens: [],
      otherAllergies: [],
      diets: [],
      dislikes: [],
      ...restrictions,
    },
  );
}

test('reports exactly the allergens that the dish and the customer share', () => {
  const allergenList = fc.subarray([...ALLERGENS]);
  fc.assert(
    fc.property(allergenList, allergenList, (dishAllergens, allergens) => {
      expect(
        findConflicts({ allergens: dishAllergens }, { allergens }),
      ).toEqual(
        intersection(allergens, dishAllergens).map(value => ({
          kind: 'allergen',
          value,
        })),
      );
    }),
  );
});

test.each([
  ['Mushrooms', 'shiitake mushroom'],
  ['jalapeno', 'pickled Jalapeños'],
  ['red pepper', 'red bell peppers'],
  ['zaatar', 'za’atar'],
  ['mustard', 'honey-mustard dressing'],
])('the term %s matches the ingredient %s', (term, ingredient) => {
  expect(
    findConflicts(
      { ingredients: ['rice', ingredient] },
      { otherAllergies: [term], dislikes: [term] },
    ),
  ).toEqual([
    { kind: 'allergen', value: term },
    { kind: 'dislike', value: term },
  ]);
});

test.each([
  ['tomato', 'tomatoes'],
  ['mango', 'mangoes'],
  ['avocado', 'avocadoes'],
  ['anchovy', 'anchovies'],
  ['olive', 'olives'],
  ['chive', 'chives'],
  ['leaf', 'leaves'],
  ['cheese', 'cheeses'],
  ['radish', 'radishes'],
  ['kiwi', 'kiwis'],
  ['chili', 'chilies'],
  ['chilli', 'chillies'],
  ['brownie', 'brownies'],
  ['quiche', 'quiches'],
  ['octopus', 'octopuses'],
  ['pita', 'pitas'],
  ['tofu', 'tofus'],
])('%s and %s match in both directions', (singular, plural) => {
  expect(
    findConflicts({ ingredients: [singular] }, { otherAllergies: [plural] }),
  ).toHaveLength(1);
  expect(
    findConflicts({ ingredients: [plural] }, { otherAllergies: [singular] }),
  ).toHaveLength(1);
});

test.each([
  ['egg', ['eggplant']],
  ['pea', ['peanut', 'pear', 'peach']],
  ['pate', ['pat of butter']],
  ['red pepper', ['red onion', 'black pepper']],
])('the term %s does not match %j', (term, ingredients) => {
  expect(findConflicts({ ingredients }, { dislikes: [term] })).toEqual([]);
});

test.each([
  [['vegan'], ['vegetarian', 'pescatarian'], []],
  [['vegetarian'], ['vegan'], ['vegan']],
  [['pescatarian'], ['vegetarian'], ['vegetarian']],
  [['halal'], ['halal', 'keto'], ['keto']],
])(
  'a dish tagged %j and the diets %j conflict in %j',
  (dietTags, diets, expectedDiets) => {
    expect(findConflicts({ dietTags }, { diets })).toEqual(
      expectedDiets.map(value => ({ kind: 'diet', value })),
    );
  },
);

test.each([
  ['Sesame', 'tahini', 'sesame'],
  ['peanut', 'groundnut oil', 'peanuts'],
  ['nuts', 'cashews', 'tree_nuts'],
  ['Dairy', 'paneer', 'milk'],
  ['gluten', 'couscous', 'wheat'],
  ['seafood', 'shrimp', 'shellfish'],
])(
  'the other allergy %s conflicts with %s declared as %s',
  (term, ingredient, allergen) => {
    expect(
      findConflicts(
        { ingredients: [ingredient], allergens: [allergen] },
        { otherAllergies: [term] },
      ),
    ).toEqual([{ kind: 'allergen', value: term }]);
  },
);
