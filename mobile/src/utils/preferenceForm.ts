import type { Preferences, PreferencesRequest } from '@noonplate/contracts';
import {
  type Allergen,
  type Diet,
  LIMITS,
} from '@noonplate/contracts/constants';
import { type InferType, mixed, number, object, string } from 'yup';
import { collectTerms, findTermError, type FoodTermInput } from './foodTerms';

const { min: MIN_CALORIES, max: MAX_CALORIES } = LIMITS.calorieTarget;

/** Null for blank text. Accepts a thousands separator. */
function parseCalorieTarget(text: string): number | null {
  return text.trim() ? Number(text.replace(/,(?=\d{3}\b)/, '')) : null;
}

const foodTermsSchema = mixed<FoodTermInput>()
  .defined()
  .test((input, context) => {
    const message = findTermError(input);
    return message ? context.createError({ message }) : true;
  });

export const preferenceSchema = object({
  diets: mixed<Diet[]>().defined(),
  /** Null is unanswered; an empty list is an explicit "None of these". */
  allergens: mixed<Allergen[]>()
    .nullable()
    .defined()
    .test(
      'answered',
      'Choose your allergies, or "None of these".',
      allergens => allergens !== null,
    ),
  otherAllergies: foodTermsSchema,
  dislikes: foodTermsSchema,
  calorieTarget: string()
    .defined()
    .test(
      'range',
      `Enter a whole number from ${MIN_CALORIES} to ${MAX_CALORIES}, or leave it empty.`,
      text => {
        const calories = parseCalorieTarget(text);
        return (
          calories === null ||
          (Number.isInteger(calories) &&
            calories >= MIN_CALORIES &&
            calories <= MAX_CALORIES)
        );
      },
    ),
  mealsPerDay: number().defined(),
  version: number().defined(),
});
export type PreferenceValues = InferType<typeof preferenceSchema>;

export function createPreferenceValues(
  preferences: Preferences | null,
): PreferenceValues {
  return {
    diets: preferences?.diets ?? [],
    allergens: preferences?.allergens ?? null,
    otherAllergies: { terms: preferences?.otherAllergies ?? [], draft: '' },
    dislikes: { terms: preferences?.dislikes ?? [], draft: '' },
    calorieTarget: String(preferences?.calorieTarget ?? ''),
    mealsPerDay: preferences?.mealsPerDay ?? LIMITS.quantity.min,
    version: preferences?.version ?? 0,
  };
}

/** Applies the edits in `values` to `latestValues`. Every allergy in `latestValues` is kept. */
export function mergePreferenceValues(
  latestValues: PreferenceValues,
  values: PreferenceValues,
  isEdited: (name: keyof PreferenceValues) => boolean,
): PreferenceValues {
  function selectValue<Name extends keyof PreferenceValues>(
    name: Name,
  ): PreferenceValues[Name] {
    return (isEdited(name) ? values : latestValues)[name];
  }
  const { terms, draft } = selectValue('otherAllergies');
  return {
    diets: selectValue('diets'),
    allergens: [
      ...new Set([
        ...(latestValues.allergens ?? []),
        ...(selectValue('allergens') ?? []),
      ]),
    ],
    otherAllergies: {
      terms: collectTerms({
        terms: [...latestValues.otherAllergies.terms, ...terms],
        draft,
      }),
      draft: '',
    },
    dislikes: selectValue('dislikes'),
    calorieTarget: selectValue('calorieTarget'),
    mealsPerDay: selectValue('mealsPerDay'),
    version: latestValues.version,
  };
}

export function buildPreferencesRequest(
  values: PreferenceValues,
): PreferencesRequest {
  return {
    ...values,
    allergens: values.allergens ?? [],
    otherAllergies: collectTerms(values.otherAllergies),
    dislikes: collectTerms(values.dislikes),
    calorieTarget: parseCalorieTarget(values.calorieTarget),
  };
}
