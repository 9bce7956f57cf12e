import Type, { type Static } from 'typebox';
import { Id, Instant, LocalDate, LocalTime, Nullable } from './common';
import { ADMIN_ACTIONS } from './constants';

export const AdminLogEntry = Type.Object({
  id: Id,
  action: Type.Enum(ADMIN_ACTIONS),
  summary: Type.String(),
  note: Nullable(Type.String()),
  /** Null for a server command. */
  adminName: Nullable(Type.String()),
  /** The current name of the customer whose thread, order or refund the action concerns. */
  customerName: Nullable(Type.String()),
  createdAt: Instant,
  /** `createdAt` in the reader's zone. */
  date: LocalDate,
  localTime: LocalTime,
});
export type AdminLogEntry = Static<typeof AdminLogEntry>;
