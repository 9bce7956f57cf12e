import { TimeoutError } from 'p-timeout';
import type { Logger } from 'pino';

const PROVIDER_TIMEOUT_MS = 10_000;

/** Resolves to `unknown` when the call fails or times out: it may or may not have taken effect. */
export async function callProvider<T>(
  logger: Logger,
  operationName: string,
  operation: () => Promise<T>,
): Promise<T | 'unknown'> {
  // p-timeout captures a stack trace on every call, which costs a tenth of the cutoff's CPU time.
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new TimeoutError()), PROVIDER_TIMEOUT_MS);
  });
  try {
    return await Promise.race([operation(), timeout]);
  } catch (error) {
    // A provider's message can quote an address or a token, so only its type and code are logged.
    const { name, code } = Object(error) as { name?: string; code?: string };
    logger.warn(
      { operationName, errorName: name, errorCode: code },
      'provider call failed',
    );
    return 'unknown';
  } finally {
    clearTimeout(timer);
  }
}
