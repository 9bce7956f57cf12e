import { defineMigration } from './defineMigration';

export const dishOrdersMigration = defineMigration([
  'CREATE INDEX dish_date ON orders (dish_id, metro_id, date, skip_reason)',
]);
