import { OVERDUE_LOCAL_TIME } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { usePendingSummary } from '@/hooks/useCourierQueue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatLocalTime } from '@/utils/localTime';

export function FinishedRunNotice({
  isOnDuty,
}: {
  isOnDuty: boolean;
}): ReactElement {
  const isOnline = useIsOnline();
  const pendingSummary = usePendingSummary();
  return pendingSummary && !isOnline ? (
    <Notice
      tone="warning"
      icon="upload-cloud"
      title={`${pendingSummary} still to send`}
      message={`Open Noonplate with a connection before ${formatLocalTime(OVERDUE_LOCAL_TIME)}. After that, unsent orders are refunded as not delivered.`}
    />
  ) : (
    <Notice
      tone="success"
      title="That's every stop"
      message={
        isOnDuty
          ? "Your location is no longer shared. Until you go off duty, you can get more stops, including tomorrow's."
          : 'Your location is no longer shared.'
      }
    />
  );
}
