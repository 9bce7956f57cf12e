import type { PauseReason } from '@noonplate/contracts/constants';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SettingsRow } from '@/components/base/SettingsRow';
import { Notice } from '@/components/feedback/Notice';
import { PAUSE_REASON_TITLES } from '@/constants/orderLabels';
import { useToday } from '@/hooks/useDays';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useResumeSchedule, useSchedule } from '@/hooks/useSchedule';
import type { CustomerNavigation } from '@/navigation/customerRoutes';
import { showErrorToast } from '@/store/toasts';
import { formatPauseDates } from '@/utils/schedule';

/** Renders nothing unless the schedule has a current or upcoming pause, with `reason` if given. */
export function PauseNotice({ reason }: { reason?: PauseReason }): ReactNode {
  const navigation = useNavigation<CustomerNavigation>();
  const isOnline = useIsOnline();
  const pause = useSchedule().data?.pause;
  const { data: today } = useToday();
  const isUpcoming =
    !!pause &&
    !!today &&
    pause.reason === 'customer' &&
    pause.startDate > today.date;
  const resumeSchedule = useResumeSchedule(isUpcoming);

  return (
    pause &&
    (!reason || pause.reason === reason) && (
      <>
        <Notice
          tone="warning"
          icon="pause-circle"
          title={
            isUpcoming
              ? 'Your meals will pause'
              : PAUSE_REASON_TITLES[pause.reason]
          }
          message={formatPauseDates(pause.startDate, pause.endDate)}
          action={{
            label: isUpcoming ? 'Remove' : 'Resume',
            isDisabled: !isOnline || resumeSchedule.isPending,
            onPress: () =>
              resumeSchedule.mutate(undefined, {
                onError: error => showErrorToast(error),
              }),
          }}
        />
        {pause.reason === 'payment_failed' && (
          <SettingsRow
            icon="credit-card"
            title="Check your cards"
            subtitle="Choose one that works, then resume"
            onPress={() => navigation.navigate('Cards')}
          />
        )}
      </>
    )
  );
}
