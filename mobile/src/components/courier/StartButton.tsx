import type { CourierOrder } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { AppButton } from '@/components/forms/AppButton';
import { ConfirmSheet } from '@/components/modals/ConfirmSheet';
import { useCourierQueue } from '@/hooks/useCourierQueue';
import { usePermissionGuard } from '@/hooks/usePermission';
import { getServerNowMs } from '@/store/serverClock';
import { formatLocalTime, toLocalTime } from '@/utils/localTime';
import { PermissionSheet } from './PermissionSheet';

const EARLY_START_THRESHOLD_MS = 30 * 60_000;

interface StartButtonProps {
  label: string;
  orders: CourierOrder[];
  /** A start that is long before this order's `pickupLocalTime` needs a confirmation. */
  pickupOrder?: CourierOrder;
  onStarted?: () => void;
}

function isEarlyStart({ address, pickupLocalTime }: CourierOrder): boolean {
  // Both instants are compared, because the later one wraps at midnight.
  return [0, EARLY_START_THRESHOLD_MS].every(
    offsetMs =>
      toLocalTime(
        new Date(getServerNowMs() + offsetMs).toISOString(),
        address.timezone,
      ) < pickupLocalTime,
  );
}

/** Starts `orders` once the location permission is granted. */
export function StartButton({
  label,
  orders,
  pickupOrder,
  onStarted,
}: StartButtonProps): ReactElement {
  const queue = useCourierQueue();
  const [isConfirming, setIsConfirming] = useState(false);
  const locationGuard = usePermissionGuard('location', () =>
    pickupOrder && isEarlyStart(pickupOrder)
      ? setIsConfirming(true)
      : startOrders(),
  );

  function startOrders(): void {
    void queue.enqueueAction(orders, { type: 'start' });
    onStarted?.();
  }

  return (
    <>
      <AppButton label={label} onPress={locationGuard.runAction} />
      <PermissionSheet guard={locationGuard} />
      {pickupOrder && (
        <ConfirmSheet
          isVisible={isConfirming}
          title="Leaving early?"
          message={`This trip leaves at ${formatLocalTime(pickupOrder.pickupLocalTime)}. Starting tells customers that their meal is on the way, and can't be undone.`}
          confirmLabel="Start now"
          cancelLabel="Not yet"
          onConfirm={startOrders}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
