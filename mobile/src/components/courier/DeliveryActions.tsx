import type { CourierOrder } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { AppButton } from '@/components/forms/AppButton';
import { useCourierQueue } from '@/hooks/useCourierQueue';
import { usePermissionGuard } from '@/hooks/usePermission';
import { isAwaitingStart } from '@/utils/deliveryStates';
import { getFreshPosition } from '@/utils/freshPosition';
import type { Stop } from '@/utils/stops';
import { FooterHint } from './FooterHint';
import { PermissionSheet } from './PermissionSheet';
import { StartButton } from './StartButton';

interface DeliveryActionsProps {
  stop: Stop;
  selectedOrder: CourierOrder;
  /** Called only when the camera permission is granted. */
  onOpenCamera: () => void;
  onDelivered: () => void;
}

/** Start applies to the whole stop; the other actions apply to `selectedOrder`. */
export function DeliveryActions({
  stop,
  selectedOrder,
  onOpenCamera,
  onDelivered,
}: DeliveryActionsProps): ReactElement {
  const queue = useCourierQueue();
  const cameraGuard = usePermissionGuard('camera', onOpenCamera);
  const unstartedOrders = stop.orders.filter(isAwaitingStart);
  const { code, customerName, proofPhotoUrl } = selectedOrder;
  const hasPhoto = !!proofPhotoUrl;

  async function markDelivered(): Promise<void> {
    await queue.enqueueAction([selectedOrder], {
      type: 'deliver',
      position: getFreshPosition(),
    });
    onDelivered();
  }

  if (unstartedOrders.length > 0) {
    return (
      <>
        <FooterHint text="Starting tells the customer and shares your location." />
        <StartButton
          label={
            unstartedOrders.length > 1
              ? `Start ${unstartedOrders.length} deliveries`
              : 'Start delivery'
          }
          orders={unstartedOrders}
        />
      </>
    );
  }
  return (
    <>
      {stop.orders.length > 1 && (
        <FooterHint text={`Selected: ${code} · ${customerName}`} />
      )}
      <AppButton
        variant={hasPhoto ? 'outline' : 'filled'}
        icon="camera"
        label={hasPhoto ? 'Retake photo' : 'Take photo'}
        onPress={cameraGuard.runAction}
      />
      <AppButton
        label="Mark delivered"
        isDisabled={!hasPhoto}
        onPress={markDelivered}
      />
      <PermissionSheet guard={cameraGuard} />
    </>
  );
}
