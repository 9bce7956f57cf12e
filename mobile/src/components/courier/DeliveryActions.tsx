import type { CourierOrder } from '@noonplate/contracts';
import type { CourierFailReason } from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/base/AppText';
import { AppButton } from '@/components/forms/AppButton';
import { useCourierQueue } from '@/hooks/useCourierQueue';
import { usePermissionGuard } from '@/hooks/usePermission';
import { isAwaitingStart } from '@/utils/deliveryStates';
import { getFreshPosition } from '@/utils/freshPosition';
import type { Stop } from '@/utils/stops';
import { FailDeliverySheet } from './FailDeliverySheet';
import { PermissionSheet } from './PermissionSheet';

interface DeliveryActionsProps {
  stop: Stop;
  order: CourierOrder;
  onFinished: (outcome: 'delivered' | 'failed') => void;
}

/** Start applies to the whole stop; the other actions apply to `order`. */
export function DeliveryActions({
  stop,
  order,
  onFinished,
}: DeliveryActionsProps): ReactElement {
  const queue = useCourierQueue();
  const [isFailSheetVisible, setIsFailSheetVisible] = useState(false);
  const unstartedOrders = stop.orders.filter(isAwaitingStart);
  const locationGuard = usePermissionGuard('location', () => {
    void queue.enqueueAction(unstartedOrders, { type: 'start' });
  });

  async function markDelivered(): Promise<void> {
    await queue.enqueueAction([order], {
      type: 'deliver',
      position: getFreshPosition(),
    });
    onFinished('delivered');
  }

  async function markFailed(reason: CourierFailReason): Promise<void> {
    await queue.enqueueAction([order], { type: 'fail', reason });
    onFinished('failed');
  }

  return (
    <>
      {stop.orders.length > 1 && (
        <AppText
          aria-live="polite"
          variant="caption"
          color="textSecondary"
          align="center"
          numberOfLines={1}>
          Selected: {order.code} · {order.customerName}
        </AppText>
      )}
      {isAwaitingStart(order) ? (
        <AppButton
          label={
            unstartedOrders.length > 1
              ? `Start ${unstartedOrders.length} deliveries`
              : 'Start delivery'
          }
          onPress={locationGuard.runAction}
        />
      ) : (
        <AppButton
          label="Mark delivered"
          isDisabled={!order.proofPhotoUrl}
          onPress={markDelivered}
        />
      )}
      <AppButton
        variant="outline"
        label="Couldn't deliver"
        onPress={() => setIsFailSheetVisible(true)}
      />
      <PermissionSheet guard={locationGuard} />
      {isFailSheetVisible && (
        <FailDeliverySheet
          order={order}
          onConfirm={markFailed}
          onClose={() => setIsFailSheetVisible(false)}
        />
      )}
    </>
  );
}
