import { pathToFileURL } from 'node:url';
import type { Logger } from 'pino';
import type { OperatorProviders } from './types';

/** `modulePath` names an ES module that exports any of the providers by name. */
export async function loadOperatorProviders(
  modulePath: string | undefined,
  logger: Logger,
): Promise<OperatorProviders> {
  const {
    paymentGateway = null,
    push = null,
    smsSender = null,
  } = modulePath === undefined
    ? {}
    : ((await import(
        pathToFileURL(modulePath).href
      )) as Partial<OperatorProviders>);
  const providers = { paymentGateway, push, smsSender };
  for (const [name, provider] of Object.entries(providers)) {
    if (provider === null)
      logger.warn(
        `PROVIDERS_MODULE supplies no ${name}; its features are unavailable`,
      );
  }
  return providers;
}
