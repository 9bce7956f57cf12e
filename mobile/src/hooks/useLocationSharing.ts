import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from '@/platform/PlatformContext';
import { startLocationSharing } from '@/services/locationSharing';
import { isOutForDelivery } from '@/utils/deliveryStates';
import { useCourierRun } from './useCourierRun';
import { usePermission } from './usePermission';
import { useHasTimePassed } from './useServerNow';

/** Shares an on-duty courier's position while any order is out for delivery, until `sharingEndsAt`. */
export function useLocationSharing(): void {
  const platform = usePlatform();
  const { status, requestPermission } = usePermission('location');
  const { data: run, refetch } = useCourierRun();
  const endTimeMs = run?.sharingEndsAt ? Date.parse(run.sharingEndsAt) : 0;
  const hasEnded = useHasTimePassed(endTimeMs);
  const isRequired =
    !hasEnded && run?.isOnDuty === true && run.items.some(isOutForDelivery);

  // After a relaunch, orders can be out for delivery while the status is unknown.
  useEffect(() => {
    if (isRequired && status === null) {
      void requestPermission();
    }
  }, [isRequired, status, requestPermission]);

  // A changed run must not restart the watch, which cannot start in the background.
  const getEndTimeMs = useEffectEvent(() => endTimeMs);
  // react-query does not poll in the background, where the last order can be reassigned.
  const refetchInBackground = useEffectEvent(() => {
    if (!focusManager.isFocused()) {
      void refetch({ cancelRefetch: false });
    }
  });

  useEffect(
    () =>
      isRequired && status === 'granted'
        ? startLocationSharing(platform, {
            getEndTimeMs: () => getEndTimeMs(),
            onPing: () => refetchInBackground(),
          })
        : undefined,
    [isRequired, status, platform],
  );
}
