import { type Migration, sql } from 'kysely';
import { getErrorCode } from '../../operatorErrors';

// MySQL has no IF NOT EXISTS for a column or an index that an interrupted run has added.
const ALREADY_APPLIED_CODES = ['ER_DUP_FIELDNAME', 'ER_DUP_KEYNAME'];

export function defineTable(name: string, definition: string): string {
  // MySQL commits DDL immediately. IF NOT EXISTS lets an interrupted migration run again.
  return `CREATE TABLE IF NOT EXISTS ${name} (${definition}) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci`;
}

export function defineMigration(statements: string[]): Migration {
  return {
    async up(database): Promise<void> {
      for (const statement of statements) {
        try {
          await sql.raw(statement).execute(database);
        } catch (error) {
          if (!ALREADY_APPLIED_CODES.includes(getErrorCode(error))) throw error;
        }
      }
    },
  };
}
