import Type, { type Static } from 'typebox';
import { Id, LocalDate, Nullable, RequiredText } from './common';
import {
  ALLERGENS,
  DIETS,
  LIMITS,
  ORDER_CHANGE_KINDS,
  RATING_TAGS,
} from './constants';
import { Dish } from './dishes';

const { dish: DISH_LIMITS } = LIMITS;

const Ingredient = RequiredText(DISH_LIMITS.ingredientLength);
const Grams = Type.Optional(
  Nullable(Type.Integer({ minimum: 0, maximum: DISH_LIMITS.grams.max })),
);

/** The chef's statement that an ingredient does not contain an allergen that the dictionary detects. */
export const AllergenDismissal = Type.Object({
  ingredient: Ingredient,
  allergen: Type.Enum(ALLERGENS),
  reason: RequiredText(DISH_LIMITS.dismissalReasonLength),
});
export type AllergenDismissal = Static<typeof AllergenDismissal>;

export const DishRequest = Type.Object({
  name: RequiredText(DISH_LIMITS.nameLength),
  description: Type.String({ maxLength: DISH_LIMITS.descriptionLength }),
  chefNote: Type.Optional(
    Nullable(Type.String({ maxLength: DISH_LIMITS.chefNoteLength })),
  ),
  /** From POST /chef/dish-photos. */
  photoKey: Type.Optional(Nullable(Type.String({ pattern: '^[0-9a-f]{32}$' }))),
  ingredients: Type.Array(Ingredient, {
    minItems: 1,
    maxItems: DISH_LIMITS.ingredientCount,
  }),
  allergens: Type.Array(Type.Enum(ALLERGENS), { maxItems: ALLERGENS.length }),
  allergenDismissals: Type.Optional(
    Type.Array(AllergenDismissal, { maxItems: DISH_LIMITS.ingredientCount }),
  ),
  dietTags: Type.Array(Type.Enum(DIETS), { maxItems: DIETS.length }),
  flavorTags: Type.Optional(
    Type.Array(RequiredText(DISH_LIMITS.flavorTagLength), {
      maxItems: DISH_LIMITS.flavorTagCount,
    }),
  ),
  calories: Type.Integer({
    minimum: DISH_LIMITS.calories.min,
    maximum: DISH_LIMITS.calories.max,
  }),
  proteinGrams: Grams,
  carbGrams: Grams,
  fatGrams: Grams,
  priceCents: Type.Integer({
    minimum: DISH_LIMITS.priceCents.min,
    maximum: DISH_LIMITS.priceCents.max,
  }),
  /** Deactivating a dish takes it off the menus from today on. */
  active: Type.Optional(Type.Boolean()),
});
export type DishRequest = Static<typeof DishRequest>;

export const DishPatchRequest = Type.Object({
  ...Type.Partial(DishRequest).properties,
  /** The version that the form was loaded from. */
  version: Type.Optional(Type.Integer({ minimum: 0 })),
});
export type DishPatchRequest = Static<typeof DishPatchRequest>;

export const ChefDish = Type.Object({
  ...Dish.properties,
  photoKey: Nullable(Type.String()),
  allergenDismissals: Type.Array(AllergenDismissal),
  ratingCount: Type.Integer(),
  averageStars: Nullable(Type.Number()),
});
export type ChefDish = Static<typeof ChefDish>;

/** What a dish or menu edit does to existing orders. */
export const EditImpact = Type.Object({
  /** Open orders that get another dish or are skipped. */
  replacedOrderCount: Type.Integer(),
  /** Orders past their cutoff whose customers are told not to eat them. */
  recalledOrderCount: Type.Integer(),
});
export type EditImpact = Static<typeof EditImpact>;

export const KitchenChanges = Type.Object({
  ...EditImpact.properties,
  /**
   * Those of the first LIMITS.immediateRevalidationCount customers, or of up to LIMITS.immediateRecallCount
   * after the cutoff, and all that exceeded a lowered cap. A job changes the rest within seconds.
   */
  changedOrders: Type.Array(
    Type.Object({
      id: Id,
      date: LocalDate,
      change: Type.Enum(ORDER_CHANGE_KINDS),
      dishName: Nullable(Type.String()),
    }),
  ),
});
export type KitchenChanges = Static<typeof KitchenChanges>;

export const SavedDish = Type.Object({
  ...ChefDish.properties,
  ...KitchenChanges.properties,
});
export type SavedDish = Static<typeof SavedDish>;

export const DishPhotoUpload = Type.Object({
  photoKey: Type.String(),
  photoUrl: Type.String(),
});
export type DishPhotoUpload = Static<typeof DishPhotoUpload>;

export const AllergenCheckRequest = Type.Object({
  ingredients: Type.Array(
    Type.String({ maxLength: DISH_LIMITS.ingredientLength }),
    { maxItems: DISH_LIMITS.ingredientCount },
  ),
});

export const AllergenCheck = Type.Object({
  ingredient: Type.String(),
  allergens: Type.Array(Type.Enum(ALLERGENS)),
});
export type AllergenCheck = Static<typeof AllergenCheck>;

export const DishRatingSummary = Type.Object({
  /** Index 0 counts the 1-star ratings. */
  starCounts: Type.Array(Type.Integer()),
  tagCounts: Type.Array(
    Type.Object({ tag: Type.Enum(RATING_TAGS), count: Type.Integer() }),
  ),
});
export type DishRatingSummary = Static<typeof DishRatingSummary>;

/** A rating with a comment, without its customer. `id` is the order's. */
export const DishComment = Type.Object({
  id: Id,
  stars: Type.Integer(),
  tags: Type.Array(Type.Enum(RATING_TAGS)),
  comment: Type.String(),
  date: LocalDate,
});
export type DishComment = Static<typeof DishComment>;
