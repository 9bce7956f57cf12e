import type { CourierProgress } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/base/AppText';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { ModalSheet } from '@/components/modals/ModalSheet';
import {
  useCarriedOrderCount,
  useHandOverRun,
  useUpdateCourierDuty,
} from '@/hooks/useDispatch';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showErrorToast, showToast } from '@/store/toasts';
import { formatCount } from '@/utils/text';
import { CourierPicker } from './CourierPicker';

interface EndDutySheetProps {
  metroId: string;
  courier: Pick<CourierProgress, 'id' | 'name'>;
  onClose: () => void;
}

/** Ends a courier's duty, with a handover if they carry orders. */
export function EndDutySheet({
  metroId,
  courier,
  onClose,
}: EndDutySheetProps): ReactElement {
  const { data, error, refetch, isFetchedAfterMount } = useCarriedOrderCount(
    courier.id,
  );
  const isOnline = useIsOnline();
  const updateDuty = useUpdateCourierDuty(courier.id);
  const handover = useHandOverRun(courier.id);
  const [target, setTarget] = useState<CourierProgress>();
  // A cached count can predate the departure, and the handover itself resets the count.
  const [carriedCount, setCarriedCount] = useState<number>();
  if (
    carriedCount === undefined &&
    isFetchedAfterMount &&
    !error &&
    data !== undefined
  ) {
    setCarriedCount(data);
  }
  const isPending = updateDuty.isPending || handover.isPending;

  function closeWithToast(message: string): void {
    onClose();
    showToast({ tone: 'success', message });
  }

  return (
    <ModalSheet
      isVisible
      title={carriedCount ? 'Who takes over the meals?' : 'Take off duty?'}
      subtitle={courier.name}
      isDismissible={!isPending}
      onClose={onClose}
      footer={
        carriedCount !== undefined && (
          <>
            {carriedCount > 0 && (
              <AppButton
                label={`Hand over ${formatCount(carriedCount, 'order')}`}
                isDisabled={!isOnline || !target || updateDuty.isPending}
                isLoading={handover.isPending}
                onPress={() =>
                  target &&
                  handover.mutate(target.id, {
                    onSuccess: () =>
                      closeWithToast(
                        `${target.name} takes over. We told both couriers.`,
                      ),
                    onError: showErrorToast,
                  })
                }
              />
            )}
            <AppButton
              variant={carriedCount > 0 ? 'text' : undefined}
              label={carriedCount > 0 ? 'Only take off duty' : 'Take off duty'}
              isDisabled={!isOnline || handover.isPending}
              isLoading={updateDuty.isPending}
              onPress={() =>
                updateDuty.mutate(false, {
                  onSuccess: () =>
                    closeWithToast(`${courier.name} is off duty.`),
                  onError: showErrorToast,
                })
              }
            />
          </>
        )
      }>
      <QueryView query={{ data: carriedCount, error, refetch }}>
        {count => (
          <>
            <AppText color="textSecondary">
              {count > 0 &&
                `They go off duty, and the courier you choose collects the ${formatCount(count, 'order')} in their bag. `}
              Orders still at the kitchen go to the other couriers on duty.
            </AppText>
            {count > 0 && (
              <CourierPicker
                metroId={metroId}
                excludedId={courier.id}
                value={target}
                onChange={setTarget}
              />
            )}
          </>
        )}
      </QueryView>
    </ModalSheet>
  );
}
