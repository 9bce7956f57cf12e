import { atom, useAtomValue } from 'jotai';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useToday, useWeek } from '@/hooks/useDays';
import { useNotificationSettings } from '@/hooks/useNotificationSettings';
import { usePushRegistration } from '@/hooks/usePushNotifications';
import { useSession } from '@/hooks/useSession';
import { usePlatform } from '@/platform/PlatformContext';
import type { LocalReminder } from '@/platform/types';
import { clockOffsetMsAtom } from '@/store/serverClock';
import { reportUnexpectedError } from '@/utils/errors';
import { buildReminders } from '@/utils/reminders';

const NO_REMINDERS: LocalReminder[] = [];
const OFFSET_STEP_MS = 10_000;

// Network latency changes the exact offset with every response.
const roundedOffsetMsAtom = atom(
  get =>
    Math.trunc(get(clockOffsetMsAtom) / OFFSET_STEP_MS) * OFFSET_STEP_MS || 0,
);

function ScheduledReminders({
  reminders,
}: {
  reminders: LocalReminder[];
}): null {
  const { push, crashReporter } = usePlatform();
  // No cleanup: Android unmounts the app with its activity, and the reminders must outlive it.
  useEffect(() => {
    push
      .replaceReminders?.(reminders)
      .catch((error: unknown) => reportUnexpectedError(crashReporter, error));
  }, [push, crashReporter, reminders]);
  return null;
}

function CustomerReminders(): ReactNode {
  const todayOrder = useToday().data?.order;
  const days = useWeek().data?.days;
  const isEnabled = useNotificationSettings().data?.reminders;
  const permission = usePushRegistration().data?.permission;
  const clockOffsetMs = useAtomValue(roundedOffsetMsAtom);

  const reminders = useMemo(() => {
    if (isEnabled === false || (permission && permission !== 'granted')) {
      return NO_REMINDERS;
    }
    // The scheduled reminders stay until every input has loaded.
    return isEnabled && permission && days && todayOrder !== undefined
      ? buildReminders(
          [todayOrder, ...days.map(day => day.order)],
          clockOffsetMs,
        )
      : null;
  }, [isEnabled, permission, todayOrder, days, clockOffsetMs]);

  return reminders && <ScheduledReminders reminders={reminders} />;
}

/** Synchronizes the device's morning reminders with the plan, for a `Push` that schedules them locally. */
export function ReminderScheduler(): ReactNode {
  const { push } = usePlatform();
  const user = useSession()?.user;
  if (!push.replaceReminders) {
    return null;
  }
  return user?.role === 'customer' && user.onboardingStep === null ? (
    <CustomerReminders />
  ) : (
    <ScheduledReminders reminders={NO_REMINDERS} />
  );
}
