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
]);
