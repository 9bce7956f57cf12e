import { CamelCasePlugin, type UnknownRow } from 'kysely';

interface ColumnMapping {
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
  readonly #mappings = new Map<string, ColumnMapping>();

  protected override mapRow(row: UnknownRow): UnknownRow {
    const mappedRow: UnknownRow = {};
    for (const column in row) {
      let mapping = this.#mappings.get(column);
      if (!mapping) {
        mapping = {
          key: this.camelCase(column),
          convert: getConverter(column),
        };
        this.#mappings.set(column, mapping);
      }
      const value = row[column];
      mappedRow[mapping.key] =
        mapping.convert && value !== null ? mapping.convert(value) : value;
    }
    return mappedRow;
  }
}
