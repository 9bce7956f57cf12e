import type { CourierOrder } from '@noonplate/contracts';
import {
  DELIVERY_PROBLEMS,
  type DeliveryProblem,
} from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { AppButton } from '@/components/forms/AppButton';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { DELIVERY_PROBLEM_LABELS } from '@/constants/courierLabels';
import { useCourierQueue } from '@/hooks/useCourierQueue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showToast } from '@/store/toasts';
import { ReasonList } from './ReasonList';

/** These concern the whole run, so they are reported for one order only. */
const RUN_PROBLEMS: DeliveryProblem[] = ['running_late', 'cannot_continue'];

interface ReportProblemSheetProps {
  orders: CourierOrder[];
  onClose: () => void;
}

export function ReportProblemSheet({
  orders,
  onClose,
}: ReportProblemSheetProps): ReactElement {
  const queue = useCourierQueue();
  const isOnline = useIsOnline();
  const [selectedProblem, setSelectedProblem] = useState<DeliveryProblem>();

  async function reportProblem(problem: DeliveryProblem): Promise<void> {
    await queue.enqueueAction(
      RUN_PROBLEMS.includes(problem) ? orders.slice(0, 1) : orders,
      { type: 'report', problem },
    );
    onClose();
    showToast({
      message: isOnline
        ? "We're telling dispatch."
        : "We'll tell dispatch when you reconnect.",
    });
  }

  return (
    <ModalSheet
      isVisible
      title="Tell dispatch"
      subtitle="The stop stays open, so you can still deliver."
      onClose={onClose}
      footer={
        <AppButton
          label="Send"
          isDisabled={!selectedProblem}
          onPress={() => selectedProblem && reportProblem(selectedProblem)}
        />
      }>
      <ReasonList
        reasons={DELIVERY_PROBLEMS}
        labels={DELIVERY_PROBLEM_LABELS}
        selectedReason={selectedProblem}
        onSelect={setSelectedProblem}
      />
    </ModalSheet>
  );
}
