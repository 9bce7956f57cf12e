import type { User } from '@noonplate/contracts';
import {
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { getLinkAction } from '@/navigation/links';
import { usePlatform } from '@/platform/PlatformContext';
import type { PushRegistration } from '@/platform/types';
import { registerDevice } from '@/services/deviceService';
import { appStore } from '@/store/appStore';
import { openPath } from '@/store/links';
import { isSupportThreadOpenAtom } from '@/store/support';
import { showToast } from '@/store/toasts';
import { getNotificationPath } from '@/utils/notificationKinds';
import { useMarkNotificationsRead } from './useNotifications';

/** Prompts once per session. A return to the foreground picks up a change in the system settings. */
export function usePushRegistration(
  isEnabled = true,
): UseQueryResult<PushRegistration> {
  const { push } = usePlatform();
  return useQuery({
    queryKey: ['pushRegistration'],
    queryFn: async ({ client, queryKey }): Promise<PushRegistration> => {
      const hasPrompted = client.getQueryData(queryKey) !== undefined;
      const permission = await push.getPermission();
      return hasPrompted && permission !== 'granted'
        ? { permission, deviceToken: null }
        : push.register();
    },
    enabled: isEnabled,
    networkMode: 'always',
  });
}

/** Once `user` is onboarded, registers the device and handles incoming and opened messages. */
export function usePushNotifications({ role, onboardingStep }: User): void {
  const isEnabled = onboardingStep === null;
  const { push } = usePlatform();
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMarkNotificationsRead();
  const token = usePushRegistration(isEnabled).data?.deviceToken;

  // A query, not a mutation, so that a failed request repeats on reconnection.
  useQuery({
    queryKey: ['deviceRegistration', token],
    queryFn: token
      ? () => registerDevice({ token }).then(() => token)
      : skipToken,
    staleTime: query => (query.state.data ? 'static' : 0),
  });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return push.onMessage(message => {
      const path = getNotificationPath(message);
      const openMessage = (): void => {
        markRead({ kind: message.kind, orderId: message.orderId ?? undefined });
        openPath(path);
      };
      if (message.isOpened) {
        openMessage();
      } else if (
        message.kind !== 'support_reply' ||
        !appStore.get(isSupportThreadOpenAtom)
      ) {
        showToast({
          title: message.title,
          message: message.text,
          action: getLinkAction(role, path) && {
            label: 'Open',
            onPress: openMessage,
          },
        });
      }
      void queryClient.invalidateQueries();
    });
  }, [isEnabled, role, push, queryClient, markRead]);
}
