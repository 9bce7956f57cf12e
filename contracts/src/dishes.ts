import Type, { type Static } from 'typebox';
import { Id, Nullable } from './common';
import { ALLERGENS, DIETS } from './constants';

export const Dish = Type.Object({
  id: Id,
  chefId: Id,
  name: Type.String(),
  description: Type.String(),
  chefNote: Nullable(Type.String()),
  photoUrl: Nullable(Type.String()),
  thumbnailUrl: Nullable(Type.String()),
  ingredients: Type.Array(Type.String()),
  allergens: Type.Array(Type.Enum(ALLERGENS)),
  dietTags: Type.Array(Type.Enum(DIETS)),
  flavorTags: Type.Array(Type.String()),
  calories: Type.Integer(),
  proteinGrams: Nullable(Type.Integer()),
  carbGrams: Nullable(Type.Integer()),
  fatGrams: Nullable(Type.Integer()),
  priceCents: Type.Integer(),
  active: Type.Boolean(),
  version: Type.Integer(),
});
export type Dish = Static<typeof Dish>;
