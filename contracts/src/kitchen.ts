import Type, { type Static } from 'typebox';
import { Id, Instant, LocalDate, LocalTime, Nullable } from './common';
import { LIMITS } from './constants';

export const KitchenQuery = Type.Object({ date: Type.Optional(LocalDate) });
export const KitchenDishParams = Type.Object({ date: LocalDate, dishId: Id });

const KitchenDish = Type.Object({
  dishId: Id,
  name: Type.String(),
  thumbnailUrl: Nullable(Type.String()),
  /** Planned portions in a forecast; afterwards, paid portions. */
  portionCount: Type.Integer(),
  orderCount: Type.Integer(),
  /** Paid portions in the state `locked`. */
  unstartedPortionCount: Type.Integer(),
  /** Paid portions in the states `locked` and `preparing`. */
  unsentPortionCount: Type.Integer(),
  /** Paid orders that failed with `allergen_conflict`. */
  recalledOrderCodes: Type.Array(Type.String()),
  /** Paid orders that failed with `kitchen_shortage`. */
  shortageOrderCodes: Type.Array(Type.String()),
});
export type KitchenDish = Static<typeof KitchenDish>;

export const KitchenDay = Type.Object({
  date: LocalDate,
  /** The midnight that ends `date` in the metro's time zone. */
  dayEndsAt: Instant,
  serverTime: Instant,
  /** True until the cutoff of `date`. */
  isForecast: Type.Boolean(),
  portionCount: Type.Integer(),
  orderCount: Type.Integer(),
  /** Portions past the cutoff whose payment has no result yet. Not part of `portionCount`. */
  pendingPortionCount: Type.Integer(),
  firstWindowStart: Nullable(LocalTime),
  items: Type.Array(KitchenDish),
});
export type KitchenDay = Static<typeof KitchenDay>;

export const ShortageQuery = Type.Object({
  missingPortionCount: Type.Integer({
    minimum: 1,
    maximum: LIMITS.portionCap.max,
  }),
});

export const ShortagePreview = Type.Object({
  ...ShortageQuery.properties,
  /** Exceeds `missingPortionCount` when no set of whole orders adds up to it. */
  portionCount: Type.Integer(),
  orderCount: Type.Integer(),
  refundCents: Type.Integer(),
});
export type ShortagePreview = Static<typeof ShortagePreview>;

/** Without `dishId`, the labels of every dish. */
export const LabelUrlRequest = Type.Object({ dishId: Type.Optional(Id) });

export const LabelUrl = Type.Object({ url: Type.String() });
export type LabelUrl = Static<typeof LabelUrl>;

export const LabelParams = Type.Object({
  metroId: Id,
  date: LocalDate,
  dishId: Type.Optional(Id),
});
