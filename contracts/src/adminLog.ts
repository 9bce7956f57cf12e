import Type, { type Static } from 'typebox';
import { Id, Instant, Nullable } from './common';
import { ADMIN_ACTIONS } from './constants';

export const AdminLogEntry = Type.Object({
  id: Id,
  action: Type.Enum(ADMIN_ACTIONS),
  summary: Type.String(),
  note: Nullable(Type.String()),
  /** Null for a server command. */
  adminName: Nullable(Type.String()),
  createdAt: Instant,
});
export type AdminLogEntry = Static<typeof AdminLogEntry>;
