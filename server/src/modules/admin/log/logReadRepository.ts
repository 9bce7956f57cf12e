import type { AdminLogEntry, Page, PageQuery } from '@noonplate/contracts';
import type { Database } from '../../../database/connection';
import { mapPage, readPage } from '../../../database/pagination';
import { toLocalDate, toLocalTime } from '../../../utils/time';

export async function listLogEntries(
  database: Database,
  timezone: string,
  pageQuery: PageQuery,
): Promise<Page<AdminLogEntry>> {
  const query = database
    .selectFrom('adminLogEntries')
    .leftJoin('users', 'users.id', 'adminLogEntries.adminId')
    .leftJoin(
      'users as customers',
      'customers.id',
      'adminLogEntries.customerId',
    )
    .select([
      'adminLogEntries.id',
      'adminLogEntries.createdAt',
      'action',
      'summary',
      'note',
      'users.name as adminName',
      'customers.name as customerName',
    ]);
  return mapPage(
    await readPage(query, 'adminLogEntries.id', pageQuery),
    row => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
      date: toLocalDate(row.createdAt, timezone),
      localTime: toLocalTime(row.createdAt, timezone),
    }),
  );
}
