import {
  drawEntree,
  drawPizza,
  drawSalmonFillet,
  drawSides,
  drawSlicedSteak,
  drawToppings,
  drawTrio,
} from './food';
import type { PlateComposition } from './plate';
import { drawIcon } from './svg';

/** Dishes drawn directly on the plate, by slug. */
export const ENTREE_COMPOSITIONS: Record<string, PlateComposition> = {
  'katsu-curry-with-rice': {
    background: 'peach',
    food: drawIcon('curry-rice', 320, 0, -34),
    ingredientIcons: ['carrot', 'onion', 'potato', 'broccoli'],
  },
  'ginger-chicken-ramen': {
    background: 'yellow',
    food: drawEntree('steaming-bowl'),
    ingredientIcons: ['ginger-root', 'egg', 'leafy-green', 'brown-mushroom'],
  },
  'lemon-herb-roast-chicken': {
    background: 'mint',
    food:
      drawIcon('poultry-leg', 250, 20, -34) + drawSides('broccoli', 'lemon'),
    ingredientIcons: ['lemon', 'garlic', 'herb', 'broccoli'],
  },
  'chipotle-chicken-burrito': {
    background: 'green',
    food: drawEntree('burrito'),
    ingredientIcons: ['avocado', 'hot-pepper', 'beans', 'lime'],
  },
  'chicken-pot-pie': {
    background: 'blue',
    food: drawEntree('pie'),
    ingredientIcons: ['carrot', 'pea-pod', 'onion', 'butter'],
  },
  'slow-cooked-beef-stew': {
    background: 'pink',
    food: drawEntree('pot-of-food'),
    ingredientIcons: ['cut-of-meat', 'carrot', 'potato', 'onion'],
  },
  'spaghetti-and-meatballs': {
    background: 'sand',
    food: drawIcon('spaghetti', 290, 0, -16),
    ingredientIcons: ['tomato', 'garlic', 'herb', 'cheese-wedge'],
  },
  'steak-with-chimichurri': {
    background: 'green',
    food: drawSlicedSteak() + drawSides('brown-mushroom', 'herb'),
    ingredientIcons: ['herb', 'garlic', 'bell-pepper', 'lemon'],
  },
  'braised-lamb-shank': {
    background: 'yellow',
    food: drawEntree('meat-on-bone'),
    ingredientIcons: ['herb', 'garlic', 'tomato', 'butter'],
  },
  'pork-and-ginger-dumplings': {
    background: 'mint',
    food: drawTrio('dumpling'),
    ingredientIcons: ['ginger-root', 'leafy-green', 'cucumber', 'garlic'],
  },
  'cheddar-smash-burger': {
    background: 'coral',
    food: drawIcon('hamburger', 290, 0, -20),
    ingredientIcons: ['cheese-wedge', 'tomato', 'leafy-green', 'potato'],
  },
  'turkey-and-bacon-club': {
    background: 'lilac',
    food: drawEntree('sandwich'),
    ingredientIcons: ['bacon', 'tomato', 'leafy-green', 'cheese-wedge'],
  },
  'shrimp-paella': {
    background: 'blue',
    food: drawIcon('shallow-pan-of-food', 330),
    ingredientIcons: ['shrimp', 'lemon', 'bell-pepper', 'pea-pod'],
  },
  'seared-salmon-with-broccoli': {
    background: 'blue',
    food: drawSalmonFillet() + drawSides('broccoli', 'lemon'),
    ingredientIcons: ['lemon', 'broccoli', 'herb', 'butter'],
  },
  'salmon-and-tuna-sushi': {
    background: 'mint',
    food: drawIcon('sushi', 280, 0, -16),
    ingredientIcons: ['fish', 'cucumber', 'ginger-root', 'cooked-rice'],
  },
  'shrimp-tempura-bento': {
    background: 'coral',
    food: drawIcon('bento-box', 320, 0, -28),
    ingredientIcons: ['fried-shrimp', 'broccoli', 'ginger-root', 'cooked-rice'],
  },
  'black-bean-tacos': {
    background: 'yellow',
    food: drawIcon('taco', 300, 0, -36),
    ingredientIcons: ['beans', 'avocado', 'ear-of-corn', 'lime'],
  },
  'avocado-garden-bowl': {
    background: 'green',
    food: drawEntree('green-salad'),
    ingredientIcons: ['avocado', 'lemon', 'tomato', 'cucumber'],
  },
  'falafel-pita': {
    background: 'coral',
    food:
      drawIcon('stuffed-flatbread', 270, -18, -22) +
      drawIcon('falafel', 150, 78, 82),
    ingredientIcons: ['falafel', 'tomato', 'cucumber', 'lemon'],
  },
  'sweet-potato-tamales': {
    background: 'lilac',
    food: drawIcon('tamale', 240, 48, -44) + drawIcon('tamale', 240, -46, 44),
    ingredientIcons: ['roasted-sweet-potato', 'ear-of-corn', 'beans', 'lime'],
  },
  'spinach-and-feta-skillet-eggs': {
    background: 'peach',
    food:
      drawIcon('cooking', 290, 8, 4) +
      drawIcon('leafy-green', 72, -72, 26) +
      drawIcon('tomato', 54, 40, -72),
    ingredientIcons: ['egg', 'leafy-green', 'tomato', 'cheese-wedge'],
  },
  'margherita-pizza': {
    background: 'green',
    food: drawPizza() + drawToppings('herb', 'herb', 'herb'),
    ingredientIcons: ['tomato', 'cheese-wedge', 'herb', 'garlic'],
  },
};
