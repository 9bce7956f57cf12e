import type { CourierOrder } from '@noonplate/contracts';
import type {
  CourierFailReason,
  DeliveryProblem,
} from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { SettingsRow } from '@/components/base/SettingsRow';
import { TitledSection } from '@/components/layout/TitledSection';
import { DELIVERY_PROBLEM_LABELS } from '@/constants/courierLabels';
import { useCourierQueue } from '@/hooks/useCourierQueue';
import { summarizeOrders } from '@/utils/stops';
import { FailDeliverySheet } from './FailDeliverySheet';
import { ReportProblemSheet } from './ReportProblemSheet';

/** These concern the whole run, so they are reported for one order only. */
const RUN_PROBLEMS: DeliveryProblem[] = ['running_late', 'cannot_continue'];

interface StopProblemsProps {
  selectedOrders: CourierOrder[];
  onFailed: () => void;
}

export function StopProblems({
  selectedOrders,
  onFailed,
}: StopProblemsProps): ReactElement {
  const queue = useCourierQueue();
  const [openSheet, setOpenSheet] = useState<'report' | 'fail'>();
  const [reportedProblem, setReportedProblem] = useState<DeliveryProblem>();
  const hasSelection = selectedOrders.length > 0;

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  async function reportProblem(problem: DeliveryProblem): Promise<void> {
    await queue.enqueueAction(
      RUN_PROBLEMS.includes(problem)
        ? selectedOrders.slice(0, 1)
        : selectedOrders,
      { type: 'report', problem },
    );
    setReportedProblem(problem);
    closeSheet();
  }

  async function markFailed(reason: CourierFailReason): Promise<void> {
    await queue.enqueueAction(selectedOrders, { type: 'fail', reason });
    onFailed();
  }

  return (
    <TitledSection title="Something wrong?">
      <SettingsRow
        icon="message-circle"
        title="Tell dispatch"
        subtitle={
          reportedProblem &&
          `You reported: ${DELIVERY_PROBLEM_LABELS[reportedProblem]}`
        }
        isDisabled={!hasSelection}
        onPress={() => setOpenSheet('report')}
      />
      <SettingsRow
        icon="x-circle"
        title="Couldn't deliver"
        isDisabled={!hasSelection}
        onPress={() => setOpenSheet('fail')}
      />
      {openSheet === 'report' && (
        <ReportProblemSheet onConfirm={reportProblem} onClose={closeSheet} />
      )}
      {openSheet === 'fail' && (
        <FailDeliverySheet
          order={summarizeOrders(selectedOrders)}
          onConfirm={markFailed}
          onClose={closeSheet}
        />
      )}
    </TitledSection>
  );
}
