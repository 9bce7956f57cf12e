import type { AdminOrder, CourierProgress } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { ChoiceTile } from '@/components/forms/ChoiceTile';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useDispatchSummary, useReassignOrder } from '@/hooks/useDispatch';
import { showErrorToast, showToast } from '@/store/toasts';
import { sizes, spacing } from '@/theme';
import { formatCount } from '@/utils/text';

export function ReassignSheet({
  order,
  onClose,
}: {
  order: AdminOrder;
  onClose: () => void;
}): ReactElement {
  const summaryQuery = useDispatchSummary(order.metroId);
  const reassign = useReassignOrder(order.id);
  const [selectedCourier, setSelectedCourier] = useState<CourierProgress>();
  const [previousCourierId] = useState(order.courierId);
  const couriers =
    summaryQuery.data?.couriers.filter(
      ({ id, isOnDuty }) => isOnDuty && id !== previousCourierId,
    ) ?? [];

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
      onClose={onClose}
      footer={
        <AppButton
          label="Assign order"
          isDisabled={!selectedCourier}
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
      <QueryView query={summaryQuery}>
        {() =>
          couriers.length === 0 ? (
            <Notice message="No other courier is on duty. Put one on duty in Dispatch first." />
          ) : (
            <View
              role="radiogroup"
              aria-label="Courier"
              style={styles.couriers}>
              {couriers.map(courier => (
                <ChoiceTile
                  key={courier.id}
                  role="radio"
                  label={`${courier.name} · ${formatCount(courier.orderCount - courier.finishedCount, 'order')} left`}
                  isSelected={courier.id === selectedCourier?.id}
                  onPress={() => setSelectedCourier(courier)}
                  style={styles.courier}
                />
              ))}
            </View>
          )
        }
      </QueryView>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  couriers: { gap: spacing.sm },
  courier: { minHeight: sizes.control },
});
