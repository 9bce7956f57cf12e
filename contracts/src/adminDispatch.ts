import Type, { type Static } from 'typebox';
import { Id, LocalDate, LocalTime, Nullable, PageQuery } from './common';
import {
  ADMIN_ORDER_FILTERS,
  COURIER_FAIL_REASONS,
  DELIVERY_PROBLEMS,
  DISPATCH_REPLIES,
  LIMITS,
  ORDER_STATES,
} from './constants';
import { CourierRun } from './courier';
import { Order } from './orders';

export const CourierProgress = Type.Object({
  id: Id,
  name: Type.String(),
  phone: Nullable(Type.String()),
  /** True until the courier accepts the invitation, which going on duty requires. */
  isInvited: Type.Boolean(),
  isOnDuty: Type.Boolean(),
  orderCount: Type.Integer(),
  /** Delivered or failed. */
  finishedCount: Type.Integer(),
  lateCount: Type.Integer(),
  /** No order is out, none was delivered for 30 minutes, and the next stop's planned time is at least 10 minutes past. */
  isPickupOverdue: Type.Boolean(),
});
export type CourierProgress = Static<typeof CourierProgress>;

export const DispatchSummary = Type.Object({
  couriers: Type.Array(CourierProgress),
  unassignedCount: Type.Integer(),
  lateCount: Type.Integer(),
  /** The orders that stopping deliveries ends: today's unfinished ones past their cutoff, without a proof photo. */
  undeliveredCount: Type.Integer(),
});
export type DispatchSummary = Static<typeof DispatchSummary>;

export const AdminRun = Type.Object({
  ...CourierRun.properties,
  /** The orders that a handover moves: those of departed trips that are unfinished and have no proof photo. */
  carriedOrderCount: Type.Integer(),
});
export type AdminRun = Static<typeof AdminRun>;

export const AdminOrderQuery = Type.Object({
  ...PageQuery.properties,
  /** Defaults to the metro's current date. */
  date: Type.Optional(LocalDate),
  /** `complaint` matches a rating of 1 or 2 stars, and an order that its customer attached to a support message. */
  filter: Type.Optional(Type.Enum(ADMIN_ORDER_FILTERS)),
  /** An order code, or part of a customer's name or email. It replaces `date` and `filter`. */
  search: Type.Optional(Type.String({ maxLength: LIMITS.searchLength })),
});
export type AdminOrderQuery = Static<typeof AdminOrderQuery>;

export const AdminOrderSummary = Type.Object({
  ...Type.Pick(Order, [
    'id',
    'code',
    'date',
    'state',
    'address',
    'failReason',
    'refundedCents',
  ]).properties,
  customerName: Type.String(),
  courierName: Nullable(Type.String()),
  isLate: Type.Boolean(),
});
export type AdminOrderSummary = Static<typeof AdminOrderSummary>;

export const AdminOrder = Type.Object({
  ...Order.properties,
  metroId: Id,
  customerName: Type.String(),
  /** Null for a deleted account. */
  customerEmail: Nullable(Type.String()),
  customerPhone: Nullable(Type.String()),
  courierName: Nullable(Type.String()),
  courierPhone: Nullable(Type.String()),
  /** The latest support thread in which the customer attached the order. */
  threadId: Nullable(Id),
  plannedLocalTime: Nullable(LocalTime),
  isLate: Type.Boolean(),
  canReassign: Type.Boolean(),
  canFail: Type.Boolean(),
  /** The order's courier has reported on it, and it is unfinished or, for `cannot_continue`, its run is. */
  canReply: Type.Boolean(),
  /** Oldest first. */
  reports: Type.Array(
    Type.Object({
      id: Id,
      courierName: Type.String(),
      problem: Type.Enum(DELIVERY_PROBLEMS),
      localTime: LocalTime,
      reply: Nullable(Type.Enum(DISPATCH_REPLIES)),
    }),
  ),
  /** Oldest first. `actorName` is null for a job. */
  timeline: Type.Array(
    Type.Object({
      state: Type.Enum(ORDER_STATES),
      date: LocalDate,
      localTime: LocalTime,
      actorName: Nullable(Type.String()),
    }),
  ),
});
export type AdminOrder = Static<typeof AdminOrder>;

export const FailOrderRequest = Type.Object({
  reason: Type.Enum(COURIER_FAIL_REASONS),
});
export const DispatchReplyRequest = Type.Object({
  reply: Type.Enum(DISPATCH_REPLIES),
});
export const ReassignRequest = Type.Object({ courierId: Id });
