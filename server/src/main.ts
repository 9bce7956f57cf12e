// Production entry point. Usage: main [api | worker]; without an argument, one process is both.
import { createApp } from './app';
import { loadConfig } from './config';
import type { AppContext } from './context';
import { connectDatabase } from './database/connection';
import { startScheduler } from './jobs/scheduler';
import { createLogger } from './logger';
import { createFilePhotoStore } from './providers/filePhotoStore';
import { loadOperatorProviders } from './providers/loadOperatorProviders';
import { createSmtpMailer } from './providers/smtpMailer';
import { systemClock } from './providers/systemClock';

const processType = process.argv[2] ?? 'all';
if (!['api', 'worker', 'all'].includes(processType))
  throw new Error(
    `process type must be api or worker, received ${processType}`,
  );

const config = loadConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const context: AppContext = {
  database: connectDatabase(config.DATABASE_URL),
  clock: systemClock,
  logger,
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  photoStore: createFilePhotoStore(config.PHOTO_DIRECTORY),
  settings: {
    publicUrl: config.PUBLIC_URL.replace(/\/$/, ''),
    urlSigningSecret: config.URL_SIGNING_SECRET,
    paymentConcurrency: config.PAYMENT_CONCURRENCY,
    trustedProxies: config.TRUSTED_PROXIES,
    termsUrl: config.TERMS_URL,
    privacyUrl: config.PRIVACY_URL,
  },
  ...(await loadOperatorProviders(config.PROVIDERS_MODULE, logger)),
};

const app = processType === 'worker' ? null : await createApp(context);
await app?.listen({ host: config.HOST, port: config.PORT });
const scheduler = processType === 'api' ? null : startScheduler(context);
logger.info({ processType }, 'process started');

async function shutDown(): Promise<void> {
  await Promise.all([app?.close(), scheduler?.stop()]);
  context.mailer.close();
  await context.database.destroy();
}

for (const signal of ['SIGINT', 'SIGTERM'])
  process.once(signal, () => void shutDown());
