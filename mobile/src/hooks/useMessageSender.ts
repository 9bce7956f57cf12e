import type { SupportThread, SupportThreadRequest } from '@noonplate/contracts';
import type { SupportRole } from '@noonplate/contracts/constants';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { sendMessage } from '@/services/supportService';
import { createIdempotencyKey } from '@/utils/idempotencyKey';
import { cacheThread } from './useSupport';

interface UnsentMessage {
  request: SupportThreadRequest;
  idempotencyKey: string;
}

export interface MessageSender {
  unsentRequest: SupportThreadRequest | undefined;
  isSending: boolean;
  error: Error | null;
  sendRequest: (request: SupportThreadRequest) => void;
  retryRequest: () => void;
  discardRequest: () => void;
}

/** Keeps a thread's one unsent message in the persisted cache, so that it outlives the screen and a restart. */
export function useMessageSender(
  role: SupportRole,
  threadId?: string,
  onSuccess?: (thread: SupportThread) => void,
): MessageSender {
  const queryClient = useQueryClient();
  const queryKey = ['support', 'unsentMessage', threadId ?? 'new'];
  const { data: unsentMessage } = useQuery<UnsentMessage | null>({
    queryKey,
    queryFn: skipToken,
    meta: { isPersisted: true },
  });

  function discardRequest(): void {
    queryClient.setQueryData(queryKey, null);
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: ({ request, idempotencyKey }: UnsentMessage) =>
      sendMessage(role, threadId, request, idempotencyKey),
    onSuccess: thread => {
      cacheThread(queryClient, thread);
      discardRequest();
    },
  });

  return {
    unsentRequest: unsentMessage?.request,
    isSending: isPending,
    error,
    sendRequest: request => {
      const message = { request, idempotencyKey: createIdempotencyKey() };
      queryClient.setQueryData(queryKey, message);
      mutate(message, { onSuccess });
    },
    retryRequest: () => {
      if (unsentMessage) {
        mutate(unsentMessage, { onSuccess });
      }
    },
    discardRequest,
  };
}
