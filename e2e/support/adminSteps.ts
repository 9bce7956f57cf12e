import { connectDatabase } from '@noonplate/server/database/connection';
import type { DevApi } from '../../dev/client/devApi';
import type { TestSession } from './testAccounts';

/** Inserts one undeliverable mail, and withdraws the menus of March 9. */
export async function createAttentionRows(databaseUrl: string) {
  const database = connectDatabase(databaseUrl, 1);
  await database
    .insertInto('outboxMessages')
    .values({
      channel: 'mail',
      kind: 'waitlist_confirmation',
      recipient: 'robin@example.com',
      title: "You're on the waitlist",
      text: '',
      createdAt: new Date('2027-02-26'),
    })
    .execute();
  await database
    .updateTable('menuDays')
    .set({ isOffered: false })
    .where('date', '=', '2027-03-09')
    .execute();
  await database.destroy();
}

/** The gateway keeps timing out afterward. */
export async function createUnconfirmedTopUp(
  devApi: DevApi,
  customer: TestSession,
) {
  await devApi.updateGatewaySettings({ failureMode: 'timeout_before_charge' });
  await customer.sendRequest(
    'POST',
    '/wallet/topup',
    { amountCents: 2500 },
    { 'idempotency-key': 'top-up-1' },
  );
}
