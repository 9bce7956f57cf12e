import type { ReactElement } from 'react';
import { AppButton } from '@/components/forms/AppButton';
import { useDutyDisabledReason } from '@/hooks/useCourierQueue';
import { useUpdateDuty } from '@/hooks/useCourierRun';
import { showErrorToast } from '@/store/toasts';
import type { Run } from '@/types/courierQueue';

/** For a `run` without open orders, which needs no confirmation. */
export function EndDutyButton({ run }: { run: Run }): ReactElement {
  const updateDuty = useUpdateDuty();
  const disabledReason = useDutyDisabledReason(run);
  return (
    <AppButton
      label="Go off duty"
      isDisabled={!!disabledReason}
      isLoading={updateDuty.isPending}
      onPress={() =>
        updateDuty.mutate(false, { onError: error => showErrorToast(error) })
      }
    />
  );
}
