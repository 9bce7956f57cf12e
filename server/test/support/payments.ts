import type { Wallet, WalletTransaction } from '@noonplate/contracts';
import {
  type FAILURE_MODES,
  updateDevSettings,
} from '../../../dev/fakes/devTables';
import { listFakeCharges } from '../../../dev/fakes/fakePaymentGateway';
import {
  creditWallet,
  type WalletCredit,
} from '../../../dev/server/creditWallet';
import { expectSuccess } from './apiClient';
import type { TestServer } from './testServer';
import type { TestUser } from './users';

export { TEST_CARD_NUMBERS } from '../../../dev/client/testCards';

export function creditTestWallet(
  { context }: TestServer,
  customer: TestUser,
  credit: WalletCredit,
) {
  return creditWallet(context, customer.id, credit);
}

/** The balances of GET /wallet. */
export async function getWallet(customer: TestUser) {
  const { cashCents, coins }: Wallet = await expectSuccess(
    customer.get('/wallet'),
  );
  return { cashCents, coins };
}

export function postTopUp(
  customer: TestUser,
  amountCents: number,
  key = 'key-1',
) {
  return customer.send({
    method: 'POST',
    url: '/wallet/topup',
    headers: { 'idempotency-key': key },
    payload: { amountCents },
  });
}

/** Newest first. */
export async function listTransactions(
  customer: TestUser,
): Promise<WalletTransaction[]> {
  return (await expectSuccess(customer.get('/wallet/transactions'))).items;
}

export function setGatewayFailureMode(
  { database }: TestServer,
  failureMode: (typeof FAILURE_MODES)[number],
) {
  return updateDevSettings(database, { failureMode });
}

/** The gateway's successful charges, oldest first. */
export function listCharges({ database }: TestServer) {
  return listFakeCharges(database);
}
