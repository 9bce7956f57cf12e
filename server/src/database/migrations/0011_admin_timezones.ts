import { defineMigration } from './defineMigration';

export const adminTimezonesMigration = defineMigration([
  `UPDATE users SET timezone = COALESCE((SELECT timezone FROM metros ORDER BY id LIMIT 1), timezone)
    WHERE role = 'admin'`,
]);
