import { memoize } from 'es-toolkit';
import {
  CamelCasePlugin,
  type PluginTransformResultArgs,
  type QueryResult,
  type UnknownRow,
} from 'kysely';

interface ColumnMapping {
  column: string;
  key: string;
  convert: ((value: unknown) => unknown) | null;
}

function getConverter(column: string): ColumnMapping['convert'] {
  if (/(^|_)id$/.test(column)) return String;
  if (/^(is|has)_/.test(column)) return Boolean;
  return null;
}

/** Maps columns to camelCase keys, `id` and `*_id` to strings, and `is_*` and `has_*` to booleans. */
export class RowMappingPlugin extends CamelCasePlugin {
  readonly #getMapping = memoize((column: string): ColumnMapping => ({
    column,
    key: this.camelCase(column),
    convert: getConverter(column),
  }));

  override transformResult({
    result,
  }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const mappings = Object.keys(result.rows[0] ?? {}).map(column =>
      this.#getMapping(column),
    );
    const rows = result.rows.map(row => {
      const mappedRow: UnknownRow = {};
      for (const { column, key, convert } of mappings) {
        const value = row[column];
        mappedRow[key] = convert && value !== null ? convert(value) : value;
      }
      return mappedRow;
    });
    return Promise.resolve({ ...result, rows });
  }
}
