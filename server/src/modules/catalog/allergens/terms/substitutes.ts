import type { Allergen } from '@noonplate/contracts';
import { combineTerms, defineSources, type TermGroup } from '../termGroup';

const MILK_FORMS = `milk, cream, creamer, yogurt, yoghurt, kefir, milk yogurt, milk yoghurt, milk creamer,
  milk cheese`;
const CHEESE_FORMS = `cheese, cream cheese, sour cream, crema, ricotta, mozzarella, parmesan, feta, cheddar,
  queso, alfredo`;
const FLOUR_FORMS = `flour, atta, ${combineTerms('flour', 'tortilla, noodle, pasta')}`;
const NOODLE_FORMS = 'noodle, vermicelli, vermicelli noodle';
const PASTA_FORMS = 'pasta, spaghetti, penne, fusilli, rotini, macaroni';

/** Lists only unambiguous pairs: "walnut cream cheese" has milk, and "potato pasta" has wheat. */
function defineSubstitutes(
  allergens: Allergen[],
  pairs: [baseList: string, formList: string][],
): TermGroup {
  return defineSources(
    allergens,
    pairs.map(pair => combineTerms(...pair)).join(),
  );
}

/** A substitute has the allergens of its base, and not those of the food that it replaces. */
export const SUBSTITUTE_TERMS = [
  defineSubstitutes(
    [],
    [
      [
        'coconut, oat, rice, hemp, flax, flaxseed, tiger nut, plant',
        MILK_FORMS,
      ],
      ['pea, quinoa', 'milk'],
      ['water', 'kefir'],
      [
        'cocoa, cacao, shea, coconut, apple, pear, pumpkin, sunflower, sun, seed, hemp',
        'butter',
      ],
      [
        `rice, corn, maize, masa, oat, barley, rye, buckwheat, millet, sorghum, teff, quinoa, amaranth,
      fonio, chickpea, garbanzo, gram, besan, lentil, dal, urad, pea, bean, fava, lupin, potato,
      tapioca, cassava, manioc, yuca, arrowroot, sago, taro, yam, plantain, banana, coconut, chestnut,
      tiger nut, acorn, seed, flax, flaxseed, hemp, chia, sunflower, mustard, carob, mesquite, konjac,
      mochiko, ragi, jowar, bajra, kuttu, rajgira, singhara`,
        FLOUR_FORMS,
      ],
      [
        `rice, rice stick, glass, cellophane, bean, bean thread, sweet potato, starch, tapioca, kelp,
      shirataki, konjac, yam, zucchini, squash, carrot, cucumber, palm, pho`,
        NOODLE_FORMS,
      ],
      ['rice, corn, quinoa, chickpea, lentil, cassava, palm', PASTA_FORMS],
      ['rice, corn, oat', 'bran, cereal'],
      ['corn, maize, cassava', 'tortilla'],
      ['rice', 'cracker, crumb'],
    ],
  ),
  defineSubstitutes(
    ['tree_nuts'],
    [
      [
        'nut, almond, cashew, walnut, pecan, pistachio, hazelnut, macadamia',
        `milk, butter, ${FLOUR_FORMS}`,
      ],
      ['almond, cashew', MILK_FORMS],
      ['cashew', CHEESE_FORMS],
    ],
  ),
  defineSubstitutes(['peanuts'], [['peanut', 'milk, butter, flour']]),
  defineSubstitutes(['sesame'], [['sesame', 'milk, butter, flour']]),
  defineSubstitutes(
    ['soy'],
    [
      [
        'soy, soya, soybean',
        `nut, butter, nut butter, curd, ${MILK_FORMS}, ${CHEESE_FORMS}, ${FLOUR_FORMS}`,
      ],
      ['tofu', CHEESE_FORMS],
      ['tofu, edamame', `${NOODLE_FORMS}, ${PASTA_FORMS}`],
      ['tamari', 'soy sauce'],
    ],
  ),
];
