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
    FOREIGN KEY (user_id) REFERENCES users (id)`,
  ),
  defineTable(
    'outbox_messages',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    channel VARCHAR(8) COLLATE ascii_bin NOT NULL,
    user_id BIGINT NOT NULL,
    kind VARCHAR(32) NOT NULL,
    order_id BIGINT NULL,
    title VARCHAR(255) NOT NULL,
    text TEXT NOT NULL,
    due_at DATETIME(3) NULL COMMENT 'Time of the next attempt; null once the message is undeliverable. A sent message is deleted.',
    created_at DATETIME(3) NOT NULL,
    INDEX channel_due (channel, due_at)`,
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
]);
