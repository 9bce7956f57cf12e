import type {
  SupportCreditRequest,
  SupportCustomer,
  SupportInboxQuery,
  SupportThread,
  SupportThreadSummary,
} from '@noonplate/contracts';
import type { SupportRole } from '@noonplate/contracts/constants';
import { useIsFocused } from '@react-navigation/native';
import {
  type QueryClient,
  type QueryKey,
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  closeThread,
  creditOrder,
  getThread,
  getThreadCustomer,
  listThreads,
  markThreadRead,
} from '@/services/supportService';
import { appStore } from '@/store/appStore';
import { isSupportThreadOpenAtom } from '@/store/support';
import { hasErrorCode } from '@/utils/errors';
import { createIdempotencyKey } from '@/utils/idempotencyKey';
import { useMarkNotificationsRead } from './useNotifications';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { invalidateWallet } from './useWallet';

const LIST_QUERY_KEY = ['support', 'list'];
const CUSTOMER_QUERY_KEY = ['support', 'customer'];
const THREAD_POLL_INTERVAL_MS = 2_000;
const LIST_POLL_INTERVAL_MS = 5_000;

function getThreadQueryKey(threadId: string | undefined): QueryKey {
  return ['support', 'thread', threadId];
}

export function cacheThread(
  queryClient: QueryClient,
  thread: SupportThread,
): void {
  const queryKey = getThreadQueryKey(thread.id);
  // A poll in flight would overwrite `thread` with older data.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, thread);
  void queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY });
}

/** Polls only after a first success, since each poll without data would replace the error view with a spinner. */
function usePollingOptions(
  queryKey: QueryKey,
  intervalMs: number,
): { queryKey: QueryKey; refetchInterval?: number; subscribed: boolean } {
  const hasData = useQueryClient().getQueryData(queryKey) !== undefined;
  return {
    queryKey,
    refetchInterval: hasData ? intervalMs : undefined,
    subscribed: useIsFocused(),
  };
}

export function useSupportThreads(
  role: SupportRole,
  filter?: Pick<SupportInboxQuery, 'status' | 'search'>,
): PagedQuery<SupportThreadSummary> {
  return usePagedQuery({
    ...usePollingOptions([...LIST_QUERY_KEY, filter], LIST_POLL_INTERVAL_MS),
    // A search scans a table, so it is not polled.
    ...(filter?.search && { refetchInterval: undefined }),
    fetchPage: (cursor, signal) =>
      listThreads(role, { ...filter, cursor }, signal),
  });
}

/** While the screen is focused, polls for the messages after the cached ones. */
export function useSupportThread(
  role: SupportRole,
  threadId: string | undefined,
): UseQueryResult<SupportThread> {
  return useQuery({
    ...usePollingOptions(getThreadQueryKey(threadId), THREAD_POLL_INTERVAL_MS),
    queryFn: threadId
      ? async ({ client, queryKey, signal }): Promise<SupportThread> => {
          const messages =
            client.getQueryData<SupportThread>(queryKey)?.messages ?? [];
          const thread = await getThread(
            role,
            threadId,
            messages.at(-1)?.id,
            signal,
          );
          return { ...thread, messages: [...messages, ...thread.messages] };
        }
      : skipToken,
  });
}

/** Marks the replies of the customer's visible thread as read. */
export function useMarkRepliesRead(thread: SupportThread | undefined): void {
  const queryClient = useQueryClient();
  const visibleThreadId = useIsFocused() ? thread?.id : undefined;
  const unreadMessageId = thread?.hasUnreadReply && thread.lastMessage.id;
  const { mutate: markNotificationsRead } = useMarkNotificationsRead();
  const { mutate: markRead } = useMutation({
    mutationFn: (ids: Parameters<typeof markThreadRead>) =>
      markThreadRead(...ids),
    onSuccess: () => {
      markNotificationsRead({ kind: 'support_reply' });
      // A reply can announce a credit.
      invalidateWallet(queryClient);
    },
  });

  useEffect(() => {
    if (visibleThreadId && unreadMessageId) {
      markRead([visibleThreadId, unreadMessageId]);
    }
  }, [visibleThreadId, unreadMessageId, markRead]);

  useEffect(() => {
    appStore.set(isSupportThreadOpenAtom, visibleThreadId !== undefined);
    return () => appStore.set(isSupportThreadOpenAtom, false);
  }, [visibleThreadId]);
}

export function useThreadCustomer({
  id,
  orderId,
}: SupportThread): UseQueryResult<SupportCustomer> {
  return useQuery({
    queryKey: [...CUSTOMER_QUERY_KEY, id, orderId],
    queryFn: ({ signal }) => getThreadCustomer(id, signal),
    refetchInterval: LIST_POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

export function useCloseThread({
  id,
  lastMessage,
}: SupportThread): UseMutationResult<SupportThread, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => closeThread(id, lastMessage.id),
    onSuccess: thread => cacheThread(queryClient, thread),
  });
}

/** Keeps its idempotency key until the server has confirmed using it, so a retry never credits twice. */
export function useCreditOrder(
  threadId: string | undefined,
): UseMutationResult<void, Error, SupportCreditRequest> {
  const queryClient = useQueryClient();
  const [idempotencyKey, setIdempotencyKey] = useState(createIdempotencyKey);
  return useMutation({
    mutationFn: request => creditOrder(threadId, request, idempotencyKey),
    onSettled: (_, error) => {
      if (!error || hasErrorCode(error, 'idempotency_conflict')) {
        setIdempotencyKey(createIdempotencyKey());
      }
      void queryClient.invalidateQueries({ queryKey: ['support'] });
      void queryClient.invalidateQueries({ queryKey: ['admin'] });
    },
  });
}
