import { defineMigration, defineTable } from './defineMigration';

export const accountsMigration = defineMigration([
  defineTable(
    'metros',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    name VARCHAR(255) NOT NULL UNIQUE,
    timezone VARCHAR(64) NOT NULL,
    kitchen_zip CHAR(5) NOT NULL,
    kitchen_lat DOUBLE NOT NULL,
    kitchen_lng DOUBLE NOT NULL,
    delivery_start CHAR(5) NOT NULL DEFAULT '11:00',
    delivery_end CHAR(5) NOT NULL DEFAULT '20:00',
    is_active BOOLEAN NOT NULL DEFAULT TRUE`,
  ),
  defineTable(
    'service_zips',
    `
    zip CHAR(5) NOT NULL PRIMARY KEY,
    metro_id BIGINT NOT NULL,
    is_active BOOLEAN NOT NULL DEFAULT TRUE,
    FOREIGN KEY (metro_id) REFERENCES metros (id)`,
  ),
  defineTable(
    'users',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    role VARCHAR(16) NOT NULL,
    email VARCHAR(512) COLLATE utf8mb4_bin NOT NULL UNIQUE,
    phone VARCHAR(16) NULL UNIQUE,
    name VARCHAR(255) NOT NULL,
    password_hash VARCHAR(255) NULL,
    referral_code VARCHAR(16) COLLATE utf8mb4_bin NOT NULL UNIQUE,
    referrer_id BIGINT NULL,
    metro_id BIGINT NULL COMMENT 'Set for chefs and couriers.',
    zip CHAR(5) NULL,
    timezone VARCHAR(64) NOT NULL COMMENT 'Determines the current date: the zone of the default address, or of the metro for staff.',
    created_at DATETIME(3) NOT NULL,
    deactivated_at DATETIME(3) NULL COMMENT 'Set for staff who may not sign in.',
    deleted_at DATETIME(3) NULL,
    INDEX (role),
    FOREIGN KEY (referrer_id) REFERENCES users (id),
    FOREIGN KEY (metro_id) REFERENCES metros (id)`,
  ),
  defineTable(
    'auth_tokens',
    `
    token_hash BINARY(32) NOT NULL PRIMARY KEY,
    user_id BIGINT NOT NULL,
    expires_at DATETIME(3) NOT NULL,
    INDEX (expires_at),
    FOREIGN KEY (user_id) REFERENCES users (id)`,
  ),
  defineTable(
    'staff_invitations',
    `
    user_id BIGINT NOT NULL PRIMARY KEY,
    code_hash BINARY(32) NOT NULL UNIQUE,
    expires_at DATETIME(3) NOT NULL,
    FOREIGN KEY (user_id) REFERENCES users (id)`,
  ),
  defineTable(
    'verification_codes',
    `
    key_hash BINARY(32) NOT NULL PRIMARY KEY COMMENT 'HMAC of the purpose and the recipient.',
    code_hash BINARY(32) NOT NULL,
    failure_count SMALLINT NOT NULL,
    expires_at DATETIME(3) NOT NULL,
    INDEX (expires_at)`,
  ),
  defineTable(
    'rate_limits',
    `
    key_hash BINARY(32) NOT NULL PRIMARY KEY COMMENT 'HMAC of the limit name and its subject.',
    hit_count INT NOT NULL,
    expires_at DATETIME(3) NOT NULL,
    INDEX (expires_at)`,
  ),
  defineTable(
    'waitlist_entries',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    email VARCHAR(512) COLLATE utf8mb4_bin NOT NULL,
    zip CHAR(5) NOT NULL,
    created_at DATETIME(3) NOT NULL,
    INDEX (email),
    UNIQUE zip_email (zip, email)`,
  ),
  defineTable(
    'preferences',
    `
    user_id BIGINT NOT NULL PRIMARY KEY,
    diets JSON NOT NULL,
    allergens JSON NOT NULL,
    other_allergies JSON NOT NULL,
    dislikes JSON NOT NULL,
    calorie_target SMALLINT NULL,
    meals_per_day SMALLINT NOT NULL,
    version INT NOT NULL,
    FOREIGN KEY (user_id) REFERENCES users (id)`,
  ),
  defineTable(
    'address_revisions',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    user_id BIGINT NOT NULL,
    content JSON NOT NULL,
    FOREIGN KEY (user_id) REFERENCES users (id)`,
  ),
  defineTable(
    'addresses',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    user_id BIGINT NOT NULL,
    metro_id BIGINT NOT NULL,
    revision_id BIGINT NOT NULL,
    drop_off JSON NULL COMMENT 'The courier position at the latest successful delivery.',
    is_default BOOLEAN NOT NULL,
    is_served BOOLEAN NOT NULL DEFAULT TRUE,
    deleted_at DATETIME(3) NULL,
    INDEX (metro_id, user_id),
    FOREIGN KEY (user_id) REFERENCES users (id),
    FOREIGN KEY (metro_id) REFERENCES metros (id),
    FOREIGN KEY (revision_id) REFERENCES address_revisions (id)`,
  ),
  defineTable(
    'schedules',
    `
    user_id BIGINT NOT NULL PRIMARY KEY,
    days JSON NOT NULL,
    start_date DATE NOT NULL,
    consented_at DATETIME(3) NOT NULL,
    pause_start_date DATE NULL,
    pause_end_date DATE NULL,
    pause_reason VARCHAR(32) NULL,
    FOREIGN KEY (user_id) REFERENCES users (id)`,
  ),
  defineTable(
    'pause_requests',
    `
    user_id BIGINT NOT NULL PRIMARY KEY,
    reason VARCHAR(32) NOT NULL`,
  ),
  defineTable(
    'idempotency_keys',
    `
    user_id BIGINT NOT NULL,
    request_key VARCHAR(128) COLLATE ascii_bin NOT NULL,
    request_hash BINARY(32) NOT NULL,
    expires_at DATETIME(3) NOT NULL,
    PRIMARY KEY (user_id, request_key),
    INDEX (expires_at)`,
  ),
]);
