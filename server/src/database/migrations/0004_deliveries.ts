import { defineMigration, defineTable } from './defineMigration';

export const deliveriesMigration = defineMigration([
  defineTable(
    'couriers',
    `
    user_id BIGINT NOT NULL PRIMARY KEY,
    metro_id BIGINT NOT NULL,
    is_on_duty BOOLEAN NOT NULL,
    bag_capacity INT NOT NULL DEFAULT 40 COMMENT 'Portions per trip.',
    FOREIGN KEY (user_id) REFERENCES users (id),
    FOREIGN KEY (metro_id) REFERENCES metros (id)`,
  ),
  defineTable(
    'deliveries',
    `
    order_id BIGINT NOT NULL PRIMARY KEY,
    courier_id BIGINT NOT NULL,
    date DATE NOT NULL,
    stop_number INT NOT NULL,
    trip_number INT NOT NULL,
    planned_at DATETIME(3) NOT NULL COMMENT 'Planned time of the delivery.',
    has_arrived BOOLEAN NOT NULL DEFAULT FALSE,
    proof_photo_key VARCHAR(64) NULL,
    delivered_at DATETIME(3) NULL,
    INDEX (courier_id, date),
    FOREIGN KEY (order_id) REFERENCES orders (id),
    FOREIGN KEY (courier_id) REFERENCES users (id)`,
  ),
  defineTable(
    'courier_pings',
    `
    courier_id BIGINT NOT NULL,
    captured_at DATETIME(3) NOT NULL,
    lat DOUBLE NOT NULL,
    lng DOUBLE NOT NULL,
    PRIMARY KEY (courier_id, captured_at),
    INDEX (captured_at)`,
  ),
]);
