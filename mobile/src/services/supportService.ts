import type {
  Page,
  SupportCreditRequest,
  SupportCustomer,
  SupportInboxQuery,
  SupportThread,
  SupportThreadRequest,
  SupportThreadSummary,
} from '@noonplate/contracts';
import type { SupportRole } from '@noonplate/contracts/constants';
import { apiClient } from './apiClient';

const PATHS: Record<SupportRole, string> = {
  customer: '/support/threads',
  agent: '/admin/support/threads',
};

async function postThread(
  path: string,
  body: object,
  idempotencyKey?: string,
): Promise<SupportThread> {
  return (
    await apiClient.post<SupportThread>(path, body, {
      headers: { 'Idempotency-Key': idempotencyKey },
    })
  ).data;
}

export async function listThreads(
  role: SupportRole,
  params: SupportInboxQuery,
  signal: AbortSignal,
): Promise<Page<SupportThreadSummary>> {
  return (
    await apiClient.get<Page<SupportThreadSummary>>(PATHS[role], {
      params,
      signal,
    })
  ).data;
}

export async function getThread(
  role: SupportRole,
  threadId: string,
  afterId: string | undefined,
  signal: AbortSignal,
): Promise<SupportThread> {
  return (
    await apiClient.get<SupportThread>(`${PATHS[role]}/${threadId}`, {
      params: { afterId },
      signal,
    })
  ).data;
}

export async function getThreadCustomer(
  threadId: string,
  signal: AbortSignal,
): Promise<SupportCustomer> {
  return (
    await apiClient.get<SupportCustomer>(
      `${PATHS.agent}/${threadId}/customer`,
      { signal },
    )
  ).data;
}

/** Creates a thread when `threadId` is undefined. */
export function sendMessage(
  role: SupportRole,
  threadId: string | undefined,
  request: SupportThreadRequest,
  idempotencyKey: string,
): Promise<SupportThread> {
  return postThread(
    threadId ? `${PATHS[role]}/${threadId}/messages` : PATHS[role],
    request,
    idempotencyKey,
  );
}

export function markThreadRead(
  threadId: string,
  lastMessageId: string,
): Promise<SupportThread> {
  return postThread(`${PATHS.customer}/${threadId}/read`, { lastMessageId });
}

export function closeThread(
  threadId: string,
  lastMessageId: string,
): Promise<SupportThread> {
  return postThread(`${PATHS.agent}/${threadId}/close`, { lastMessageId });
}

export async function creditOrder(
  threadId: string | undefined,
  request: SupportCreditRequest,
  idempotencyKey: string,
): Promise<void> {
  const path = threadId
    ? `${PATHS.agent}/${threadId}`
    : `/admin/orders/${request.orderId}`;
  await apiClient.post(`${path}/credits`, request, {
    headers: { 'Idempotency-Key': idempotencyKey },
  });
}
