import type { SupportThreadSummary } from '@noonplate/contracts';
import {
  SUPPORT_STATUSES,
  type SupportStatus,
} from '@noonplate/contracts/constants';
import { formatDistance } from 'date-fns/formatDistance';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/base/Badge';
import { EmptyView } from '@/components/feedback/EmptyView';
import { ChipRow } from '@/components/forms/ChipRow';
import { ChoiceChip } from '@/components/forms/ChoiceChip';
import { SearchField } from '@/components/forms/SearchField';
import { PagedList } from '@/components/layout/PagedList';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ThreadRow } from '@/components/support/ThreadRow';
import { TOPIC_LABELS } from '@/constants/supportLabels';
import { useSearchText } from '@/hooks/useSearchText';
import { useServerTimeSelector } from '@/hooks/useServerNow';
import { useSupportThreads } from '@/hooks/useSupport';
import type { AdminTabScreenProps } from '@/navigation/adminRoutes';
import { spacing } from '@/theme';

const STATUS_LABELS: Record<SupportStatus, string> = {
  waiting: 'Waiting',
  answered: 'Answered',
  closed: 'Closed',
};
const EMPTY_TEXTS: Record<
  SupportStatus | 'search',
  { title: string; message: string }
> = {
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
  search: {
    title: 'No matches',
    message: "Try another part of the customer's name or email.",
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
  const { search, fieldProps } = useSearchText(route.params);
  const query = useSupportThreads('agent', search ? { search } : { status });
  return (
    <ScreenLayout
      isScrollable={false}
      header={<ScreenHeader title="Support" />}>
      <View style={styles.search}>
        <SearchField label="Customer name or email" {...fieldProps} />
      </View>
      {!search && (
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
      )}
      <PagedList
        key={[status, search].join()}
        query={query}
        getItemKey={thread => thread.id}
        emptyView={
          <EmptyView
            icon={search ? 'search' : 'inbox'}
            {...EMPTY_TEXTS[search ? 'search' : status]}
          />
        }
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

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
