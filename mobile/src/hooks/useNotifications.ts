import type { Notification, NotificationFilter } from '@noonplate/contracts';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  getUnreadCount,
  listNotifications,
  markNotificationsRead,
} from '@/services/notificationService';
import { invalidateOrders } from './useOrders';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const NOTIFICATIONS_QUERY_KEY = ['notifications'];
const LIST_QUERY_KEY = [...NOTIFICATIONS_QUERY_KEY, 'list'];
const UNREAD_POLL_INTERVAL_MS = 30_000;

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery({
    queryKey: LIST_QUERY_KEY,
    fetchPage: listNotifications,
  });
}

/** Polls, and reloads the list and the orders when the count rises, so neither depends on pushes. */
export function useUnreadCount(): number {
  const { data = 0 } = useQuery({
    queryKey: [...NOTIFICATIONS_QUERY_KEY, 'unreadCount'],
    queryFn: async ({ client, queryKey, signal }) => {
      const unreadCount = await getUnreadCount(signal);
      if (unreadCount > (client.getQueryData<number>(queryKey) ?? Infinity)) {
        void client.invalidateQueries({ queryKey: LIST_QUERY_KEY });
        void invalidateOrders(client);
      }
      return unreadCount;
    },
    refetchInterval: UNREAD_POLL_INTERVAL_MS,
  });
  return data;
}

export function useMarkNotificationsRead(): UseMutationResult<
  void,
  Error,
  NotificationFilter
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markNotificationsRead,
    onSuccess: () =>
      void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY }),
  });
}
