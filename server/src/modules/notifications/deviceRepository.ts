import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { Devices } from '../../database/tables';
import { runTransaction } from '../../database/transaction';

/** A device token belongs to the session that registered it last, and a session has one device token. */
export async function saveDevice(
  database: Database,
  device: Insertable<Devices>,
): Promise<void> {
  await runTransaction(database, transaction =>
    transaction.replaceInto('devices').values(device).execute(),
  );
}

export function listDevices(
  database: Database,
  userIds: string[],
): Promise<{ userId: string; token: string }[]> {
  return database
    .selectFrom('devices')
    .select(['userId', 'token'])
    .where('userId', 'in', toIdList(userIds))
    .execute();
}
