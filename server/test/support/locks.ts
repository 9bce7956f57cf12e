import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import type { TestServer } from './testServer';

/** Waits until another connection runs a single-column read of `table`, whose rows the caller has locked. */
export function waitForBlockedRead({ database }: TestServer, table: string) {
  return vi.waitFor(
    async () => {
      const { rows } = await sql`
      SELECT 1 FROM information_schema.processlist
      WHERE db = DATABASE() AND info REGEXP ${`^SELECT [^ ]+ FROM .?${table}`}`.execute(
        database,
      );
      expect(rows).not.toHaveLength(0);
    },
    { timeout: 10_000 },
  );
}
