import { ZipAvailability, ZipParams } from '@noonplate/contracts';
import type { AppContext } from '../context';
import { PUBLIC } from '../http/access';
import type { App } from '../http/types';
import { getZipAvailability } from '../modules/metros/zipAvailability';

export function registerZipRoutes(app: App, context: AppContext): void {
  app.get(
    '/zips/:zip',
    {
      config: PUBLIC,
      schema: { params: ZipParams, response: { 200: ZipAvailability } },
    },
    ({ params }) => getZipAvailability(context.database, params.zip),
  );
}
