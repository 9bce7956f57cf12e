import type { Wallet, WalletTransaction } from '@noonplate/contracts';
import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { usePlatform } from '@/platform/PlatformContext';
import {
  readUnconfirmedTopUp,
  sendTopUp,
  type UnconfirmedTopUp,
} from '@/services/topUpRequests';
import { getWallet, listWalletTransactions } from '@/services/walletService';
import { invalidateOrders } from './useOrders';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useSession } from './useSession';

const WALLET_QUERY_KEY = ['wallet'] as const;
const TRANSACTIONS_QUERY_KEY = ['walletTransactions'] as const;
const UNCONFIRMED_TOP_UP_QUERY_KEY = ['unconfirmedTopUp'] as const;
const TOP_UP_POLL_INTERVAL_MS = 3_000;

function useUserId(): string {
  return useSession()?.user.id ?? '';
}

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

/** `data` is null when the server has reported the result of every top-up sent from this device. */
export function useUnconfirmedTopUp(): UseQueryResult<UnconfirmedTopUp | null> {
  const { cacheStorage } = usePlatform();
  const userId = useUserId();
  return useQuery({
    queryKey: UNCONFIRMED_TOP_UP_QUERY_KEY,
    queryFn: () => readUnconfirmedTopUp(cacheStorage, userId),
    networkMode: 'always',
  });
}

/** The mutation's variable is `amountCents`. */
export function useTopUp(): UseMutationResult<Wallet, Error, number> {
  const { cacheStorage } = usePlatform();
  const userId = useUserId();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: amountCents => sendTopUp(cacheStorage, userId, amountCents),
    onSuccess: wallet => queryClient.setQueryData(WALLET_QUERY_KEY, wallet),
    onSettled: () => {
      invalidateWallet(queryClient);
      return queryClient.invalidateQueries({
        queryKey: UNCONFIRMED_TOP_UP_QUERY_KEY,
      });
    },
  });
}
