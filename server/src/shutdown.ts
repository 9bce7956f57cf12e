import { once } from 'es-toolkit';
import pTimeout from 'p-timeout';
import type { Logger } from 'pino';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Runs `close` on the first SIGINT or SIGTERM, then exits. */
export function registerShutdown(
  logger: Logger,
  close: () => Promise<void>,
): void {
  const shutDown = once(async () => {
    logger.info('process stopping');
    try {
      await pTimeout(close(), { milliseconds: SHUTDOWN_TIMEOUT_MS });
    } catch (error) {
      logger.error({ err: error }, 'shutdown failed');
      process.exitCode = 1;
    }
    // The operator's providers can hold sockets or timers that keep the event loop alive.
    process.exit();
  });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void shutDown());
}
