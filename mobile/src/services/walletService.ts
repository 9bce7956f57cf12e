import type { Page, Wallet, WalletTransaction } from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function getWallet(signal: AbortSignal): Promise<Wallet> {
  return (await apiClient.get<Wallet>('/wallet', { signal })).data;
}

export async function listWalletTransactions(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<WalletTransaction>> {
  return (
    await apiClient.get<Page<WalletTransaction>>('/wallet/transactions', {
      params: { cursor },
      signal,
    })
  ).data;
}

export async function createTopUp(
  amountCents: number,
  idempotencyKey: string,
): Promise<Wallet> {
  return (
    await apiClient.post<Wallet>(
      '/wallet/topup',
      { amountCents },
      { headers: { 'Idempotency-Key': idempotencyKey } },
    )
  ).data;
}
