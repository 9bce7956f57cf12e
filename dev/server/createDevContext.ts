import type { AppContext } from '@noonplate/server/context';
import type { Database } from '@noonplate/server/database/connection';
import { createLogger } from '@noonplate/server/logger';
import { createFilePhotoStore } from '@noonplate/server/providers/filePhotoStore';
import { createSmtpMailer } from '@noonplate/server/providers/smtpMailer';
import type { Clock } from '@noonplate/server/providers/types';
import { getDevSettings } from '../fakes/devTables';
import { createFakePaymentGateway } from '../fakes/fakePaymentGateway';
import { createFakePush } from '../fakes/fakePush';
import { createFakeSmsSender } from '../fakes/fakeSmsSender';
import { startSmtpListener } from '../fakes/smtpListener';
import { getPhotoDirectory } from './devDatabase';

interface DevContext {
  context: AppContext;
  smtpUrl: string;
  close: () => Promise<void>;
}

/** Builds the server's dependencies with the fakes in place of the operator's providers. */
export async function createDevContext(
  database: Database,
  databaseUrl: string,
  clock: Clock,
): Promise<DevContext> {
  const smtpListener = await startSmtpListener(database, clock);
  const { urlSigningSecret } = await getDevSettings(database);
  const context: AppContext = {
    database,
    clock,
    logger: createLogger('warn'),
    mailer: createSmtpMailer(
      smtpListener.url,
      'Noonplate <hello@noonplate.example>',
    ),
    photoStore: createFilePhotoStore(getPhotoDirectory(databaseUrl)),
    paymentGateway: createFakePaymentGateway(database),
    push: createFakePush(database, clock),
    smsSender: createFakeSmsSender(database, clock),
    settings: {
      publicUrl: '',
      urlSigningSecret,
      paymentConcurrency: 64,
      termsUrl: 'https://noonplate.example/terms',
      privacyUrl: 'https://noonplate.example/privacy',
    },
  };
  return {
    context,
    smtpUrl: smtpListener.url,
    close(): Promise<void> {
      context.mailer.close();
      return smtpListener.close();
    },
  };
}
