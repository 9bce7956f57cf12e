import Type, { type Static } from 'typebox';
import { Address } from './addresses';
import { LocalDate, Nullable } from './common';
import { ORDER_CHANGE_KINDS } from './constants';
import { Order } from './orders';
import { Preferences } from './preferences';
import { Schedule } from './schedule';

/** An order as it is after an edit changed it. */
export const ChangedOrder = Type.Object({
  ...Order.properties,
  /** The most significant change. */
  change: Type.Enum(ORDER_CHANGE_KINDS),
  previousDishName: Nullable(Type.String()),
});
export type ChangedOrder = Static<typeof ChangedOrder>;

/** Part of the response of every edit that can change orders. In date order. */
export const PlanChanges = Type.Object({
  changedOrders: Type.Array(ChangedOrder),
  /** The dates that lost their meal because their new metro has no menu yet. */
  unplannedDates: Type.Array(LocalDate),
});
export type PlanChanges = Static<typeof PlanChanges>;

export const SavedPreferences = Type.Object({
  ...Preferences.properties,
  ...PlanChanges.properties,
});
export type SavedPreferences = Static<typeof SavedPreferences>;

export const SavedAddress = Type.Object({
  ...Address.properties,
  ...PlanChanges.properties,
});
export type SavedAddress = Static<typeof SavedAddress>;

export const SavedSchedule = Type.Object({
  ...Schedule.properties,
  ...PlanChanges.properties,
});
export type SavedSchedule = Static<typeof SavedSchedule>;
