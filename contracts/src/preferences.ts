import Type, { type Static } from 'typebox';
import { Nullable, Quantity } from './common';
import { ALLERGENS, DIETS, LIMITS } from './constants';

const FoodTerms = Type.Array(
  Type.String({ maxLength: LIMITS.foodTermLength }),
  { maxItems: LIMITS.foodTermCount },
);
const CalorieTarget = Nullable(
  Type.Integer({
    minimum: LIMITS.calorieTarget.min,
    maximum: LIMITS.calorieTarget.max,
  }),
);
const Diets = Type.Array(Type.Enum(DIETS), { maxItems: DIETS.length });
const Allergens = Type.Array(Type.Enum(ALLERGENS), {
  maxItems: ALLERGENS.length,
});

export const Preferences = Type.Object({
  diets: Diets,
  allergens: Allergens,
  otherAllergies: FoodTerms,
  dislikes: FoodTerms,
  calorieTarget: CalorieTarget,
  mealsPerDay: Quantity,
  version: Type.Integer(),
});
export type Preferences = Static<typeof Preferences>;

export const PreferencesRequest = Type.Object({
  diets: Diets,
  allergens: Allergens,
  otherAllergies: Type.Optional(FoodTerms),
  dislikes: FoodTerms,
  calorieTarget: Type.Optional(CalorieTarget),
  mealsPerDay: Quantity,
  /** The version that the form was loaded from. */
  version: Type.Optional(Type.Integer({ minimum: 0 })),
});
export type PreferencesRequest = Static<typeof PreferencesRequest>;
