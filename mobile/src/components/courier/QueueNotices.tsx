import type { CourierOrder } from '@noonplate/contracts';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { useCourierQueue } from '@/hooks/useCourierQueue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { pendingEntriesAtom, refusedEntriesAtom } from '@/store/courierQueue';
import { formatEntryCounts } from '@/utils/queueEntries';
import { describeRefusals } from '@/utils/queueRefusals';

/** Shows refused entries until they are dismissed, and entries that are being retried. */
export function QueueNotices({
  runOrders,
}: {
  runOrders: CourierOrder[];
}): ReactElement {
  const queue = useCourierQueue();
  const isOnline = useIsOnline();
  const pendingEntries = useAtomValue(pendingEntriesAtom);
  const refusedEntries = useAtomValue(refusedEntriesAtom);
  return (
    <>
      {describeRefusals(refusedEntries, runOrders).map(
        ({ orderIds, title, message }) => (
          <Notice
            key={orderIds[0]}
            tone="error"
            title={title}
            message={message}
            action={{
              label: 'Dismiss',
              onPress: () => void queue.dismissRefusals(orderIds),
            }}
          />
        ),
      )}
      {isOnline &&
        pendingEntries.some(entry => entry.failedAttemptCount > 0) && (
          <Notice
            tone="warning"
            icon="upload-cloud"
            title={`${formatEntryCounts(pendingEntries)} not sent yet`}
            message="We'll keep trying. Carry on with your run."
            action={{ label: 'Retry', onPress: () => queue.retryEntries() }}
          />
        )}
    </>
  );
}
