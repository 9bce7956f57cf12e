import type {
  ManualRefund,
  MetroAttention,
  Overview,
  Page,
  PayoutRequest,
  ResolveMessagesRequest,
  UndeliverableMessage,
  UnknownPayment,
} from '@noonplate/contracts';
import { apiClient } from './apiClient';

/** The item type of each list, keyed by its path under /admin. */
export interface AttentionLists {
  'unknown-payments': UnknownPayment;
  'undeliverable-messages': UndeliverableMessage;
  'manual-refunds': ManualRefund;
}

export async function getOverview(metroId: string): Promise<Overview> {
  return (await apiClient.get<Overview>(`/admin/metros/${metroId}/overview`))
    .data;
}

export async function getMetroAttention(
  metroId: string,
): Promise<MetroAttention> {
  return (
    await apiClient.get<MetroAttention>(`/admin/metros/${metroId}/attention`)
  ).data;
}

export async function getAttentionPage<Name extends keyof AttentionLists>(
  name: Name,
  cursor: string | undefined,
): Promise<Page<AttentionLists[Name]>> {
  return (
    await apiClient.get<Page<AttentionLists[Name]>>(`/admin/${name}`, {
      params: { cursor },
    })
  ).data;
}

export async function resolveMessages(
  request: ResolveMessagesRequest,
): Promise<void> {
  await apiClient.post('/admin/undeliverable-messages/resolve', request);
}

export async function markRefundPaid({
  source,
  sourceId,
  amountCents,
}: PayoutRequest): Promise<void> {
  await apiClient.post('/admin/manual-refunds/payouts', {
    source,
    sourceId,
    amountCents,
  });
}
