import { type RawBuilder, sql } from 'kysely';
import { normalizeLine } from '../utils/text';

/**
 * Returns a LIKE pattern that matches text containing `search` literally. Keyboards differ in the
 * apostrophe that they type, so an apostrophe matches any character.
 */
export function toContainsPattern(search: string): string {
  const pattern = normalizeLine(search)
    .replace(/[\\%_]/g, '\\$&')
    .replace(/['’]/g, '_');
  return `%${pattern}%`;
}

/** Matches the `users` rows whose name or email contains `search`. */
export function buildUserSearchCondition(search: string): RawBuilder<boolean> {
  const pattern = toContainsPattern(search);
  return sql<boolean>`(users.name LIKE ${pattern} OR users.email LIKE ${pattern.toLowerCase()})`;
}
