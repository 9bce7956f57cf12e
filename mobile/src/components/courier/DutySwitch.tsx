import { type ReactElement, useState } from 'react';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { ConfirmSheet } from '@/components/modals/ConfirmSheet';
import { usePendingSummary } from '@/hooks/useCourierQueue';
import { useUpdateDuty } from '@/hooks/useCourierRun';
import { useIsOnline } from '@/hooks/useIsOnline';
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
      `${formatCount(unstartedCount, 'stop')} you haven't started will go back to dispatch.`,
    items.some(isOutForDelivery) &&
      "You'll still need to finish what's on the way, and customers won't see your location.",
  ]
    .filter(Boolean)
    .join(' ');
}

export function DutySwitch({ run }: { run: Run }): ReactElement {
  const isOnline = useIsOnline();
  const updateDuty = useUpdateDuty();
  const [isConfirming, setIsConfirming] = useState(false);
  // The server would reassign a stop whose Start is still queued.
  const isAwaitingQueue = usePendingSummary() !== '' && run.isOnDuty;

  function getSubtitle(): string {
    if (!isOnline) {
      return 'Reconnect to change this';
    }
    if (isAwaitingQueue) {
      return 'Sending your updates…';
    }
    return run.isOnDuty ? 'You can get new stops' : "You won't get new stops";
  }

  function handleChange(isOnDuty: boolean): void {
    if (!isOnDuty && run.items.some(isInProgress)) {
      updateDuty.reset();
      setIsConfirming(true);
    } else {
      updateDuty.mutate(isOnDuty, { onError: error => showErrorToast(error) });
    }
  }

  return (
    <>
      <SwitchRow
        icon="truck"
        title={run.isOnDuty ? 'On duty' : 'Off duty'}
        subtitle={getSubtitle()}
        value={run.isOnDuty}
        isDisabled={!isOnline || isAwaitingQueue || updateDuty.isPending}
        onChange={handleChange}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Go off duty with stops left?"
        message={formatOffDutyEffects(run)}
        confirmLabel="Go off duty"
        cancelLabel="Stay on duty"
        isLoading={updateDuty.isPending}
        error={updateDuty.error}
        onConfirm={() =>
          updateDuty.mutate(false, { onSuccess: () => setIsConfirming(false) })
        }
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
