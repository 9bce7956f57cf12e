import type { Wallet, WalletTransaction } from '@noonplate/contracts';
import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import {
  createTopUp,
  getWallet,
  listWalletTransactions,
} from '@/services/walletService';
import { hasErrorCode } from '@/utils/errors';
import { createIdempotencyKey } from '@/utils/idempotencyKey';
import { invalidateOrders } from './useOrders';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const WALLET_QUERY_KEY = ['wallet'] as const;
const TRANSACTIONS_QUERY_KEY = ['walletTransactions'] as const;
const TOP_UP_POLL_INTERVAL_MS = 3_000;

/** The transactions and the checkout quotes depend on the balance. */
function invalidateDependentQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: TRANSACTIONS_QUERY_KEY });
  void invalidateOrders(queryClient);
}

export function invalidateWallet(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: WALLET_QUERY_KEY });
  invalidateDependentQueries(queryClient);
}

/** Polls while a top-up is pending. */
export function useWallet(): UseQueryResult<Wallet> {
  return useQuery({
    queryKey: WALLET_QUERY_KEY,
    queryFn: async ({ client, signal }): Promise<Wallet> => {
      const wallet = await getWallet(signal);
      const cachedWallet = client.getQueryData<Wallet>(WALLET_QUERY_KEY);
      if (cachedWallet?.pendingTopUpCents && !wallet.pendingTopUpCents) {
        invalidateDependentQueries(client);
      }
      return wallet;
    },
    refetchInterval: query =>
      query.state.data?.pendingTopUpCents ? TOP_UP_POLL_INTERVAL_MS : false,
  });
}

export function useWalletTransactions(): PagedQuery<WalletTransaction> {
  return usePagedQuery({
    queryKey: TRANSACTIONS_QUERY_KEY,
    fetchPage: listWalletTransactions,
  });
}

export interface TopUp {
  /** The mutation's variable is `amountCents`. */
  mutation: UseMutationResult<Wallet, Error, number>;
  /** True when the last request for `amountCents` may have charged the card. */
  isResultUnknown: (amountCents: number) => boolean;
}

/** Reuses an amount's idempotency key until the server reports that top-up's result. */
export function useTopUp(): TopUp {
  const queryClient = useQueryClient();
  const [retryKeys, setRetryKeys] = useState<Partial<Record<number, string>>>(
    {},
  );

  function setRetryKey(amountCents: number, key: string | undefined): void {
    setRetryKeys(keys => ({ ...keys, [amountCents]: key }));
  }

  const mutation = useMutation({
    mutationFn: async (amountCents: number) => {
      const key = retryKeys[amountCents] ?? createIdempotencyKey();
      try {
        return await createTopUp(amountCents, key);
      } catch (error) {
        const isRejected = hasErrorCode(
          error,
          'card_declined',
          'no_card',
          'top_up_pending',
          'top_up_failed',
          'idempotency_conflict',
          'payments_unavailable',
        );
        setRetryKey(amountCents, isRejected ? undefined : key);
        throw error;
      }
    },
    onSuccess: (wallet, amountCents) => {
      setRetryKey(amountCents, undefined);
      queryClient.setQueryData(WALLET_QUERY_KEY, wallet);
    },
    onSettled: () => invalidateWallet(queryClient),
  });

  return {
    mutation,
    isResultUnknown: amountCents => retryKeys[amountCents] !== undefined,
  };
}
