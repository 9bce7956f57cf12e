import { type ReactElement, useState } from 'react';
import { AppButton } from '@/components/forms/AppButton';
import { ConfirmSheet } from '@/components/modals/ConfirmSheet';
import { useStopDeliveries } from '@/hooks/useDispatch';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showToast } from '@/store/toasts';
import { formatCount } from '@/utils/text';

interface StopDeliveriesButtonProps {
  metro: { id: string; name: string };
  undeliveredCount: number;
}

export function StopDeliveriesButton({
  metro,
  undeliveredCount,
}: StopDeliveriesButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const stopDeliveries = useStopDeliveries(metro.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    setIsConfirming(false);
    stopDeliveries.reset();
  }

  return (
    <>
      {undeliveredCount > 0 && (
        <AppButton
          variant="text"
          icon="slash"
          label="Stop today's deliveries"
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        requiresConnection
        isVisible={isConfirming}
        title={`Stop today's deliveries in ${metro.name}?`}
        message="For a storm or a closed kitchen. Every undelivered order fails and is refunded in full, and we tell the customers and couriers. Later days stay as planned. This can't be undone."
        confirmLabel={`Stop and refund ${formatCount(undeliveredCount, 'order')}`}
        cancelLabel="Keep delivering"
        isLoading={stopDeliveries.isPending}
        error={stopDeliveries.error}
        onConfirm={() =>
          stopDeliveries.mutate(undefined, {
            onSuccess: () => {
              closeSheet();
              showToast({
                tone: 'success',
                message: "Today's deliveries are stopped and refunded.",
              });
            },
          })
        }
        onClose={closeSheet}
      />
    </>
  );
}
