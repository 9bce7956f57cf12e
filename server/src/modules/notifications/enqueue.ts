import type { NotificationKind } from '@noonplate/contracts';
import type {
  LineItem,
  MessageChannel,
  MessageKind,
} from '../../database/columnTypes';
import type { Transaction } from '../../database/transaction';
import { CATEGORY_BY_KIND } from './notificationKinds';
import { insertNotifications } from './notificationRepository';
import { insertOutboxMessages } from './outboxRepository';

export interface NewNotification {
  userId: string;
  kind: NotificationKind;
  orderId: string | null;
  title: string;
  text: string;
  /** From this instant the push is dropped unsent. */
  expiresAt?: Date;
}

/** `recipient` is an email address or an E.164 number. Mail without it goes to the user's email. */
type MessageDestination =
  | { channel: 'mail' | 'sms'; recipient: string; userId: string | null }
  | { channel: 'mail'; userId: string };

export type NewMessage = MessageDestination & {
  kind: MessageKind;
  orderId?: string;
  title: string;
  text: string;
  /** Mail shows these below `text`. */
  lineItems?: LineItem[];
  /** From this instant the message is dropped unsent. */
  expiresAt?: Date;
};

function getChannels(kind: NotificationKind): MessageChannel[] {
  return CATEGORY_BY_KIND[kind] === 'mandatory' ? ['push', 'mail'] : ['push'];
}

/** Stores notifications for the in-app list and queues their delivery, in the transaction that causes them. */
export async function enqueueNotifications(
  transaction: Transaction,
  notifications: NewNotification[],
  now: Date,
): Promise<void> {
  await insertNotifications(
    transaction,
    notifications.map(({ userId, kind, orderId, title, text }) => ({
      userId,
      kind,
      orderId,
      title,
      text,
      sentAt: now,
    })),
  );
  await insertOutboxMessages(
    transaction,
    notifications.flatMap(notification =>
      getChannels(notification.kind).map(channel => ({
        ...notification,
        channel,
        dueAt: now,
        createdAt: now,
      })),
    ),
  );
}

/** Queues mail and SMS that have no entry in the in-app list. */
export function enqueueMessages(
  transaction: Transaction,
  messages: NewMessage[],
  now: Date,
): Promise<void> {
  return insertOutboxMessages(
    transaction,
    messages.map(message => ({
      ...message,
      lineItems: message.lineItems ? JSON.stringify(message.lineItems) : null,
      dueAt: now,
      createdAt: now,
    })),
  );
}
