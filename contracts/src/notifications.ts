import Type, { type Static } from 'typebox';
import { Id, Instant, Nullable } from './common';
import {
  LIMITS,
  NOTIFICATION_KINDS,
  type NotificationCategory,
} from './constants';

export const DeviceRequest = Type.Object({
  token: Type.String({
    maxLength: LIMITS.deviceTokenLength,
    pattern: '^[!-~]+$',
  }),
});
export type DeviceRequest = Static<typeof DeviceRequest>;

export const Notification = Type.Object({
  id: Id,
  userId: Id,
  kind: Type.Enum(NOTIFICATION_KINDS),
  orderId: Nullable(Id),
  title: Type.String(),
  text: Type.String(),
  sentAt: Instant,
  read: Type.Boolean(),
  /** Whether the user's current toggles mute pushes of this kind. */
  isMuted: Type.Boolean(),
});
export type Notification = Static<typeof Notification>;

/** Selects the user's notifications that match every given field. */
export const NotificationFilter = Type.Partial(
  Type.Object({
    id: Id,
    maxId: Id,
    kind: Type.Enum(NOTIFICATION_KINDS),
    orderId: Id,
  }),
);
export type NotificationFilter = Static<typeof NotificationFilter>;

export const UnreadCount = Type.Object({ unreadCount: Type.Integer() });
export type UnreadCount = Static<typeof UnreadCount>;

/** Whether each category is pushed. */
export const NotificationSettings = Type.Object({
  reminders: Type.Boolean(),
  orderUpdates: Type.Boolean(),
  deliveryUpdates: Type.Boolean(),
} satisfies Record<NotificationCategory, unknown>);
export type NotificationSettings = Static<typeof NotificationSettings>;

export const NotificationSettingsRequest = Type.Partial(NotificationSettings);
