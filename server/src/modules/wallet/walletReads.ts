import type {
  Page,
  PageQuery,
  Wallet,
  WalletTransaction,
} from '@noonplate/contracts';
import { sumBy } from 'es-toolkit';
import type { Database } from '../../database/connection';
import { mapPage } from '../../database/pagination';
import {
  listSpendableLots,
  listWallets,
  readLedgerPage,
} from './walletRepository';

/** Counts only the coins that are valid at `validAt`. */
export async function getBalances(
  database: Database,
  userId: string,
  validAt: Date,
): Promise<Wallet> {
  const [wallets, lots] = await Promise.all([
    listWallets(database, [userId]),
    listSpendableLots(database, [userId], validAt),
  ]);
  return {
    cashCents: sumBy(wallets, wallet => wallet.cashCents),
    coins: sumBy(lots, lot => lot.remaining),
  };
}

export async function listWalletTransactions(
  database: Database,
  userId: string,
  page: PageQuery,
): Promise<Page<WalletTransaction>> {
  return mapPage(await readLedgerPage(database, userId, page), record => ({
    ...record,
    createdAt: record.createdAt.toISOString(),
  }));
}
