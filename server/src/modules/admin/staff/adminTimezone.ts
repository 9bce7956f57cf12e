import { minBy } from 'es-toolkit';
import type { Transaction } from '../../../database/transaction';
import { listMetroTimezones } from '../../metros/metroRepository';
import { updateUser } from '../../users/userRepository';
import { lockAdmins } from './staffRepository';

const INITIAL_TIMEZONE = 'America/New_York';

/** Admins belong to no metro, and use the time zone of the first one. */
export async function getAdminTimezone(
  transaction: Transaction,
): Promise<string> {
  const metros = await listMetroTimezones(transaction);
  return minBy(metros, metro => Number(metro.id))?.timezone ?? INITIAL_TIMEZONE;
}

export async function updateAdminTimezones(
  transaction: Transaction,
): Promise<void> {
  const timezone = await getAdminTimezone(transaction);
  for (const admin of await lockAdmins(transaction))
    if (admin.timezone !== timezone)
      await updateUser(transaction, admin.id, { timezone });
}
