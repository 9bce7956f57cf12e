// Production entry point. Usage: main [api | worker]; without an argument, one process is both.
import type { FastifyInstance } from 'fastify';
import { createApp } from './app';
import { type Config, loadConfig } from './config';
import type { AppContext } from './context';
import { connectDatabase } from './database/connection';
import { startScheduler } from './jobs/scheduler';
import { createLogger } from './logger';
import { createMetricsApp } from './metrics/metricsApp';
import {
  exitOnOperatorError,
  getErrorCode,
  OperatorError,
} from './operatorErrors';
import { createFilePhotoStore } from './providers/filePhotoStore';
import { loadOperatorProviders } from './providers/loadOperatorProviders';
import { createSmtpMailer } from './providers/smtpMailer';
import { systemClock } from './providers/systemClock';
import { registerShutdown } from './shutdown';
import {
  assertDatabaseMigrated,
  assertDatabaseReachable,
  preparePhotoDirectory,
} from './startupChecks';

async function createContext(config: Config): Promise<AppContext> {
  const providers = await loadOperatorProviders(config.PROVIDERS_MODULE);
  await preparePhotoDirectory(config.PHOTO_DIRECTORY);
  const database = connectDatabase(
    config.DATABASE_URL,
    config.DATABASE_POOL_SIZE,
  );
  await assertDatabaseReachable(database);
  await assertDatabaseMigrated(database);

  const logger = createLogger(config.LOG_LEVEL);
  for (const [name, provider] of Object.entries(providers)) {
    if (provider === null)
      logger.warn(
        `PROVIDERS_MODULE supplies no ${name}; its features are unavailable`,
      );
  }
  return {
    ...providers,
    database,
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
  };
}

async function startListening(
  app: FastifyInstance | null,
  host: string,
  port: number | undefined,
): Promise<string | undefined> {
  try {
    return await app?.listen({ host, port });
  } catch (error) {
    throw new OperatorError(
      `cannot listen on ${host}:${String(port)} (${getErrorCode(error)})`,
    );
  }
}

async function startProcess(processType = 'all'): Promise<void> {
  if (!['api', 'worker', 'all'].includes(processType))
    throw new OperatorError(
      `process type must be api or worker, received ${processType}`,
    );
  const config = loadConfig(process.env);
  const context = await createContext(config);
  const app = processType === 'worker' ? null : await createApp(context);
  const metricsApp =
    config.METRICS_PORT === undefined ? null : createMetricsApp(context, app);
  const url = await startListening(app, config.HOST, config.PORT);
  const metricsUrl = await startListening(
    metricsApp,
    config.METRICS_HOST,
    config.METRICS_PORT,
  );
  const scheduler = processType === 'api' ? null : startScheduler(context);

  registerShutdown(context.logger, async () => {
    await Promise.all([app?.close(), metricsApp?.close(), scheduler?.stop()]);
    context.mailer.close();
    await context.database.destroy();
  });
  context.logger.info({ processType, url, metricsUrl }, 'process started');
}

await startProcess(process.argv[2]).catch(exitOnOperatorError);
