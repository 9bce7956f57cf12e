import { hasErrorCode } from '@noonplate/server/errors';
import { DevSetupError, getDevDatabaseUrl } from './devDatabase';
import { startDevServer } from './startDevServer';

function parseStartTime(value: string | undefined): Date | undefined {
  if (!value) return undefined;
  if (Number.isNaN(Date.parse(value)))
    throw new DevSetupError(
      `DEV_START_TIME must be an ISO 8601 instant, received "${value}".`,
    );
  return new Date(value);
}

/** Starts the dev API, or prints what the developer must fix and exits. */
export async function startFromEnvironment(): Promise<void> {
  const {
    PORT = '4000',
    DEV_START_TIME,
    DEV_SCHEDULER,
    DEV_SEED,
  } = process.env;
  try {
    const server = await startDevServer({
      databaseUrl: getDevDatabaseUrl(),
      port: Number(PORT),
      startTime: parseStartTime(DEV_START_TIME),
      isSchedulerEnabled: DEV_SCHEDULER !== 'off',
      seed: DEV_SEED === 'none' ? 'none' : 'full',
    });
    console.log(`Noonplate API: ${server.url}`);
  } catch (error) {
    if (error instanceof DevSetupError) console.error(error.message);
    else if (hasErrorCode(error, 'EADDRINUSE'))
      console.error(`Port ${PORT} is in use. Set PORT to a free port.`);
    else throw error;
    process.exit(1);
  }
}
