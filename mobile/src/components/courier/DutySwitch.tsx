import { type ReactElement, useState } from 'react';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { ConfirmSheet } from '@/components/modals/ConfirmSheet';
import { useDutyDisabledReason } from '@/hooks/useCourierQueue';
import { useUpdateDuty } from '@/hooks/useCourierRun';
import { useClearPackedOrders } from '@/hooks/usePackedOrders';
import { useRunNotifications } from '@/hooks/useRunNotifications';
import { showErrorToast } from '@/store/toasts';
import type { Run } from '@/types/courierQueue';
import { isInProgress, isOutForDelivery } from '@/utils/deliveryStates';
import { getStopStatus, groupStops } from '@/utils/stops';
import { formatCount } from '@/utils/text';

function formatOffDutyEffects({ items }: Run): string {
  const unstartedCount = groupStops(items).filter(
    ({ orders }) => getStopStatus(orders) === 'ready',
  ).length;
  return [
    unstartedCount > 0 &&
      `${formatCount(unstartedCount, 'stop')} you haven't started will go back to dispatch. If you've packed those meals, return them to the kitchen.`,
    items.some(isOutForDelivery) &&
      "You'll still need to finish what's on the way, and customers won't see your location.",
  ]
    .filter(Boolean)
    .join(' ');
}

export function DutySwitch({ run }: { run: Run }): ReactElement {
  const disabledReason = useDutyDisabledReason(run);
  const updateDuty = useUpdateDuty();
  const runChanges = useRunNotifications(run, 'run_updated');
  const [isConfirming, setIsConfirming] = useState(false);
  useClearPackedOrders(run);

  function handleChange(isOnDuty: boolean): void {
    if (!isOnDuty && run.items.some(isInProgress)) {
      updateDuty.reset();
      setIsConfirming(true);
    } else {
      updateDuty.mutate(isOnDuty, { onError: error => showErrorToast(error) });
    }
  }

  function handleStopsReturned(): void {
    setIsConfirming(false);
    runChanges.markRead();
  }

  return (
    <>
      <SwitchRow
        icon="truck"
        title={run.isOnDuty ? 'On duty' : 'Off duty'}
        subtitle={
          disabledReason ??
          (run.isOnDuty ? 'You can get new stops' : "You won't get new stops")
        }
        value={run.isOnDuty}
        isDisabled={!!disabledReason || updateDuty.isPending}
        onChange={handleChange}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Go off duty with stops left?"
        message={formatOffDutyEffects(run)}
        confirmLabel="Go off duty"
        cancelLabel="Stay on duty"
        requiresConnection
        isLoading={updateDuty.isPending}
        error={updateDuty.error}
        onConfirm={() =>
          updateDuty.mutate(false, { onSuccess: handleStopsReturned })
        }
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
