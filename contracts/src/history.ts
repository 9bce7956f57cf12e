import Type, { type Static } from 'typebox';
import { LocalDate, PageQuery } from './common';
import { Dish } from './dishes';
import { Order } from './orders';

/** `cursor` is the date of the previous page's last order. */
export const HistoryQuery = Type.Object({
  ...PageQuery.properties,
  cursor: Type.Optional(LocalDate),
});
export type HistoryQuery = Static<typeof HistoryQuery>;

export const ReorderOptions = Type.Object({
  /** The current recipe and price, which can differ from a past order's snapshot. */
  dish: Dish,
  isEligible: Type.Boolean(),
  /** The open orders that a swap to `dish` would succeed for, earliest first. */
  orders: Type.Array(Order),
});
export type ReorderOptions = Static<typeof ReorderOptions>;
