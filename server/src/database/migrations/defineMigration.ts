import { type Migration, sql } from 'kysely';

export function defineTable(name: string, definition: string): string {
  // MySQL commits DDL immediately. IF NOT EXISTS lets an interrupted migration run again.
  return `CREATE TABLE IF NOT EXISTS ${name} (${definition}) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci`;
}

export function defineMigration(statements: string[]): Migration {
  return {
    async up(database): Promise<void> {
      for (const statement of statements) {
        await sql.raw(statement).execute(database);
      }
    },
  };
}
