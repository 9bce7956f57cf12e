import type { Role } from '@noonplate/contracts';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';

/** Returns every admin, and the chefs of these metros. */
export function listAlertedStaff(
  database: Database,
  metroIds: string[],
): Promise<{ id: string; role: Role; metroId: string | null }[]> {
  return database
    .selectFrom('users')
    .select(['id', 'role', 'metroId'])
    .where('role', 'in', ['admin', 'chef'])
    .where(builder =>
      builder('role', '=', 'admin').or('metroId', 'in', toIdList(metroIds)),
    )
    .where('deactivatedAt', 'is', null)
    .where('deletedAt', 'is', null)
    .execute();
}
