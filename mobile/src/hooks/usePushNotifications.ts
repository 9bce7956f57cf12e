import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePlatform } from '@/platform/PlatformContext';
import { registerDevice } from '@/services/deviceService';
import { showToast } from '@/store/toasts';

/** Registers the device once per session, and shows incoming messages, while `isEnabled`. */
export function usePushNotifications(isEnabled: boolean): void {
  const { push } = usePlatform();
  const queryClient = useQueryClient();

  const { data: registration } = useQuery({
    queryKey: ['pushRegistration'],
    queryFn: () => push.register(),
    enabled: isEnabled,
    staleTime: 'static',
  });
  const token = registration?.deviceToken;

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
      if (!message.isOpened) {
        showToast({ title: message.title, message: message.text });
      }
      void queryClient.invalidateQueries();
    });
  }, [isEnabled, push, queryClient]);
}
