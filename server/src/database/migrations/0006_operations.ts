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
  defineTable(
    'support_threads',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    user_id BIGINT NOT NULL,
    topic VARCHAR(32) NOT NULL,
    order_id BIGINT NULL COMMENT 'The most recently attached order.',
    status VARCHAR(16) NOT NULL,
    status_changed_at DATETIME(3) NOT NULL,
    is_urgent BOOLEAN NOT NULL DEFAULT FALSE,
    has_unread_reply BOOLEAN NOT NULL DEFAULT FALSE,
    last_message_id BIGINT NULL COMMENT 'The latest message that is not automatic.',
    request_key VARCHAR(128) COLLATE utf8mb4_bin NULL COMMENT 'The Idempotency-Key that created the thread.',
    INDEX (status, is_urgent DESC, status_changed_at, id),
    INDEX (status, last_message_id),
    INDEX (user_id, last_message_id),
    FOREIGN KEY (user_id) REFERENCES users (id),
    FOREIGN KEY (order_id) REFERENCES orders (id) ON DELETE SET NULL`,
  ),
  defineTable(
    'support_messages',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    thread_id BIGINT NOT NULL,
    from_role VARCHAR(16) NOT NULL,
    is_automatic BOOLEAN NOT NULL DEFAULT FALSE,
    text TEXT NOT NULL,
    order_id BIGINT NULL,
    created_at DATETIME(3) NOT NULL,
    FOREIGN KEY (thread_id) REFERENCES support_threads (id) ON DELETE CASCADE,
    FOREIGN KEY (order_id) REFERENCES orders (id) ON DELETE SET NULL`,
  ),
  defineTable(
    'job_polls',
    `
    name VARCHAR(64) NOT NULL PRIMARY KEY,
    polled_at DATETIME(3) NOT NULL COMMENT 'The last successful poll by any worker.'`,
  ),
  defineTable(
    'daily_totals',
    `
    metro_id BIGINT NOT NULL,
    date DATE NOT NULL,
    order_count INT NOT NULL,
    revenue_cents INT NOT NULL,
    delivered_count INT NOT NULL,
    on_time_count INT NOT NULL,
    rating_count INT NOT NULL,
    star_sum INT NOT NULL,
    due_at DATETIME(3) NOT NULL COMMENT 'Time of the next refresh.',
    PRIMARY KEY (metro_id, date)`,
  ),
  defineTable(
    'manual_payouts',
    `
    source VARCHAR(16) NOT NULL,
    source_id BIGINT NOT NULL COMMENT 'account_deletions.user_id or card_refunds.id.',
    paid_cents INT NOT NULL COMMENT 'The total that admins have paid outside the gateway.',
    PRIMARY KEY (source, source_id)`,
  ),
]);
