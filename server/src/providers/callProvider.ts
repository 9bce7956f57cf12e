import pTimeout from 'p-timeout';
import type { Logger } from 'pino';

const PROVIDER_TIMEOUT_MS = 10_000;

/** Resolves to `unknown` when the call fails or times out: it may or may not have taken effect. */
export async function callProvider<T>(
  logger: Logger,
  operationName: string,
  operation: () => Promise<T>,
): Promise<T | 'unknown'> {
  try {
    return await pTimeout(operation(), { milliseconds: PROVIDER_TIMEOUT_MS });
  } catch (error) {
    // A provider's message can quote an address or a token, so only its type and code are logged.
    const { name, code } = Object(error) as { name?: string; code?: string };
    logger.warn(
      { operationName, errorName: name, errorCode: code },
      'provider call failed',
    );
    return 'unknown';
  }
}
