import Type, { type Static } from 'typebox';
import { Id, LocalDate, Nullable } from './common';
import { DELIVERY_PROBLEMS, ORDER_STATES } from './constants';

export const DailyTotal = Type.Object({
  date: LocalDate,
  /** Paid orders, including those that failed later. */
  orderCount: Type.Integer(),
  /** Subtotals of the paid orders, less their refunds and credits. */
  revenueCents: Type.Integer(),
  /** Refunds and credits of the paid orders. */
  refundedCents: Type.Integer(),
  /** Includes the orders whose payment failed. */
  failedCount: Type.Integer(),
  deliveredCount: Type.Integer(),
  onTimeCount: Type.Integer(),
  ratingCount: Type.Integer(),
  starSum: Type.Integer(),
});
export type DailyTotal = Static<typeof DailyTotal>;

export const JobLag = Type.Object({
  name: Type.String(),
  /** Time since the next poll was due. Null for a job that has never succeeded. */
  lagSeconds: Nullable(Type.Integer()),
});
export type JobLag = Static<typeof JobLag>;

export const MetroAttention = Type.Object({
  unassignedCount: Type.Integer(),
  lateCount: Type.Integer(),
  /** The couriers for whom `isPickupOverdue` is true. */
  overduePickupCount: Type.Integer(),
  missingMenuDates: Type.Array(LocalDate),
  /** No courier is on duty, and an order's cutoff is at most an hour ahead. */
  needsCourier: Type.Boolean(),
});
export type MetroAttention = Static<typeof MetroAttention>;

/** Every field outside `MetroAttention` covers all metros. */
export const Attention = Type.Object({
  ...MetroAttention.properties,
  /** The 10 newest unanswered reports that still accept a reply. */
  openReports: Type.Array(
    Type.Object({
      id: Id,
      orderId: Id,
      orderCode: Type.String(),
      courierName: Type.String(),
      problem: Type.Enum(DELIVERY_PROBLEMS),
    }),
  ),
  /** Waiting support threads that are urgent, and those that are not. */
  urgentThreadCount: Type.Integer(),
  nonUrgentThreadCount: Type.Integer(),
  lateJobs: Type.Array(JobLag),
  unknownPaymentCount: Type.Integer(),
  undeliverableMessageCount: Type.Integer(),
  manualRefundCount: Type.Integer(),
});
export type Attention = Static<typeof Attention>;

export const Overview = Type.Object({
  /** The metro's current date. */
  date: LocalDate,
  /** 14 dates, ending with `date`. */
  days: Type.Array(DailyTotal),
  /** Today's states that have an order. */
  stateCounts: Type.Array(
    Type.Object({ state: Type.Enum(ORDER_STATES), orderCount: Type.Integer() }),
  ),
  attention: Attention,
  chefs: Type.Array(Type.Object({ name: Type.String(), email: Type.String() })),
});
export type Overview = Static<typeof Overview>;

export const UnknownPayment = Type.Object({
  id: Id,
  /** Null for a top-up. */
  orderId: Nullable(Id),
  customerName: Type.String(),
  amountCents: Type.Integer(),
  /** Identifies the charge at the gateway. */
  idempotencyKey: Type.String(),
  /** The charge is no longer sent, and is refunded if it appears. */
  isAbandoned: Type.Boolean(),
});
export type UnknownPayment = Static<typeof UnknownPayment>;

export const UndeliverableMessage = Type.Object({
  id: Id,
  channel: Type.Enum(['push', 'mail', 'sms']),
  recipient: Nullable(Type.String()),
  title: Type.String(),
  ageDays: Type.Integer(),
});
export type UndeliverableMessage = Static<typeof UndeliverableMessage>;

/** Applies to the undeliverable messages in the inclusive id range. */
export const ResolveMessagesRequest = Type.Object({
  action: Type.Enum(['retry', 'discard']),
  minId: Type.Optional(Id),
  maxId: Id,
});
export type ResolveMessagesRequest = Static<typeof ResolveMessagesRequest>;

export const PayoutRequest = Type.Object({
  source: Type.Enum(['account_deletion', 'late_charge']),
  /** The id of the deleted user or of the rejected refund. */
  sourceId: Id,
  /** Must equal the outstanding amount. */
  amountCents: Type.Integer({ minimum: 1 }),
});
export type PayoutRequest = Static<typeof PayoutRequest>;

export const ManualRefund = Type.Object({
  ...PayoutRequest.properties,
  customerId: Id,
  customerName: Type.String(),
  /** A charge that identifies the customer at the gateway. */
  chargeId: Nullable(Type.String()),
  /** The code that the deletion mail asks the customer to quote. Null for a late charge. */
  payoutReference: Nullable(Type.String()),
});
export type ManualRefund = Static<typeof ManualRefund>;
