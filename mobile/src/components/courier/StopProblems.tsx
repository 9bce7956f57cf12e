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
import { FailDeliverySheet } from './FailDeliverySheet';
import { ReportProblemSheet } from './ReportProblemSheet';

interface StopProblemsProps {
  order: CourierOrder;
  onFailed: () => void;
}

export function StopProblems({
  order,
  onFailed,
}: StopProblemsProps): ReactElement {
  const queue = useCourierQueue();
  const [openSheet, setOpenSheet] = useState<'report' | 'fail'>();
  const [reportedProblem, setReportedProblem] = useState<DeliveryProblem>();

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  async function reportProblem(problem: DeliveryProblem): Promise<void> {
    await queue.enqueueAction([order], { type: 'report', problem });
    setReportedProblem(problem);
    closeSheet();
  }

  async function markFailed(reason: CourierFailReason): Promise<void> {
    await queue.enqueueAction([order], { type: 'fail', reason });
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
        onPress={() => setOpenSheet('report')}
      />
      <SettingsRow
        icon="x-circle"
        title="Couldn't deliver"
        onPress={() => setOpenSheet('fail')}
      />
      {openSheet === 'report' && (
        <ReportProblemSheet
          orderCode={order.code}
          onConfirm={reportProblem}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'fail' && (
        <FailDeliverySheet
          order={order}
          onConfirm={markFailed}
          onClose={closeSheet}
        />
      )}
    </TitledSection>
  );
}
