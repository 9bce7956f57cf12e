import type { AdminLogEntry, Page, PageQuery } from '@noonplate/contracts';
import type { Database } from '../../../database/connection';
import { mapPage, readPage } from '../../../database/pagination';

export async function listLogEntries(
  database: Database,
  pageQuery: PageQuery,
): Promise<Page<AdminLogEntry>> {
  const query = database
    .selectFrom('adminLogEntries')
    .leftJoin('users', 'users.id', 'adminLogEntries.adminId')
    .select([
      'adminLogEntries.id',
      'adminLogEntries.createdAt',
      'action',
      'summary',
      'note',
      'users.name as adminName',
    ]);
  return mapPage(
    await readPage(query, 'adminLogEntries.id', pageQuery),
    row => ({ ...row, createdAt: row.createdAt.toISOString() }),
  );
}
