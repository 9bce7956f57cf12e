import type { NotificationKind } from '@noonplate/contracts/constants';
import type { ReactElement, ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRunNotifications } from '@/hooks/useRunNotifications';
import { showErrorToast } from '@/store/toasts';
import type { Run } from '@/types/courierQueue';

function UnreadNotice({
  run,
  kind,
}: {
  run: Run;
  kind: NotificationKind;
}): ReactNode {
  const isOnline = useIsOnline();
  const { notifications, markRead } = useRunNotifications(run, kind);
  const [newest] = notifications;
  return (
    newest && (
      <Notice
        tone="warning"
        icon="bell"
        title={newest.title}
        message={notifications
          .map(({ title, text }) =>
            title === newest.title ? text : `${title}: ${text}`,
          )
          .join('\n\n')}
        action={{
          label: 'Got it',
          isDisabled: !isOnline,
          onPress: () => markRead(showErrorToast),
        }}
      />
    )
  );
}

/** Shows today's run changes and replies to problem reports until the courier confirms them. */
export function DispatchNotices({ run }: { run: Run }): ReactElement {
  return (
    <>
      <UnreadNotice run={run} kind="delivery_problem" />
      <UnreadNotice run={run} kind="run_updated" />
    </>
  );
}
