import type {
  AllergenCheck,
  AllergenDismissal,
  ChefDish,
  DishRequest,
} from '@noonplate/contracts';
import {
  type Allergen,
  type Diet,
  findDietContradiction,
  LIMITS,
} from '@noonplate/contracts/constants';
import { boolean, type InferType, mixed, object, string } from 'yup';
import { ALLERGEN_LABELS, DIET_LABELS } from '@/constants/labels';
import { createTextSchema } from './fieldSchemas';
import { collectTerms } from './foodTerms';
import {
  collectIngredients,
  findIngredientError,
  type IngredientInput,
} from './ingredients';
import { formatCents, parsePriceCents } from './money';
import { normalizeNumberText } from './text';

const { dish: DISH_LIMITS } = LIMITS;

/** Accepts "1,200", "650 kcal" and "21g". Null for blank text, NaN for other text. */
function parseNutrient(text: string): number | null {
  const amount = normalizeNumberText(text);
  return amount
    ? Number(/^(\d+)\s*(?:g|grams|k?cal|calories)?$/i.exec(amount)?.[1])
    : null;
}

function parseFlavorTags(text: string): string[] {
  return collectTerms({ terms: [], draft: text.toLowerCase() });
}

function isInRange(
  value: number | null,
  { min, max }: { min: number; max: number },
): boolean {
  return value !== null && value >= min && value <= max;
}

const gramsSchema = string()
  .defined()
  .test(
    'range',
    `Enter whole grams, up to ${DISH_LIMITS.grams.max}.`,
    text => (parseNutrient(text) ?? 0) <= DISH_LIMITS.grams.max,
  );

export const dishSchema = object({
  photo: mixed<Pick<ChefDish, 'photoKey' | 'photoUrl'>>().defined(),
  name: createTextSchema(DISH_LIMITS.nameLength).required(
    'Give the dish a name.',
  ),
  description: createTextSchema(DISH_LIMITS.descriptionLength),
  chefNote: createTextSchema(DISH_LIMITS.chefNoteLength),
  price: string()
    .defined()
    .test(
      'range',
      `Enter a price like 12.50, from ${formatCents(DISH_LIMITS.priceCents.min)} to ${formatCents(DISH_LIMITS.priceCents.max)}.`,
      text => isInRange(parsePriceCents(text), DISH_LIMITS.priceCents),
    ),
  ingredients: mixed<IngredientInput>()
    .defined()
    .test((input, context) => {
      const message = findIngredientError(input);
      return message ? context.createError({ message }) : true;
    }),
  allergens: mixed<Allergen[]>().defined(),
  allergenDismissals: mixed<AllergenDismissal[]>().defined(),
  dietTags: mixed<Diet[]>().defined(),
  flavorTags: string()
    .defined()
    .test(
      'count',
      `Use at most ${DISH_LIMITS.flavorTagCount} tags.`,
      text => parseFlavorTags(text).length <= DISH_LIMITS.flavorTagCount,
    )
    .test(
      'length',
      `Use at most ${DISH_LIMITS.flavorTagLength} characters for each, with commas between them.`,
      text =>
        parseFlavorTags(text).every(
          tag => tag.length <= DISH_LIMITS.flavorTagLength,
        ),
    ),
  calories: string()
    .defined()
    .test(
      'range',
      `Enter a whole number from ${DISH_LIMITS.calories.min} to ${DISH_LIMITS.calories.max}.`,
      text => isInRange(parseNutrient(text), DISH_LIMITS.calories),
    ),
  proteinGrams: gramsSchema,
  carbGrams: gramsSchema,
  fatGrams: gramsSchema,
  active: boolean().defined(),
});

export type DishValues = InferType<typeof dishSchema>;
export type AllergenFinding = Omit<AllergenDismissal, 'reason'>;

export function createDishValues(dish?: ChefDish): DishValues {
  return {
    photo: {
      photoKey: dish?.photoKey ?? null,
      photoUrl: dish?.photoUrl ?? null,
    },
    name: dish?.name ?? '',
    description: dish?.description ?? '',
    chefNote: dish?.chefNote ?? '',
    price: dish ? (dish.priceCents / 100).toFixed(2) : '',
    ingredients: { items: dish?.ingredients ?? [], draft: '' },
    allergens: dish?.allergens ?? [],
    allergenDismissals: dish?.allergenDismissals ?? [],
    dietTags: dish?.dietTags ?? [],
    flavorTags: dish?.flavorTags.join(', ') ?? '',
    calories: String(dish?.calories ?? ''),
    proteinGrams: String(dish?.proteinGrams ?? ''),
    carbGrams: String(dish?.carbGrams ?? ''),
    fatGrams: String(dish?.fatGrams ?? ''),
    active: dish?.active ?? true,
  };
}

export function createDishRequest({
  photo,
  price,
  ...values
}: DishValues): Required<DishRequest> {
  const ingredients = collectIngredients(values.ingredients);
  return {
    ...values,
    photoKey: photo.photoKey,
    chefNote: values.chefNote || null,
    priceCents: parsePriceCents(price),
    ingredients,
    allergenDismissals: values.allergenDismissals.filter(
      ({ ingredient, allergen }) =>
        ingredients.includes(ingredient) &&
        !values.allergens.includes(allergen),
    ),
    flavorTags: parseFlavorTags(values.flavorTags),
    calories: Number(parseNutrient(values.calories)),
    proteinGrams: parseNutrient(values.proteinGrams),
    carbGrams: parseNutrient(values.carbGrams),
    fatGrams: parseNutrient(values.fatGrams),
  };
}

/** Compares the fields that a portion's label prints. */
export function hasSameLabel(first: ChefDish, second: ChefDish): boolean {
  return (['name', 'allergens', 'ingredients'] as const).every(
    field => String(first[field]) === String(second[field]),
  );
}

export function findDismissal(
  dismissals: AllergenDismissal[],
  finding: AllergenFinding,
): AllergenDismissal | undefined {
  return dismissals.find(
    ({ ingredient, allergen }) =>
      ingredient === finding.ingredient && allergen === finding.allergen,
  );
}

/** The detected allergens that are neither declared nor dismissed. */
export function listUnresolvedFindings(
  checks: AllergenCheck[],
  values: Pick<DishValues, 'allergens' | 'allergenDismissals'>,
): AllergenFinding[] {
  return checks
    .flatMap(({ ingredient, allergens }) =>
      allergens.map(allergen => ({ ingredient, allergen })),
    )
    .filter(
      finding =>
        !values.allergens.includes(finding.allergen) &&
        !findDismissal(values.allergenDismissals, finding),
    );
}

export function describeDietContradiction({
  dietTags,
  allergens,
}: Pick<DishValues, 'dietTags' | 'allergens'>): string | undefined {
  const contradiction = findDietContradiction(dietTags, allergens);
  if (!contradiction) {
    return undefined;
  }
  const allergenNames = contradiction.allergens
    .map(allergen => ALLERGEN_LABELS[allergen].toLowerCase())
    .join(' or ');
  return `A ${DIET_LABELS[contradiction.diet].toLowerCase()} dish can't contain ${allergenNames}. Remove that diet, or change the recipe.`;
}
