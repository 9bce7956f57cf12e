import { useEffect } from 'react';
import { usePlatform } from '@/platform/PlatformContext';
import { startLocationSharing } from '@/services/locationSharing';
import { isOutForDelivery } from '@/utils/deliveryStates';
import { useCourierRun } from './useCourierRun';
import { usePermission } from './usePermission';

/** Shares the courier's position while any order of the run is out for delivery. */
export function useLocationSharing(): void {
  const platform = usePlatform();
  const { status, requestPermission } = usePermission('location');
  const isRequired = useCourierRun().data?.items.some(isOutForDelivery);

  // After a relaunch, orders can be out for delivery while the status is unknown.
  useEffect(() => {
    if (isRequired && status === null) {
      void requestPermission();
    }
  }, [isRequired, status, requestPermission]);

  useEffect(
    () =>
      isRequired && status === 'granted'
        ? startLocationSharing(platform)
        : undefined,
    [isRequired, status, platform],
  );
}
