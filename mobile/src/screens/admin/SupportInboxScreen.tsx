import type { SupportThreadSummary } from '@noonplate/contracts';
import {
  SUPPORT_STATUSES,
  type SupportStatus,
} from '@noonplate/contracts/constants';
import { formatDistance } from 'date-fns/formatDistance';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { EmptyView } from '@/components/feedback/EmptyView';
import { ChipRow } from '@/components/forms/ChipRow';
import { ChoiceChip } from '@/components/forms/ChoiceChip';
import { PagedList } from '@/components/layout/PagedList';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ThreadRow } from '@/components/support/ThreadRow';
import { TOPIC_LABELS } from '@/constants/supportLabels';
import { useServerTimeSelector } from '@/hooks/useServerNow';
import { useSupportThreads } from '@/hooks/useSupport';
import type { AdminTabScreenProps } from '@/navigation/adminRoutes';

const STATUS_LABELS: Record<SupportStatus, string> = {
  waiting: 'Waiting',
  answered: 'Answered',
  closed: 'Closed',
};
const EMPTY_TEXTS: Record<SupportStatus, { title: string; message: string }> = {
  waiting: {
    title: 'Nobody is waiting',
    message: 'New messages show up here, urgent ones first.',
  },
  answered: {
    title: 'No answered conversations',
    message: 'After you reply, a conversation stays here until you close it.',
  },
  closed: {
    title: 'No closed conversations',
    message: "Close a conversation once it's settled.",
  },
};

function InboxBadges({
  thread,
}: {
  thread: SupportThreadSummary;
}): ReactElement {
  const duration = useServerTimeSelector(nowMs =>
    formatDistance(thread.statusChangedAt, nowMs),
  );
  return (
    <>
      {thread.isUrgent && <Badge tone="error" label="Urgent" />}
      {thread.status === 'waiting' ? (
        <Badge tone="warning" label={`Waiting ${duration}`} />
      ) : (
        <Badge
          tone="neutral"
          label={`${STATUS_LABELS[thread.status]} ${duration} ago`}
        />
      )}
    </>
  );
}

export function SupportInboxScreen({
  navigation,
  route,
}: AdminTabScreenProps<'Support'>): ReactElement {
  const status = route.params?.status ?? 'waiting';
  const query = useSupportThreads('agent', status);
  return (
    <ScreenLayout
      isScrollable={false}
      header={<ScreenHeader title="Support" />}>
      <ChipRow label="Status">
        {SUPPORT_STATUSES.map(option => (
          <ChoiceChip
            key={option}
            role="radio"
            label={STATUS_LABELS[option]}
            isSelected={option === status}
            onPress={() => navigation.setParams({ status: option })}
          />
        ))}
      </ChipRow>
      <PagedList
        key={status}
        query={query}
        getItemKey={thread => thread.id}
        emptyView={<EmptyView icon="inbox" {...EMPTY_TEXTS[status]} />}
        renderItem={thread => (
          <ThreadRow
            thread={thread}
            title={thread.customerName}
            subtitle={TOPIC_LABELS[thread.topic]}
            badges={<InboxBadges thread={thread} />}
            onPress={() =>
              navigation.navigate('AdminThread', { threadId: thread.id })
            }
          />
        )}
      />
    </ScreenLayout>
  );
}
