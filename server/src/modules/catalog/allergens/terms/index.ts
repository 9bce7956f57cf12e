import { defineFoods, type TermGroup } from '../termGroup';
import { QUALIFIER_TERMS } from './qualifiers';

export const COMPOUND_ROOTS = ['fish', 'bread', 'cheese', 'milk'];
export const TERM_GROUPS: TermGroup[] = [
  ...QUALIFIER_TERMS,
  defineFoods(
    ['milk'],
    'milk, butter, cream, cheese, yogurt, parmesan, feta, pesto',
  ),
  defineFoods(['eggs'], 'egg, mayonnaise'),
  defineFoods(['fish'], 'fish, salmon, tuna, anchovy, worcestershire'),
  defineFoods(['shellfish'], 'shellfish, shrimp, crab, oyster'),
  defineFoods(['tree_nuts'], 'nut, almond, cashew, walnut, pesto'),
  defineFoods(['peanuts'], 'peanut, satay'),
  defineFoods(['wheat'], 'wheat, flour, bread, pasta, panko, soy sauce'),
  defineFoods(['soy'], 'soy, tofu, miso, soy sauce'),
  defineFoods(['sesame'], 'sesame, tahini, hummus'),
];
