import { expect } from 'vitest';
import type { Database } from '../../src/database/connection';
import { auditData } from '../../src/modules/audit/auditData';

export async function listViolations(
  ...parameters: Parameters<typeof auditData>
) {
  const violations = [];
  for await (const violation of auditData(...parameters))
    violations.push(violation);
  return violations;
}

/**
 * Asserts that the data audit passes, so a test that corrupts data must restore it.
 * Without `now`, every planned order counts as open.
 */
export async function assertInvariants(database: Database, now = new Date(0)) {
  expect(await listViolations(database, now)).toEqual([]);
}
