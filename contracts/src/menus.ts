import Type, { type Static } from 'typebox';
import { EditImpact, KitchenChanges } from './chefDishes';
import { Id, LocalDate, Nullable } from './common';
import { LIMITS } from './constants';
import { Dish } from './dishes';

/** Opaque. It changes with the menu's dishes and caps. */
const MenuVersion = Type.String({ maxLength: 64 });

/** Replaces the date's menu. A cap below the portions taken replaces the excess orders; after the cutoff it is refused. */
export const MenuRequest = Type.Object({
  items: Type.Array(
    Type.Object({
      dishId: Id,
      portionCap: Type.Integer({ minimum: 0, maximum: LIMITS.portionCap.max }),
    }),
    { maxItems: LIMITS.menuDishCount },
  ),
  /** The version that `items` is based on. A preview ignores it. */
  version: Type.Optional(MenuVersion),
  /** The caps that `items` lowers apply to this date only, and keep their `usualPortionCap`. */
  isShortage: Type.Optional(Type.Boolean()),
});
export type MenuRequest = Static<typeof MenuRequest>;

export const Menu = Type.Object({
  date: LocalDate,
  version: MenuVersion,
  isPastCutoff: Type.Boolean(),
  items: Type.Array(
    Type.Object({
      dishId: Id,
      portionCap: Type.Integer(),
      /** The cap that a copy of the menu gets. It exceeds `portionCap` during a shortage. */
      usualPortionCap: Type.Integer(),
      portionsTaken: Type.Integer(),
      dish: Dish,
    }),
  ),
});
export type Menu = Static<typeof Menu>;

export const SavedMenu = Type.Object({
  ...Menu.properties,
  ...KitchenChanges.properties,
});
export type SavedMenu = Static<typeof SavedMenu>;

/** Today and the LIMITS.menuHorizonDays after it. A date without dishes is unpublished. */
export const MenuCalendar = Type.Object({
  today: LocalDate,
  days: Type.Array(Type.Object({ date: LocalDate, dishCount: Type.Integer() })),
});
export type MenuCalendar = Static<typeof MenuCalendar>;

/** What publishing a draft would do. */
export const MenuPreview = Type.Object({
  ...EditImpact.properties,
  /** Customers whose schedule has a delivery on this date, and their portions. */
  customerCount: Type.Integer(),
  portionCount: Type.Integer(),
  /** Those of them for whom no dish of the draft is eligible. */
  uncoveredCustomerCount: Type.Integer(),
  /** The active dish that would cover most of the uncovered customers. */
  suggestion: Nullable(
    Type.Object({ dish: Dish, customerCount: Type.Integer() }),
  ),
});
export type MenuPreview = Static<typeof MenuPreview>;

/** Copies the active dishes and usual caps of `dayCount` consecutive dates, to those target dates that are unpublished. */
export const MenuCopyRequest = Type.Object({
  sourceDate: LocalDate,
  targetDate: LocalDate,
  dayCount: Type.Integer({ minimum: 1, maximum: 7 }),
});
export type MenuCopyRequest = Static<typeof MenuCopyRequest>;

export const MenuCopy = Type.Object({ publishedDates: Type.Array(LocalDate) });
export type MenuCopy = Static<typeof MenuCopy>;
