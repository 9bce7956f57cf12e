import { defineMigration } from './defineMigration';

export const payoutReferencesMigration = defineMigration([
  `ALTER TABLE account_deletions ADD payout_reference VARCHAR(20) NULL
    COMMENT 'The random code in the confirmation mail. If NULL, the mail had user_id as its reference.'`,
]);
