import { AdminLogEntry, Page, PageQuery } from '@noonplate/contracts';
import type { AppContext } from '../context';
import { ADMIN } from '../http/access';
import type { App } from '../http/types';
import { listLogEntries } from '../modules/admin/log/logReadRepository';

export function registerAdminLogRoutes(
  app: App,
  { database }: AppContext,
): void {
  app.get(
    '/admin/log',
    {
      config: ADMIN,
      schema: {
        querystring: PageQuery,
        response: { 200: Page(AdminLogEntry) },
      },
    },
    ({ actor, query }) => listLogEntries(database, actor.timezone, query),
  );
}
