import {
  drawBowl,
  drawChunks,
  drawEggHalves,
  drawGrains,
  drawGreens,
  drawNoodles,
  drawRice,
  drawToppings,
} from './food';
import type { PlateComposition } from './plate';

const BLUE = '#4C7FC4';
const CHARCOAL = '#453B5E';
const OCHRE = '#E5B04E';
const RED = '#D9484F';
const TEAL = '#2F9490';
const SALAD_GREEN = '#A9D37C';

/** Dishes drawn as layers seen from above, by slug. */
export const BOWL_COMPOSITIONS: Record<string, PlateComposition> = {
  'kung-pao-chicken': {
    background: 'coral',
    food: drawBowl(
      CHARCOAL,
      '#7C3018',
      drawChunks('#C9772F', 20, 46, 16),
      drawChunks('#5FA846', 9, 24, 5),
      drawChunks('#EDC88B', 22, 16),
      drawToppings('hot-pepper', 'hot-pepper'),
    ),
    ingredientIcons: ['peanuts', 'hot-pepper', 'bell-pepper', 'ginger-root'],
  },
  'chicken-tikka-masala': {
    background: 'lilac',
    food: drawBowl(
      CHARCOAL,
      '#E8692C',
      drawChunks('#F3A257', 13, 48, 18),
      drawRice(),
      drawToppings('herb'),
    ),
    ingredientIcons: ['tomato', 'onion', 'ginger-root', 'hot-pepper'],
  },
  'cobb-salad': {
    background: 'peach',
    food: drawBowl(
      BLUE,
      SALAD_GREEN,
      drawGreens(),
      drawChunks('#F3DDB4', 16, 28, 8),
      drawToppings('bacon', 'avocado', 'bacon', 'tomato', 'bacon'),
      drawEggHalves(),
    ),
    ingredientIcons: ['bacon', 'avocado', 'tomato', 'egg'],
  },
  'shrimp-pad-thai': {
    background: 'lilac',
    food: drawBowl(
      TEAL,
      '#B9712D',
      drawNoodles('#F3B562', '#D38B39'),
      drawChunks('#FBE6BA', 22, 13),
      drawToppings('lime', 'shrimp', 'shrimp'),
    ),
    ingredientIcons: ['shrimp', 'peanuts', 'lime', 'egg'],
  },
  'tuna-nicoise-salad': {
    background: 'blue',
    food: drawBowl(
      OCHRE,
      SALAD_GREEN,
      drawGreens(),
      drawChunks('#EDB5A2', 11, 48, 12),
      drawChunks('#4A3548', 7, 22),
      drawEggHalves(),
      drawToppings('tomato'),
    ),
    ingredientIcons: ['fish', 'egg', 'olive', 'tomato'],
  },
  'garlic-shrimp-with-zucchini': {
    background: 'peach',
    food: drawBowl(
      CHARCOAL,
      '#5E9444',
      drawNoodles('#E0EDB0', '#6FA84F'),
      drawToppings('shrimp', 'shrimp', 'lemon', 'shrimp'),
    ),
    ingredientIcons: ['garlic', 'shrimp', 'hot-pepper', 'lemon'],
  },
  'lentil-soup': {
    background: 'mint',
    food: drawBowl(
      BLUE,
      '#F0A432',
      drawGrains('#F9C863', 130),
      drawChunks('#EC7426', 11, 22, 6),
      drawToppings('lemon', 'herb'),
    ),
    ingredientIcons: ['carrot', 'lemon', 'onion', 'garlic'],
  },
  'west-african-peanut-stew': {
    background: 'sand',
    food: drawBowl(
      TEAL,
      '#B4532A',
      drawChunks('#F7923A', 14, 44, 10),
      drawGrains('#3F7D36', 30),
      drawToppings('peanuts', 'leafy-green'),
    ),
    ingredientIcons: [
      'peanuts',
      'roasted-sweet-potato',
      'leafy-green',
      'tomato',
    ],
  },
  'cold-sesame-peanut-noodles': {
    background: 'blue',
    food: drawBowl(
      RED,
      '#B58A4C',
      drawNoodles('#F1D9A2', '#CDA765'),
      drawToppings('cucumber', 'carrot', 'pea-pod'),
    ),
    ingredientIcons: ['peanuts', 'cucumber', 'carrot', 'pea-pod'],
  },
  'green-curry-with-tofu': {
    background: 'pink',
    food: drawBowl(
      CHARCOAL,
      '#B9D27A',
      drawChunks('#FBEBC0', 12, 42, 7),
      drawToppings('broccoli', 'lime', 'herb'),
    ),
    ingredientIcons: ['coconut', 'eggplant', 'broccoli', 'lime'],
  },
  'chana-masala': {
    background: 'yellow',
    food: drawBowl(
      BLUE,
      '#B94A22',
      drawChunks('#EDB866', 62, 24),
      drawRice(),
      drawToppings('herb'),
    ),
    ingredientIcons: ['tomato', 'ginger-root', 'hot-pepper', 'onion'],
  },
  'wild-mushroom-risotto': {
    background: 'sand',
    food: drawBowl(
      CHARCOAL,
      '#E6CD96',
      drawGrains('#FBF0D0', 300),
      drawToppings(
        'brown-mushroom',
        'brown-mushroom',
        'herb',
        'brown-mushroom',
      ),
    ),
    ingredientIcons: ['brown-mushroom', 'cheese-wedge', 'herb', 'garlic'],
  },
  'basil-pesto-linguine': {
    background: 'coral',
    food: drawBowl(
      OCHRE,
      '#4F7A2A',
      drawNoodles('#A9C653', '#6F9833'),
      drawGrains('#FBF0D0', 24),
      drawToppings('tomato', 'tomato'),
    ),
    ingredientIcons: ['herb', 'tomato', 'garlic', 'cheese-wedge'],
  },
  'grilled-halloumi-salad': {
    background: 'yellow',
    food: drawBowl(
      RED,
      SALAD_GREEN,
      drawGreens(),
      drawChunks('#F7D894', 8, 58, 9),
      drawToppings('tomato', 'lemon'),
    ),
    ingredientIcons: ['cucumber', 'tomato', 'olive', 'lemon'],
  },
};
