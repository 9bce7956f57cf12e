import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './connection';

const PLACEHOLDER_PREFIX = '\0parameter:';

/**
 * Builds and compiles a query once instead of on every call, for routes where that dominates the cost.
 * `build` receives placeholders, so it may only pass each parameter on as a value.
 */
export function precompileQuery<
  Parameters extends Record<string, unknown>,
  Row,
>(
  build: (database: Database, parameters: Parameters) => Compilable<Row>,
): (database: Database, parameters: Parameters) => Promise<Row[]> {
  const placeholders = new Proxy({} as Parameters, {
    get: (_, name) => PLACEHOLDER_PREFIX + String(name),
  });
  let template: CompiledQuery<Row> | undefined;
  return async (database, parameters) => {
    template ??= build(database, placeholders).compile();
    const values = template.parameters.map(value =>
      typeof value === 'string' && value.startsWith(PLACEHOLDER_PREFIX)
        ? parameters[value.slice(PLACEHOLDER_PREFIX.length)]
        : value,
    );
    const { rows } = await database.executeQuery<Row>({
      ...template,
      parameters: values,
    });
    return rows;
  };
}
