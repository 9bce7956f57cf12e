import { normalizeLine } from '../utils/text';

/** Returns a LIKE pattern that matches text containing `search` literally. */
export function toContainsPattern(search: string): string {
  return `%${normalizeLine(search).replace(/[\\%_]/g, '\\$&')}%`;
}
