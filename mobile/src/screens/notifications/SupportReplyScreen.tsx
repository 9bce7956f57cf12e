import { type ReactElement, useEffect } from 'react';
import { QueryView } from '@/components/feedback/QueryView';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { useSupportThreads } from '@/hooks/useSupport';
import type { CustomerScreenProps } from '@/navigation/customerRoutes';

/** A reply's notification has no thread id. This redirects to the thread if it is unambiguous, and otherwise to the list. */
export function SupportReplyScreen({
  navigation,
}: CustomerScreenProps<'SupportReply'>): ReactElement {
  const { data, error, refetch, isFetchedAfterMount } =
    useSupportThreads('customer');
  // A cached list can predate the reply.
  const threads = isFetchedAfterMount && !error ? data : undefined;

  useEffect(() => {
    if (!threads) {
      return;
    }
    const unreadThreads = threads.filter(thread => thread.hasUnreadReply);
    const [thread, otherThread] =
      unreadThreads.length > 0 ? unreadThreads : threads;
    if (thread && !otherThread) {
      navigation.replace('SupportThread', { threadId: thread.id });
    } else {
      navigation.replace('Support');
    }
  }, [navigation, threads]);

  return (
    <StackScreenLayout title="Support">
      <QueryView query={{ data: threads, error, refetch }}>
        {() => null}
      </QueryView>
    </StackScreenLayout>
  );
}
