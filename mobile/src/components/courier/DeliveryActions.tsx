import type { CourierOrder } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { AppButton } from '@/components/forms/AppButton';
import { useCourierQueue } from '@/hooks/useCourierQueue';
import { usePermissionGuard } from '@/hooks/usePermission';
import { isAwaitingStart } from '@/utils/deliveryStates';
import { getFreshPosition } from '@/utils/freshPosition';
import { type Stop, summarizeOrders } from '@/utils/stops';
import { FooterHint } from './FooterHint';
import { PermissionSheet } from './PermissionSheet';
import { StartButton } from './StartButton';

interface DeliveryActionsProps {
  stop: Stop;
  selectedOrders: CourierOrder[];
  /** Called only when the camera permission is granted. */
  onOpenCamera: () => void;
  onDelivered: () => void;
}

/** Start applies to the whole stop; the other actions apply to `selectedOrders`. */
export function DeliveryActions({
  stop,
  selectedOrders,
  onOpenCamera,
  onDelivered,
}: DeliveryActionsProps): ReactElement {
  const queue = useCourierQueue();
  const cameraGuard = usePermissionGuard('camera', onOpenCamera);
  const unstartedOrders = stop.orders.filter(isAwaitingStart);
  const selectedCount = selectedOrders.length;
  const hasPhotos =
    selectedCount > 0 && selectedOrders.every(order => order.proofPhotoUrl);
  const { code, customerName } = summarizeOrders(selectedOrders);

  async function markDelivered(): Promise<void> {
    await queue.enqueueAction(selectedOrders, {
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
        <FooterHint
          text={
            selectedCount > 0
              ? `Selected: ${code} · ${customerName}`
              : 'Select the orders that you leave here.'
          }
        />
      )}
      <AppButton
        variant={hasPhotos ? 'outline' : 'filled'}
        icon="camera"
        label={hasPhotos ? 'Retake photo' : 'Take photo'}
        isDisabled={selectedCount === 0}
        onPress={cameraGuard.runAction}
      />
      <AppButton
        label={
          selectedCount > 1
            ? `Mark ${selectedCount} delivered`
            : 'Mark delivered'
        }
        isDisabled={!hasPhotos}
        onPress={markDelivered}
      />
      <PermissionSheet guard={cameraGuard} />
    </>
  );
}
