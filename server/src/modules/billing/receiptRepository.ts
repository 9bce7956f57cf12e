import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';

export async function getDishNamesByRevisionId(
  database: Database,
  revisionIds: Set<string>,
): Promise<Map<string, string>> {
  const rows = await database
    .selectFrom('dishRevisions')
    .selectAll()
    .where('id', 'in', toIdList(revisionIds))
    .execute();
  return new Map(rows.map(row => [row.id, row.content.name]));
}
