import { REMINDER_LEAD_TIME_MS } from '@noonplate/contracts/constants';
import notifee, {
  AlarmType,
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';
import { colors } from '@/theme';
import type { LocalReminder, Push, PushMessage } from '../types';

const ID_PREFIX = 'reminder-';
/** The library rejects a timestamp that has passed by the time it is validated. */
const MIN_DELAY_MS = 1_000;

interface LocalReminders {
  replaceReminders: (reminders: LocalReminder[]) => Promise<void>;
  subscribeToOpens: Push['onMessage'];
}

async function scheduleReminders(reminders: LocalReminder[]): Promise<void> {
  // Also removes a displayed reminder, whose dish may be outdated. A foreground service is not affected.
  await notifee.cancelAllNotifications();
  if (reminders.length === 0) {
    return;
  }
  const channelId = await notifee.createChannel({
    id: 'reminders',
    name: 'Morning reminder',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  for (const { orderId, title, text, deviceTimeMs } of reminders) {
    if (deviceTimeMs < Date.now() + MIN_DELAY_MS) {
      continue;
    }
    await notifee.createTriggerNotification(
      {
        id: ID_PREFIX + orderId,
        title,
        body: text,
        android: {
          channelId,
          smallIcon: 'ic_notification',
          color: colors.brand,
          timeoutAfter: REMINDER_LEAD_TIME_MS,
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: deviceTimeMs,
        // Without the exact-alarm permission, the library sets an inexact alarm.
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      },
    );
  }
}

export function createLocalReminders(): LocalReminders {
  let listener: ((message: PushMessage) => void) | null = null;
  let pendingMessage: PushMessage | null = null;
  let lastOpenedId: string | undefined;
  let lastUpdate = Promise.resolve();

  function flushPendingMessage(): void {
    if (listener && pendingMessage) {
      listener(pendingMessage);
      pendingMessage = null;
    }
  }

  function handleOpen({ id, title = '', body = '' }: Notification = {}): void {
    // A cold start reports one press both as an event and as the initial notification.
    if (!id?.startsWith(ID_PREFIX) || id === lastOpenedId) {
      return;
    }
    lastOpenedId = id;
    pendingMessage = {
      kind: 'meal_reminder',
      orderId: id.slice(ID_PREFIX.length),
      title,
      text: body,
      isOpened: true,
    };
    flushPendingMessage();
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handleOpen(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => {
    handleEvent(event);
    return Promise.resolve();
  });

  return {
    // Updates run serially: an earlier one must not schedule after a later one has canceled.
    replaceReminders: reminders => {
      const runUpdate = (): Promise<void> => scheduleReminders(reminders);
      lastUpdate = lastUpdate.then(runUpdate, runUpdate);
      return lastUpdate;
    },
    subscribeToOpens: nextListener => {
      listener = nextListener;
      flushPendingMessage();
      void notifee
        .getInitialNotification()
        .then(initial => handleOpen(initial?.notification));
      return () => {
        listener = null;
      };
    },
  };
}
