import type { SupportStatus } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { EmptyView } from '@/components/feedback/EmptyView';
import { AppButton } from '@/components/forms/AppButton';
import { PagedList } from '@/components/layout/PagedList';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { ThreadRow } from '@/components/support/ThreadRow';
import { TOPIC_LABELS } from '@/constants/supportLabels';
import { useMessageSender } from '@/hooks/useMessageSender';
import { useSupportThreads } from '@/hooks/useSupport';
import type { CustomerScreenProps } from '@/navigation/customerRoutes';
import type { Tone } from '@/theme';
import { formatLocalDate } from '@/utils/localDate';

const STATUS_BADGES: Record<SupportStatus, { label: string; tone: Tone }> = {
  waiting: { label: 'With our team', tone: 'warning' },
  answered: { label: 'Answered', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export function SupportScreen({
  navigation,
}: CustomerScreenProps<'Support'>): ReactElement {
  const query = useSupportThreads('customer');
  const { unsentRequest } = useMessageSender('customer');
  return (
    <StackScreenLayout
      isScrollable={false}
      title="Support"
      footer={
        <AppButton
          icon="edit"
          label={
            unsentRequest ? 'Open your unsent message' : 'New conversation'
          }
          onPress={() => navigation.navigate('SupportThread', {})}
        />
      }>
      <PagedList
        query={query}
        getItemKey={thread => thread.id}
        emptyView={
          <EmptyView
            icon="message-circle"
            title="How can we help?"
            message="Ask about a delivery, a meal or a charge. Your conversations stay here."
          />
        }
        renderItem={thread => (
          <ThreadRow
            thread={thread}
            title={TOPIC_LABELS[thread.topic]}
            subtitle={formatLocalDate(thread.lastMessage.date, 'short')}
            badges={
              thread.hasUnreadReply ? (
                <Badge tone="info" label="New reply" />
              ) : (
                <Badge {...STATUS_BADGES[thread.status]} />
              )
            }
            onPress={() =>
              navigation.navigate('SupportThread', { threadId: thread.id })
            }
          />
        )}
      />
    </StackScreenLayout>
  );
}
