import type { NotificationSettings } from '@noonplate/contracts';
import type { NotificationCategory } from '@noonplate/contracts/constants';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getNotificationSettings,
  updateNotificationSettings,
} from '@/services/notificationService';
import { showErrorToast } from '@/store/toasts';

const SETTINGS_QUERY_KEY = ['notificationSettings'];

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: ({ signal }) => getNotificationSettings(signal),
    meta: { isPersisted: true },
  });
}

export function useSetCategoryEnabled(
  category: NotificationCategory,
): UseMutationResult<NotificationSettings, Error, boolean> {
  const queryClient = useQueryClient();
  return useMutation<NotificationSettings, Error, boolean>({
    // Mutations of one scope run serially, so the last response has every change.
    scope: { id: 'notificationSettings' },
    mutationFn: isEnabled =>
      updateNotificationSettings({ [category]: isEnabled }),
    onSuccess: async settings => {
      await queryClient.cancelQueries({ queryKey: SETTINGS_QUERY_KEY });
      queryClient.setQueryData(SETTINGS_QUERY_KEY, settings);
    },
    onError: showErrorToast,
  });
}
