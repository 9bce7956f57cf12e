import { defineMigration, defineTable } from './defineMigration';

export const operationsMigration = defineMigration([
  defineTable(
    'admin_log_entries',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    admin_id BIGINT NULL COMMENT 'Null for a server command.',
    action VARCHAR(32) NOT NULL,
    summary TEXT NOT NULL COMMENT 'Never holds personal data of a customer.',
    customer_id BIGINT NULL,
    note TEXT NULL COMMENT 'Free text by the admin. It is erased with the customer.',
    created_at DATETIME(3) NOT NULL,
    INDEX (customer_id)`,
  ),
]);
