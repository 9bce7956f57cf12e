import type {
  CoinSource,
  FailReason,
  Page,
  PageQuery,
  WalletTransactionType,
} from '@noonplate/contracts';
import type { Insertable, Selectable } from 'kysely';
import {
  incrementRows,
  insertRow,
  insertRows,
} from '../../database/batchWrites';
import type { DishContent } from '../../database/columnTypes';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import { readPage } from '../../database/pagination';
import type {
  CoinLots,
  Wallets,
  WalletTransactions,
} from '../../database/tables';
import type { Transaction } from '../../database/transaction';

export type CoinLot = Selectable<CoinLots>;
type LedgerRecord = Selectable<WalletTransactions>;

/** A signed change of either the cash balance or one coin lot. */
export interface LedgerEntry {
  userId: string;
  type: WalletTransactionType;
  orderId: string | null;
  amountCents: number | null;
  coins: number | null;
  coinLotId: string | null;
}

export async function insertWallet(
  database: Database,
  userId: string,
): Promise<void> {
  await database.insertInto('wallets').values({ userId }).execute();
}

export function listWallets(
  database: Database,
  userIds: string[],
): Promise<Selectable<Wallets>[]> {
  return database
    .selectFrom('wallets')
    .selectAll()
    .where('userId', 'in', toIdList(userIds))
    .execute();
}

/** The wallets row is the lock of a user's cash and coin lots. */
export function lockWallets(
  transaction: Transaction,
  userIds: string[],
): Promise<Selectable<Wallets>[]> {
  return transaction
    .selectFrom('wallets')
    .selectAll()
    .where('userId', 'in', toIdList(userIds))
    .forUpdate()
    .execute();
}

/** `remaining` is 0 until the `coin_earn` entry increments it. */
export function insertCoinLot(
  transaction: Transaction,
  lot: Omit<Insertable<CoinLots>, 'remaining'>,
): Promise<string> {
  return insertRow(transaction, 'coinLots', lot);
}

/** Returns the lots that have coins and are valid at `validAt`, earliest expiry first. */
export function listSpendableLots(
  database: Database,
  userIds: string[],
  validAt: Date,
): Promise<CoinLot[]> {
  return database
    .selectFrom('coinLots')
    .selectAll()
    .where('userId', 'in', toIdList(userIds))
    .where('expiresAt', '>', validAt)
    .where('remaining', '>', 0)
    .orderBy('expiresAt')
    .orderBy('id')
    .execute();
}

/** The only writer of balances, so they always equal the ledger's sums. The caller holds the wallet locks. */
export async function appendLedgerEntries(
  transaction: Transaction,
  entries: LedgerEntry[],
  now: Date,
): Promise<void> {
  await insertRows(
    transaction,
    'walletTransactions',
    entries.map(entry => ({ ...entry, createdAt: now })),
  );
  await incrementRows(
    transaction,
    'wallets',
    'userId',
    'cashCents',
    entries.flatMap(({ userId, amountCents }) =>
      amountCents ? [[userId, amountCents]] : [],
    ),
  );
  await incrementRows(
    transaction,
    'coinLots',
    'id',
    'remaining',
    entries.flatMap(({ coinLotId, coins }) =>
      coinLotId && coins ? [[coinLotId, coins]] : [],
    ),
  );
}

export function listOrderDebits(
  database: Database,
  orderIds: string[],
): Promise<LedgerRecord[]> {
  return database
    .selectFrom('walletTransactions')
    .selectAll()
    .where('orderId', 'in', toIdList(orderIds))
    .where('type', 'in', ['spend', 'coin_spend'])
    .execute();
}

interface LedgerView extends LedgerRecord {
  dishContent: DishContent | null;
  failReason: FailReason | null;
  coinSource: CoinSource | null;
  coinsExpireAt: Date | null;
}

export function readLedgerPage(
  database: Database,
  userId: string,
  page: PageQuery,
): Promise<Page<LedgerView>> {
  const query = database
    .selectFrom('walletTransactions')
    .leftJoin('orders', 'orders.id', 'walletTransactions.orderId')
    .leftJoin('dishRevisions', 'dishRevisions.id', 'orders.dishRevisionId')
    .leftJoin('coinLots', 'coinLots.id', 'walletTransactions.coinLotId')
    .selectAll('walletTransactions')
    .select([
      'content as dishContent',
      'failReason',
      'source as coinSource',
      'expiresAt as coinsExpireAt',
    ])
    .where('walletTransactions.userId', '=', userId);
  return readPage(query, 'walletTransactions.id', page);
}

export async function listExpiredLotOwners(
  database: Database,
  now: Date,
  limit: number,
): Promise<string[]> {
  const rows = await database
    .selectFrom('coinLots')
    .select('userId')
    .where('remaining', '>', 0)
    .where('expiresAt', '<=', now)
    .limit(limit)
    .execute();
  return rows.map(row => row.userId);
}

/** Includes the lots that have expired. */
export function listUnspentLots(
  database: Database,
  userIds: string[],
): Promise<CoinLot[]> {
  return database
    .selectFrom('coinLots')
    .selectAll()
    .where('userId', 'in', toIdList(userIds))
    .where('remaining', '>', 0)
    .execute();
}
