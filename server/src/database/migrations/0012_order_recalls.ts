import { defineMigration } from './defineMigration';

export const orderRecallsMigration = defineMigration([
  `ALTER TABLE orders ADD is_recalled BOOLEAN NOT NULL DEFAULT FALSE
    COMMENT 'The customer was told not to eat the meal.'`,
  `UPDATE notifications JOIN orders ON orders.id = notifications.order_id AND orders.user_id = notifications.user_id
    SET orders.is_recalled = TRUE WHERE notifications.kind = 'allergen_alert'`,
  // The fail reason also covers orders whose notification has expired.
  "UPDATE orders SET is_recalled = TRUE WHERE state = 'failed' AND fail_reason = 'allergen_conflict'",
]);
