import { defineMigration, defineTable } from './defineMigration';

export const notificationsMigration = defineMigration([
  defineTable(
    'notifications',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    user_id BIGINT NOT NULL,
    kind VARCHAR(32) NOT NULL,
    order_id BIGINT NULL,
    title VARCHAR(255) NOT NULL,
    text TEXT NOT NULL,
    is_read BOOLEAN NOT NULL DEFAULT FALSE,
    sent_at DATETIME(3) NOT NULL,
    INDEX user_list (user_id, id),
    INDEX user_unread (user_id, is_read),
    INDEX (sent_at),
    FOREIGN KEY (user_id) REFERENCES users (id)`,
  ),
  defineTable(
    'outbox_messages',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    channel VARCHAR(8) COLLATE ascii_bin NOT NULL,
    is_bulk BOOLEAN NOT NULL DEFAULT FALSE,
    user_id BIGINT NULL,
    recipient VARCHAR(320) NULL COMMENT 'Email address or phone number; null to look up the email or devices of user_id.',
    kind VARCHAR(32) NOT NULL,
    order_id BIGINT NULL,
    title VARCHAR(255) NOT NULL,
    text TEXT NOT NULL,
    line_items JSON NULL,
    due_at DATETIME(3) NULL COMMENT 'Time of the next attempt; null once the message is undeliverable. A sent message is deleted.',
    expires_at DATETIME(3) NULL,
    created_at DATETIME(3) NOT NULL,
    INDEX channel_due (channel, is_bulk, due_at),
    INDEX (created_at)`,
  ),
  defineTable(
    'devices',
    `
    token VARCHAR(512) COLLATE ascii_bin NOT NULL PRIMARY KEY,
    user_id BIGINT NOT NULL,
    auth_token_hash BINARY(32) NOT NULL UNIQUE COMMENT 'Revoking the token unregisters the device.',
    FOREIGN KEY (user_id) REFERENCES users (id),
    FOREIGN KEY (auth_token_hash) REFERENCES auth_tokens (token_hash) ON DELETE CASCADE`,
  ),
  defineTable(
    'notification_mutes',
    `
    user_id BIGINT NOT NULL,
    category VARCHAR(32) COLLATE ascii_bin NOT NULL,
    PRIMARY KEY (user_id, category),
    FOREIGN KEY (user_id) REFERENCES users (id)`,
  ),
  defineTable(
    'reminder_scans',
    `
    cutoff_at DATETIME(3) NOT NULL PRIMARY KEY,
    last_order_id BIGINT NOT NULL DEFAULT 0 COMMENT 'Cursor of the current pass over the orders with this cutoff.',
    due_at DATETIME(3) NOT NULL`,
  ),
  defineTable(
    'order_reminders',
    `
    order_id BIGINT NOT NULL PRIMARY KEY,
    cutoff_at DATETIME(3) NOT NULL,
    INDEX (cutoff_at)`,
  ),
]);
