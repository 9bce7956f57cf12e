import type { CourierOrder } from '@noonplate/contracts';
import type { CourierFailReason } from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { SettingsRow } from '@/components/base/SettingsRow';
import { TitledSection } from '@/components/layout/TitledSection';
import { useCourierQueue } from '@/hooks/useCourierQueue';
import { summarizeOrders } from '@/utils/stops';
import { FailDeliverySheet } from './FailDeliverySheet';
import { ReportProblemSheet } from './ReportProblemSheet';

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
  const hasSelection = selectedOrders.length > 0;

  function closeSheet(): void {
    setOpenSheet(undefined);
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
        <ReportProblemSheet orders={selectedOrders} onClose={closeSheet} />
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
