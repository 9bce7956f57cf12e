import type {
  Overview,
  PayoutRequest,
  ResolveMessagesRequest,
} from '@noonplate/contracts';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  type AttentionLists,
  getAttentionPage,
  getOverview,
  markRefundPaid,
  resolveMessages,
} from '@/services/overviewService';
import { type AdminMutation, useAdminMutation } from './useAdminMutation';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { usePolledAdminQuery } from './usePolledAdminQuery';

export function useOverview(metroId: string): UseQueryResult<Overview> {
  return usePolledAdminQuery(['overview', metroId], () => getOverview(metroId));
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
