import { pathToFileURL } from 'node:url';
import { mapValues } from 'es-toolkit';
import { getErrorCode, OperatorError } from '../operatorErrors';
import type { OperatorProviders } from './types';

type ModuleExports = Record<string, Record<string, unknown> | null | undefined>;

const METHODS_BY_PROVIDER = {
  paymentGateway: ['getCard', 'charge', 'findCharge', 'refund'],
  push: ['send'],
  smsSender: ['send'],
} satisfies {
  [Name in keyof OperatorProviders]: (keyof NonNullable<
    OperatorProviders[Name]
  >)[];
};

async function importModule(modulePath: string): Promise<ModuleExports> {
  try {
    return (await import(pathToFileURL(modulePath).href)) as ModuleExports;
  } catch (error) {
    throw new OperatorError(
      `cannot import PROVIDERS_MODULE (${getErrorCode(error)}); run "node ${modulePath}" for details`,
    );
  }
}

/** `modulePath` names an ES module that exports any of the providers by name. */
export async function loadOperatorProviders(
  modulePath: string | undefined,
): Promise<OperatorProviders> {
  const moduleExports = modulePath ? await importModule(modulePath) : {};
  const providers = mapValues(
    METHODS_BY_PROVIDER,
    (_, name): unknown => moduleExports[name] || null,
  );
  if (modulePath && !Object.values(providers).some(Boolean))
    throw new OperatorError(
      `PROVIDERS_MODULE must have at least one of the named exports ${Object.keys(providers).join(', ')}`,
    );
  const missingMethods = Object.entries(METHODS_BY_PROVIDER).flatMap(
    ([name, methods]) => {
      const provider = moduleExports[name];
      return methods
        .filter(method => provider && typeof provider[method] !== 'function')
        .map(method => `${name}.${method}`);
    },
  );
  if (missingMethods.length > 0)
    throw new OperatorError(
      `PROVIDERS_MODULE lacks the methods ${missingMethods.join(', ')}`,
    );
  return providers as OperatorProviders;
}
