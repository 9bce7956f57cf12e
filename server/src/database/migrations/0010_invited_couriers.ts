import { defineMigration } from './defineMigration';

export const invitedCouriersMigration = defineMigration([
  `UPDATE couriers JOIN users ON users.id = couriers.user_id
    SET is_on_duty = FALSE WHERE password_hash IS NULL`,
]);
