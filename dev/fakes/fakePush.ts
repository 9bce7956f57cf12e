import type { Database } from '@noonplate/server/database/connection';
import type { Clock, Push } from '@noonplate/server/providers/types';
import { logMessage } from './messageLog';

/** Logs each push. The app's fake polls the log and delivers the pushes for its device. */
export function createFakePush(database: Database, clock: Clock): Push {
  return {
    send: (userId, kind, orderId, content) =>
      logMessage(database, {
        channel: 'push',
        userId,
        kind,
        orderId,
        recipient: null,
        sentAt: clock.now(),
        ...content,
      }),
  };
}
