import type { AdminOrder, CourierProgress } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useReassignOrder } from '@/hooks/useDispatch';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showErrorToast, showToast } from '@/store/toasts';
import { CourierPicker } from './CourierPicker';

export function ReassignSheet({
  order,
  onClose,
}: {
  order: AdminOrder;
  onClose: () => void;
}): ReactElement {
  const isOnline = useIsOnline();
  const reassign = useReassignOrder(order.id);
  const [selectedCourier, setSelectedCourier] = useState<CourierProgress>();
  const [previousCourierId] = useState(order.courierId);

  function assignCourier({ id, name }: CourierProgress): void {
    reassign.mutate(id, {
      onSuccess: () => {
        onClose();
        showToast({ tone: 'success', message: `Assigned to ${name}.` });
      },
      onError: showErrorToast,
    });
  }

  return (
    <ModalSheet
      isVisible
      title="Choose a courier"
      subtitle={`Order ${order.code} · ${order.customerName}`}
      isDismissible={!reassign.isPending}
      onClose={onClose}
      footer={
        <AppButton
          label="Assign order"
          isDisabled={!isOnline || !selectedCourier}
          isLoading={reassign.isPending}
          onPress={() => selectedCourier && assignCourier(selectedCourier)}
        />
      }>
      {order.state === 'out_for_delivery' && (
        <Notice
          tone="warning"
          message="This meal has left the kitchen, so the couriers will need to meet."
        />
      )}
      <CourierPicker
        metroId={order.metroId}
        excludedId={previousCourierId}
        value={selectedCourier}
        onChange={setSelectedCourier}
      />
    </ModalSheet>
  );
}
