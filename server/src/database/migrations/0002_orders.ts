import { defineMigration, defineTable } from './defineMigration';

export const ordersMigration = defineMigration([
  defineTable(
    'dish_revisions',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    content JSON NOT NULL`,
  ),
  defineTable(
    'dishes',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    metro_id BIGINT NOT NULL,
    chef_id BIGINT NOT NULL,
    revision_id BIGINT NOT NULL,
    allergen_dismissals JSON NOT NULL,
    is_active BOOLEAN NOT NULL DEFAULT TRUE,
    version INT NOT NULL DEFAULT 1,
    FOREIGN KEY (metro_id) REFERENCES metros (id),
    FOREIGN KEY (chef_id) REFERENCES users (id),
    FOREIGN KEY (revision_id) REFERENCES dish_revisions (id)`,
  ),
  defineTable(
    'menu_days',
    `
    date DATE NOT NULL,
    dish_id BIGINT NOT NULL,
    metro_id BIGINT NOT NULL,
    dish_revision_id BIGINT NOT NULL COMMENT 'A reservation names the revision that it checked, and fails if the dish was edited since.',
    is_offered BOOLEAN NOT NULL DEFAULT TRUE COMMENT 'A removed dish keeps its row, which counts the portions of its remaining orders.',
    portion_cap INT NOT NULL,
    portions_taken INT NOT NULL DEFAULT 0,
    PRIMARY KEY (date, dish_id),
    INDEX (metro_id, date),
    FOREIGN KEY (dish_id) REFERENCES dishes (id),
    CONSTRAINT portions_within_cap CHECK (portions_taken BETWEEN 0 AND portion_cap)`,
  ),
  // Addresses, dishes and their revisions are never deleted, so these references need no foreign key or index.
  defineTable(
    'orders',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    user_id BIGINT NOT NULL,
    date DATE NOT NULL,
    metro_id BIGINT NOT NULL,
    state VARCHAR(24) COLLATE ascii_bin NOT NULL,
    skip_reason VARCHAR(32) NULL,
    fail_reason VARCHAR(32) NULL,
    has_available_dish BOOLEAN NOT NULL DEFAULT FALSE,
    is_requested BOOLEAN NOT NULL DEFAULT FALSE COMMENT 'The customer ordered this date, so a day off does not skip it.',
    cutoff_at DATETIME(3) NOT NULL,
    address_id BIGINT NOT NULL,
    address_revision_id BIGINT NULL COMMENT 'The address snapshot, set at the cutoff.',
    has_custom_address BOOLEAN NOT NULL DEFAULT FALSE,
    dish_id BIGINT NULL,
    dish_revision_id BIGINT NULL COMMENT 'The dish snapshot, set at the cutoff.',
    reason VARCHAR(32) NULL,
    reason_tag VARCHAR(128) NULL,
    quantity SMALLINT NOT NULL,
    has_custom_quantity BOOLEAN NOT NULL DEFAULT FALSE,
    unit_price_cents INT NOT NULL,
    payment_status VARCHAR(16) NULL,
    coins_used INT NOT NULL DEFAULT 0,
    wallet_cents INT NOT NULL DEFAULT 0,
    card_cents INT NOT NULL DEFAULT 0,
    refunded_cents INT NOT NULL DEFAULT 0,
    payment_intent_id VARCHAR(255) NULL,
    created_at DATETIME(3) NOT NULL,
    UNIQUE INDEX user_date (user_id, date),
    INDEX state_cutoff (state, cutoff_at),
    INDEX metro_date (metro_id, date),
    FOREIGN KEY (user_id) REFERENCES users (id)`,
  ),
  defineTable(
    'order_events',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    order_id BIGINT NOT NULL,
    state VARCHAR(24) NOT NULL,
    actor_id BIGINT NULL COMMENT 'Null for a job.',
    occurred_at DATETIME(3) NOT NULL,
    FOREIGN KEY (order_id) REFERENCES orders (id) ON DELETE CASCADE`,
  ),
  defineTable(
    'planning_runs',
    `
    metro_id BIGINT NOT NULL PRIMARY KEY,
    due_at DATETIME(3) NOT NULL,
    INDEX (due_at),
    FOREIGN KEY (metro_id) REFERENCES metros (id)`,
  ),
  defineTable(
    'planning_requests',
    `
    priority SMALLINT NOT NULL COMMENT 'The number of eligible dishes; the lowest is planned first.',
    metro_id BIGINT NOT NULL,
    user_id BIGINT NOT NULL,
    PRIMARY KEY (priority, metro_id, user_id)`,
  ),
  defineTable(
    'revalidation_requests',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    user_id BIGINT NOT NULL,
    due_at DATETIME(3) NOT NULL,
    INDEX (due_at)`,
  ),
  defineTable(
    'ratings',
    `
    order_id BIGINT NOT NULL PRIMARY KEY,
    user_id BIGINT NOT NULL,
    dish_id BIGINT NOT NULL,
    stars SMALLINT NOT NULL,
    tags JSON NOT NULL,
    comment TEXT NULL,
    created_at DATETIME(3) NOT NULL,
    FOREIGN KEY (order_id) REFERENCES orders (id),
    FOREIGN KEY (user_id) REFERENCES users (id),
    FOREIGN KEY (dish_id) REFERENCES dishes (id)`,
  ),
  defineTable(
    'dish_rating_totals',
    `
    dish_id BIGINT NOT NULL PRIMARY KEY,
    rating_count INT NOT NULL,
    star_sum INT NOT NULL`,
  ),
  defineTable(
    'rating_models',
    `
    metro_id BIGINT NOT NULL PRIMARY KEY,
    due_at DATETIME(3) NOT NULL,
    mean_stars DOUBLE NULL COMMENT 'Null before the first training run.',
    FOREIGN KEY (metro_id) REFERENCES metros (id)`,
  ),
  // No foreign key to dishes, so that storing a model locks no dish row.
  defineTable(
    'dish_factors',
    `
    dish_id BIGINT NOT NULL PRIMARY KEY,
    metro_id BIGINT NOT NULL,
    rater_bias_sum DOUBLE NOT NULL,
    factors JSON NOT NULL,
    FOREIGN KEY (metro_id) REFERENCES rating_models (metro_id)`,
  ),
  defineTable(
    'favorites',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    user_id BIGINT NOT NULL,
    dish_id BIGINT NOT NULL,
    created_at DATETIME(3) NOT NULL,
    UNIQUE (user_id, dish_id),
    FOREIGN KEY (user_id) REFERENCES users (id)`,
  ),
]);
