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
import {
  OPERATIONS_QUERY_KEY,
  type OperationsMutation,
  useOperationsMutation,
  useOperationsQuery,
} from './useOperations';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export function useOverview(metroId: string): UseQueryResult<Overview> {
  return useOperationsQuery(['overview', metroId], () => getOverview(metroId));
}

export function useAttentionList<Name extends keyof AttentionLists>(
  name: Name,
): PagedQuery<AttentionLists[Name]> {
  return usePagedQuery({
    queryKey: [...OPERATIONS_QUERY_KEY, name],
    fetchPage: cursor => getAttentionPage(name, cursor),
    subscribed: useIsFocused(),
  });
}

export function useResolveMessages(): OperationsMutation<ResolveMessagesRequest> {
  return useOperationsMutation(resolveMessages);
}

export function useMarkRefundPaid(): OperationsMutation<PayoutRequest> {
  return useOperationsMutation(markRefundPaid);
}
