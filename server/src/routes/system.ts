import { Health, ServerConfig } from '@noonplate/contracts';
import type { AppContext } from '../context';
import { PUBLIC } from '../http/access';
import type { App } from '../http/types';
import { pingDatabase } from '../database/connection';
import { DatabaseUnavailableError } from '../errors';

export function registerSystemRoutes(app: App, context: AppContext): void {
  app.get(
    '/health',
    { config: PUBLIC, schema: { response: { 200: Health } } },
    async () => {
      await pingDatabase(context.database).catch(() => {
        throw new DatabaseUnavailableError();
      });
      return { status: 'ok' } as const;
    },
  );

  app.get(
    '/config',
    { config: PUBLIC, schema: { response: { 200: ServerConfig } } },
    () => ({
      isCardPaymentAvailable: context.paymentGateway !== null,
      isPushAvailable: context.push !== null,
      isSmsAvailable: context.smsSender !== null,
      termsUrl: context.settings.termsUrl ?? null,
      privacyUrl: context.settings.privacyUrl ?? null,
    }),
  );
}
