import { type Migration, sql } from 'kysely';
import { getErrorCode } from '../../operatorErrors';

export const dishOrdersMigration: Migration = {
  async up(database): Promise<void> {
    try {
      await sql`CREATE INDEX dish_date ON orders (dish_id, metro_id, date, skip_reason)`.execute(
        database,
      );
    } catch (error) {
      // An interrupted run has created the index. MySQL has no CREATE INDEX IF NOT EXISTS.
      if (getErrorCode(error) !== 'ER_DUP_KEYNAME') throw error;
    }
  },
};
