import Type, { type Static } from 'typebox';
import { Id, Nullable, Page, PageQuery } from './common';
import { LIMITS, REVIEW_FILTERS } from './constants';
import { Alternative, Order } from './orders';
import { Preferences } from './preferences';

export const ReviewQuery = Type.Object({
  ...PageQuery.properties,
  /** Part of a customer's or a dish's name. */
  search: Type.Optional(Type.String({ maxLength: LIMITS.searchLength })),
  filter: Type.Optional(Type.Enum(REVIEW_FILTERS)),
});
export type ReviewQuery = Static<typeof ReviewQuery>;

/** A planned order, or one skipped as `no_safe_meal` or `sold_out`. */
export const ReviewItem = Type.Object({
  ...Type.Pick(Order, [
    'id',
    'state',
    'skipReason',
    'hasAvailableDish',
    'quantity',
    'reason',
    'reasonTag',
  ]).properties,
  ...Type.Pick(Preferences, [
    'diets',
    'allergens',
    'otherAllergies',
    'dislikes',
  ]).properties,
  customerName: Type.String(),
  dishId: Nullable(Id),
  dishName: Nullable(Type.String()),
  /** The cutoff has not passed. */
  isOpen: Type.Boolean(),
  /** The order is open and `recommended`. */
  canOverride: Type.Boolean(),
});
export type ReviewItem = Static<typeof ReviewItem>;

/** Orders without a meal come first, then customers with allergies. `counts` apply the search but not the filter. */
export const ReviewPage = Type.Object({
  ...Page(ReviewItem).properties,
  counts: Type.Object({
    all: Type.Integer(),
    no_meal: Type.Integer(),
    allergies: Type.Integer(),
  }),
});
export type ReviewPage = Static<typeof ReviewPage>;

export const OverrideOption = Type.Object({
  ...Alternative.properties,
  remainingPortionCount: Type.Integer(),
});
export type OverrideOption = Static<typeof OverrideOption>;
