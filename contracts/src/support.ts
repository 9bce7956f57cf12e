import Type, { type Static } from 'typebox';
import {
  Id,
  Instant,
  LocalDate,
  LocalTime,
  Nullable,
  Page,
  PageQuery,
  RequiredText,
} from './common';
import {
  ALLERGENS,
  LIMITS,
  SUPPORT_LIMITS,
  SUPPORT_ROLES,
  SUPPORT_STATUSES,
  SUPPORT_TOPICS,
} from './constants';
import { Order } from './orders';

export const SupportMessage = Type.Object({
  id: Id,
  threadId: Id,
  /** The thread's customer, also on an agent's message. */
  userId: Id,
  fromRole: Type.Enum(SUPPORT_ROLES),
  isAutomatic: Type.Boolean(),
  text: Type.String(),
  orderId: Nullable(Id),
  orderCode: Nullable(Type.String()),
  createdAt: Instant,
  /** `createdAt` in the reader's zone. */
  date: LocalDate,
  localTime: LocalTime,
});
export type SupportMessage = Static<typeof SupportMessage>;

export const SupportThreadSummary = Type.Object({
  id: Id,
  userId: Id,
  customerName: Type.String(),
  topic: Type.Enum(SUPPORT_TOPICS),
  status: Type.Enum(SUPPORT_STATUSES),
  statusChangedAt: Instant,
  isUrgent: Type.Boolean(),
  /** Whether the customer has yet to read an agent's message. */
  hasUnreadReply: Type.Boolean(),
  /** The most recently attached order. */
  orderId: Nullable(Id),
  orderCode: Nullable(Type.String()),
  /** The latest message that is not automatic. */
  lastMessage: SupportMessage,
});
export type SupportThreadSummary = Static<typeof SupportThreadSummary>;

export const SupportThread = Type.Object({
  ...SupportThreadSummary.properties,
  /** Oldest first. */
  messages: Type.Array(SupportMessage),
});
export type SupportThread = Static<typeof SupportThread>;

/** `afterId` restricts `messages` to the later ones, for polling. */
export const SupportThreadQuery = Type.Object({ afterId: Type.Optional(Id) });

export const SupportReplyRequest = Type.Object({
  text: RequiredText(SUPPORT_LIMITS.textLength),
});

export const SupportMessageRequest = Type.Object({
  ...SupportReplyRequest.properties,
  orderId: Type.Optional(Id),
});
export type SupportMessageRequest = Static<typeof SupportMessageRequest>;

export const SupportThreadRequest = Type.Object({
  ...SupportMessageRequest.properties,
  topic: Type.Optional(Type.Enum(SUPPORT_TOPICS)),
});
export type SupportThreadRequest = Static<typeof SupportThreadRequest>;

export const SupportInboxQuery = Type.Object({
  ...PageQuery.properties,
  status: Type.Optional(Type.Enum(SUPPORT_STATUSES)),
  /** Part of a customer's name or email. It replaces `status`. */
  search: Type.Optional(Type.String({ maxLength: LIMITS.searchLength })),
});
export type SupportInboxQuery = Static<typeof SupportInboxQuery>;

/** Waiting times are measured against `serverTime`. */
export const SupportInbox = Type.Object({
  ...Page(SupportThreadSummary).properties,
  serverTime: Instant,
});
export type SupportInbox = Static<typeof SupportInbox>;

export const OrderCreditRequest = Type.Object({
  amountCents: Type.Integer({ minimum: 1 }),
});

export const SupportCreditRequest = Type.Object({
  orderId: Id,
  ...OrderCreditRequest.properties,
});
export type SupportCreditRequest = Static<typeof SupportCreditRequest>;

/** `lastMessageId` is the `lastMessage` that the caller saw, so that a later one is neither marked read nor closed. */
export const SupportSeenRequest = Type.Object({ lastMessageId: Id });

export const SupportCardCharge = Type.Object({
  id: Id,
  date: LocalDate,
  amountCents: Type.Integer(),
  status: Type.Enum(['paid', 'pending', 'refunded', 'failed']),
  /** Null for a top-up. */
  orderCode: Nullable(Type.String()),
});
export type SupportCardCharge = Static<typeof SupportCardCharge>;

export const SupportCustomer = Type.Object({
  email: Type.String(),
  phone: Nullable(Type.String()),
  allergens: Type.Array(Type.Enum(ALLERGENS)),
  otherAllergies: Type.Array(Type.String()),
  cashCents: Type.Integer(),
  /** The attached order, or else that of the date of the customer's latest message. */
  order: Nullable(Order),
  /** The latest charges, newest first. */
  cardCharges: Type.Array(SupportCardCharge),
});
export type SupportCustomer = Static<typeof SupportCustomer>;
