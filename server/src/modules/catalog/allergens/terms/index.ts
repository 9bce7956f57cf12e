import type { TermGroup } from '../termGroup';
import { EGG_TERMS } from './eggs';
import { FISH_TERMS } from './fish';
import { LOOK_ALIKE_TERMS } from './lookAlikes';
import { MILK_TERMS } from './milk';
import { MIXTURE_TERMS } from './mixtures';
import { NUT_AND_SEED_TERMS } from './nutsAndSeeds';
import { QUALIFIER_TERMS } from './qualifiers';
import { SHELLFISH_TERMS } from './shellfish';
import { SOY_TERMS } from './soy';
import { SUBSTITUTE_TERMS } from './substitutes';
import { WHEAT_TERMS } from './wheat';

export const TERM_GROUPS: TermGroup[] = [
  ...MILK_TERMS,
  ...EGG_TERMS,
  ...FISH_TERMS,
  ...SHELLFISH_TERMS,
  ...NUT_AND_SEED_TERMS,
  ...WHEAT_TERMS,
  ...SOY_TERMS,
  ...MIXTURE_TERMS,
  ...SUBSTITUTE_TERMS,
  ...LOOK_ALIKE_TERMS,
  ...QUALIFIER_TERMS,
];

/** Terms that also match at the start or the end of an unknown word, as in "monkfish". */
export const COMPOUND_ROOTS =
  `milk butter cream cheese kase yogurt whey casein egg fish fisch salmon trout crab
  shrimp prawn lobster almond cashew walnut peanut sesame wheat weizen bread dough cake biscuit
  mandel nuss sesam milch sahne zander kuchen nudel noodle soy soja tofu`.split(
    /\s+/,
  );
