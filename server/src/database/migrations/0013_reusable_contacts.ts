import { defineMigration } from './defineMigration';

export const reusableContactsMigration = defineMigration([
  `ALTER TABLE users
    ADD deletion_id BIGINT NOT NULL DEFAULT 0
      COMMENT 'Equals id once deleted_at is set, which releases email and phone in their unique keys.',
    DROP INDEX email, ADD UNIQUE email (email, deletion_id),
    DROP INDEX phone, ADD UNIQUE phone (phone, deletion_id)`,
  'UPDATE users SET deletion_id = id WHERE deleted_at IS NOT NULL',
]);
