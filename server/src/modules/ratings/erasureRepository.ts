import type { Transaction } from '../../database/transaction';

export async function eraseRatingData(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction
    .updateTable('ratings')
    .set({ comment: null })
    .where('userId', '=', userId)
    .execute();
  await transaction
    .deleteFrom('favorites')
    .where('userId', '=', userId)
    .execute();
}
