import { defineMigration } from './defineMigration';

export const dateOverridesMigration = defineMigration([
  `ALTER TABLE schedules ADD date_overrides JSON NULL
    COMMENT 'The custom address and quantity of dates whose order was deleted, for their next order.'`,
]);
