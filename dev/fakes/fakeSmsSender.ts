import type { Database } from '@noonplate/server/database/connection';
import type { Clock, SmsSender } from '@noonplate/server/providers/types';
import { logMessage } from './messageLog';

/** Adds each SMS to the message log, which the dev panel shows. */
export function createFakeSmsSender(
  database: Database,
  clock: Clock,
): SmsSender {
  return {
    send: ({ to, ...content }) =>
      logMessage(database, {
        channel: 'sms',
        orderId: null,
        title: '',
        recipient: to,
        deviceTokens: [],
        sentAt: clock.now(),
        ...content,
      }),
  };
}
