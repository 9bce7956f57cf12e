import type { NotificationKind } from '@noonplate/contracts';
import type { MessageChannel, MessageKind } from '../../database/columnTypes';
import type { Transaction } from '../../database/transaction';
import {
  insertNotifications,
  insertOutboxMessages,
} from './notificationRepository';

export interface NewNotification {
  userId: string;
  kind: NotificationKind;
  orderId: string | null;
  title: string;
  text: string;
}

export interface NewMail {
  userId: string;
  kind: MessageKind;
  title: string;
  text: string;
}

const MAILED_KINDS: ReadonlySet<NotificationKind> = new Set(['payment_failed']);

function getChannels(kind: NotificationKind): MessageChannel[] {
  return MAILED_KINDS.has(kind) ? ['push', 'mail'] : ['push'];
}

/** Stores notifications for the in-app list and queues their delivery, in the transaction that causes them. */
export async function enqueueNotifications(
  transaction: Transaction,
  notifications: NewNotification[],
  now: Date,
): Promise<void> {
  await insertNotifications(
    transaction,
    notifications.map(notification => ({ ...notification, sentAt: now })),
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

export function enqueueMail(
  transaction: Transaction,
  mail: NewMail,
  now: Date,
): Promise<void> {
  return insertOutboxMessages(transaction, [
    { ...mail, channel: 'mail', dueAt: now, createdAt: now },
  ]);
}
