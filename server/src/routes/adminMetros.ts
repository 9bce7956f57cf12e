import { Metro, Page } from '@noonplate/contracts';
import type { AppContext } from '../context';
import { toSinglePage } from '../database/pagination';
import { ADMIN } from '../http/access';
import type { App } from '../http/types';
import { listMetros } from '../modules/admin/metros/metroReadRepository';

export function registerAdminMetroRoutes(app: App, context: AppContext): void {
  app.get(
    '/admin/metros',
    { config: ADMIN, schema: { response: { 200: Page(Metro) } } },
    async () => toSinglePage(await listMetros(context.database)),
  );
}
