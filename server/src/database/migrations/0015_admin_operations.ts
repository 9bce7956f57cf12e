import { defineMigration, defineTable } from './defineMigration';

export const adminOperationsMigration = defineMigration([
  defineTable(
    'problem_reports',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    order_id BIGINT NOT NULL,
    courier_id BIGINT NOT NULL,
    problem VARCHAR(32) NOT NULL,
    reply VARCHAR(32) NULL COMMENT 'The latest reply by an admin.',
    reported_at DATETIME(3) NOT NULL,
    INDEX (reported_at),
    FOREIGN KEY (order_id) REFERENCES orders (id)`,
  ),
  'ALTER TABLE daily_totals ADD failed_count INT NOT NULL DEFAULT 0, ADD refunded_cents INT NOT NULL DEFAULT 0',
  // Makes every row due, so that the refresh job fills the new columns at its first poll.
  'UPDATE daily_totals SET due_at = date',
]);
