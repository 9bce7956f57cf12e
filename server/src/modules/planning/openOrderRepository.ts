import { sql } from 'kysely';
import { precompileQuery } from '../../database/precompiledQuery';

/** Locks the preferences and then the order in one round trip. The row holds the columns of both. */
export const lockOrderWithPreferences = precompileQuery(
  (transaction, { userId, orderId }: { userId: string; orderId: string }) =>
    transaction
      .selectFrom('preferences')
      .innerJoin('orders', 'orders.userId', 'preferences.userId')
      .modifyFront(sql`STRAIGHT_JOIN`)
      .selectAll(['preferences', 'orders'])
      .where('preferences.userId', '=', userId)
      .where('orders.id', '=', orderId)
      .forUpdate(),
);
