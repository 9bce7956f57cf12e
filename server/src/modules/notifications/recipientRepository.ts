import type { Database } from '../../database/connection';

export async function listAdminIds(database: Database): Promise<string[]> {
  const admins = await database
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .where('deactivatedAt', 'is', null)
    .where('deletedAt', 'is', null)
    .execute();
  return admins.map(admin => admin.id);
}
