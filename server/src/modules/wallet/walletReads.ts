import {
  COIN_EXPIRY_NOTICE_DAYS,
  type Page,
  type PageQuery,
  type Wallet,
  type WalletTransaction,
} from '@noonplate/contracts';
import { addHours } from 'date-fns';
import { sumBy } from 'es-toolkit';
import type { Database } from '../../database/connection';
import { mapPage } from '../../database/pagination';
import { toLocalDate } from '../../utils/time';
import type { Actor } from '../users/types';
import {
  type CoinLot,
  listSpendableLots,
  listWallets,
  readLedgerPage,
} from './walletRepository';

interface Balances extends Pick<Wallet, 'cashCents' | 'coins'> {
  expiringLots: CoinLot[];
}

/** Counts only the coins that are valid at `validAt`. */
export async function getBalances(
  database: Database,
  userId: string,
  validAt: Date,
): Promise<Balances> {
  const [wallets, lots] = await Promise.all([
    listWallets(database, [userId]),
    listSpendableLots(database, [userId], validAt),
  ]);
  const noticeEnd = addHours(validAt, COIN_EXPIRY_NOTICE_DAYS * 24);
  return {
    cashCents: sumBy(wallets, wallet => wallet.cashCents),
    coins: sumBy(lots, lot => lot.remaining),
    expiringLots: lots.filter(lot => lot.expiresAt <= noticeEnd),
  };
}

export async function listWalletTransactions(
  database: Database,
  { id, timezone }: Pick<Actor, 'id' | 'timezone'>,
  page: PageQuery,
): Promise<Page<WalletTransaction>> {
  return mapPage(
    await readLedgerPage(database, id, page),
    ({ createdAt, dishContent, coinsExpireAt, ...record }) => ({
      ...record,
      createdAt: createdAt.toISOString(),
      date: toLocalDate(createdAt, timezone),
      dishName: dishContent?.name ?? null,
      coinExpiryDate: coinsExpireAt && toLocalDate(coinsExpireAt, timezone),
    }),
  );
}
