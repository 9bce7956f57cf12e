import { describeDietContradiction } from './dishForm';
import {
  collectIngredients,
  commitSeparatedIngredients,
  findIngredientError,
} from './ingredients';

test.each([
  ['rice, Tofu; tofu\r\nlime,', ['rice', 'Tofu', 'lime']],
  [
    '• rice • tofu\n- lime\n2) salt\n3. oil',
    ['rice', 'tofu', 'lime', 'salt', 'oil'],
  ],
  [
    'INGREDIENTS: Pasta (flour [wheat, iron],\nwater), contains 2% or less of: salt, and yeast. May contain eggs, soy.',
    [
      'Pasta (flour [wheat, iron], water)',
      'salt',
      'yeast',
      'May contain eggs, soy',
    ],
  ],
  [
    'For the sauce:\n1,000 g tomatoes\n1.5 onions, finely chopped\nred 40, chopped nuts',
    [
      '1,000 g tomatoes',
      '1.5 onions, finely chopped',
      'red 40',
      'chopped nuts',
    ],
  ],
])(
  '%j gives the same ingredients when pasted and when typed',
  (text, expected) => {
    const typedInput = [...text].reduce(
      (input, character) =>
        commitSeparatedIngredients({
          ...input,
          draft: input.draft + character,
        }),
      { items: [], draft: '' },
    );

    expect(collectIngredients({ items: [], draft: text })).toEqual(expected);
    expect(collectIngredients(typedInput)).toEqual(expected);
  },
);

test.each([
  ['pesto (basil, pine nuts\nrice', /parenthesis/],
  [`rice, ${'a'.repeat(301)}`, /300 characters/],
  [
    Array.from({ length: 101 }, (_, index) => `spice ${index}`).join('\n'),
    /Remove 1\./,
  ],
])(
  'invalid ingredient text %# stays in the draft with an error',
  (draft, expectedMessage) => {
    const input = { items: [], draft };

    expect(commitSeparatedIngredients(input)).toEqual(input);
    expect(findIngredientError(input)).toMatch(expectedMessage);
  },
);

test('describeDietContradiction names the diet and only the allergens that it excludes', () => {
  expect(
    describeDietContradiction({
      dietTags: ['halal', 'vegan'],
      allergens: ['milk', 'soy', 'eggs'],
    }),
  ).toMatch("A vegan dish can't contain milk or eggs.");
  expect(
    describeDietContradiction({ dietTags: ['vegan'], allergens: ['soy'] }),
  ).toBeUndefined();
});
