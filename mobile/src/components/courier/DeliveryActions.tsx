import type { CourierOrder } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/base/AppText';
import { AppButton } from '@/components/forms/AppButton';
import { useCompleteDelivery, useStartDeliveries } from '@/hooks/useCourierRun';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermissionGuard } from '@/hooks/usePermission';
import { showErrorToast } from '@/store/toasts';
import { isAwaitingStart } from '@/utils/deliveryStates';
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
  const isOnline = useIsOnline();
  const startDeliveries = useStartDeliveries();
  const completeDelivery = useCompleteDelivery(order.id);
  const [isFailSheetVisible, setIsFailSheetVisible] = useState(false);
  const unstartedIds = stop.orders.filter(isAwaitingStart).map(({ id }) => id);
  const locationGuard = usePermissionGuard('location', () => {
    startDeliveries.mutateAsync(unstartedIds).catch(showErrorToast);
  });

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
            unstartedIds.length > 1
              ? `Start ${unstartedIds.length} deliveries`
              : 'Start delivery'
          }
          isLoading={startDeliveries.isPending}
          isDisabled={!isOnline}
          onPress={locationGuard.runAction}
        />
      ) : (
        <AppButton
          label="Mark delivered"
          isLoading={completeDelivery.isPending}
          isDisabled={!isOnline || !order.proofPhotoUrl}
          onPress={() =>
            completeDelivery
              .mutateAsync()
              .then(() => onFinished('delivered'), showErrorToast)
          }
        />
      )}
      <AppButton
        variant="outline"
        label="Couldn't deliver"
        isDisabled={!isOnline || completeDelivery.isPending}
        onPress={() => setIsFailSheetVisible(true)}
      />
      <PermissionSheet guard={locationGuard} />
      {isFailSheetVisible && (
        <FailDeliverySheet
          order={order}
          onFailed={() => onFinished('failed')}
          onClose={() => setIsFailSheetVisible(false)}
        />
      )}
    </>
  );
}
