import type {
  Metro,
  MetroAttention,
  Overview,
  PayoutRequest,
  ResolveMessagesRequest,
} from '@noonplate/contracts';
import { useIsFocused } from '@react-navigation/native';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import {
  type AttentionLists,
  getAttentionPage,
  getMetroAttention,
  getOverview,
  markRefundPaid,
  resolveMessages,
} from '@/services/overviewService';
import { type AdminMutation, useAdminMutation } from './useAdminMutation';
import { useMetros } from './useMetros';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { usePolledAdminQuery } from './usePolledAdminQuery';

const OTHER_METRO_POLL_INTERVAL_MS = 60_000;

export interface OtherMetro extends Metro {
  attention: MetroAttention | undefined;
  isError: boolean;
}

export function useOverview(metroId: string): UseQueryResult<Overview> {
  return usePolledAdminQuery(['overview', metroId], () => getOverview(metroId));
}

export function useOtherMetros(metroId: string): OtherMetro[] {
  const metros = (useMetros().data ?? []).filter(({ id }) => id !== metroId);
  const results = useQueries({
    queries: metros.map(({ id }) => ({
      queryKey: ['admin', 'attention', id],
      queryFn: (): Promise<MetroAttention> => getMetroAttention(id),
      refetchInterval: OTHER_METRO_POLL_INTERVAL_MS,
    })),
    subscribed: useIsFocused(),
  });
  return metros.map((metro, index) => ({
    ...metro,
    attention: results[index]?.data,
    isError: results[index]?.isError ?? false,
  }));
}

export function useAttentionList<Name extends keyof AttentionLists>(
  name: Name,
): PagedQuery<AttentionLists[Name]> {
  return usePagedQuery({
    queryKey: ['admin', name],
    fetchPage: cursor => getAttentionPage(name, cursor),
    subscribed: useIsFocused(),
  });
}

export function useResolveMessages(): AdminMutation<ResolveMessagesRequest> {
  return useAdminMutation(resolveMessages);
}

export function useMarkRefundPaid(): AdminMutation<PayoutRequest> {
  return useAdminMutation(markRefundPaid);
}
