import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { PAUSE_REASON_MESSAGES } from '@/constants/orderLabels';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useResumeSchedule, useSchedule } from '@/hooks/useSchedule';
import { showErrorToast } from '@/store/toasts';
import { formatPauseDates } from '@/utils/schedule';

/** Renders nothing unless the schedule has a current or upcoming pause. */
export function PauseNotice(): ReactNode {
  const isOnline = useIsOnline();
  const pause = useSchedule().data?.pause;
  const resumeSchedule = useResumeSchedule();

  return (
    pause && (
      <Notice
        tone="warning"
        icon="pause-circle"
        title={PAUSE_REASON_MESSAGES[pause.reason]}
        message={formatPauseDates(pause.startDate, pause.endDate)}
        action={{
          label: 'Resume',
          isDisabled: !isOnline || resumeSchedule.isPending,
          onPress: () =>
            resumeSchedule.mutate(undefined, {
              onError: error => showErrorToast(error),
            }),
        }}
      />
    )
  );
}
