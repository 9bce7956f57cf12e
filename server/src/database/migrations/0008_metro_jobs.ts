import { defineMigration, defineTable } from './defineMigration';

export const metroJobsMigration = defineMigration([
  defineTable(
    'dispatch_checks',
    `
    cutoff_at DATETIME(3) NOT NULL PRIMARY KEY,
    due_at DATETIME(3) NOT NULL COMMENT 'Time of the next search for unassigned orders with this cutoff.',
    version INT NOT NULL COMMENT 'Incremented when an order with this cutoff loses its courier.'`,
  ),
  defineTable(
    'metro_status_changes',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    metro_id BIGINT NOT NULL,
    is_active BOOLEAN NOT NULL,
    FOREIGN KEY (metro_id) REFERENCES metros (id)`,
  ),
  `ALTER TABLE deliveries ADD window_end_at DATETIME(3)
    COMMENT 'A copy of the end of the window, which saves reports a lookup. If NULL, they read the address.'`,
  // INVISIBLE keeps the generated column out of SELECT *, whose rows can then be inserted again.
  `ALTER TABLE address_revisions ADD content_zip VARCHAR(5) AS (JSON_VALUE(content, '$.zip')) VIRTUAL INVISIBLE`,
  'CREATE INDEX content_zip ON address_revisions (content_zip)',
  'CREATE INDEX metro_revision ON addresses (metro_id, deleted_at, revision_id, user_id)',
]);
