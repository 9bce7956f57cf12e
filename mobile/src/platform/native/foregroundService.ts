import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from 'react-native-notify-kit';
import { reportUnexpectedError } from '@/utils/errors';
import { colors } from '@/theme';
import type { CrashReporter, Unsubscribe } from '../types';

async function displayServiceNotification(): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'location-sharing',
    name: 'Location sharing',
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: 'location-sharing',
    title: 'Sharing your location',
    body: 'Customers can follow their meal until your last delivery.',
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      ongoing: true,
      smallIcon: 'ic_notification',
      color: colors.brand,
      pressAction: { id: 'default' },
    },
  });
}

/**
 * Android only. Returns the function that starts the service; Android 14 requires a visible app
 * and a granted location permission at that call.
 */
export function registerLocationService(
  crashReporter: CrashReporter,
): () => Unsubscribe {
  let isRunning = false;
  let lastOperation = Promise.resolve();
  let finishTask: (() => void) | undefined;

  // Operations run serially, so a stop cannot precede its start.
  function enqueueOperation(operation: () => Promise<void>): void {
    lastOperation = lastOperation
      .then(operation)
      .catch((error: unknown) => reportUnexpectedError(crashReporter, error));
  }

  // React Native suspends timers in the background unless a headless task, such as this, is pending.
  notifee.registerForegroundService(async () => {
    if (isRunning) {
      await new Promise<void>(resolve => {
        finishTask = resolve;
      });
    }
  });

  return () => {
    enqueueOperation(() => {
      isRunning = true;
      return displayServiceNotification();
    });
    return () =>
      enqueueOperation(() => {
        isRunning = false;
        finishTask?.();
        return notifee.stopForegroundService();
      });
  };
}
