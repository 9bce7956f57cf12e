import type { Selectable } from 'kysely';
import type { VerificationCodes } from '../../database/tables';
import type { Transaction } from '../../database/transaction';

type CodeRecord = Selectable<VerificationCodes>;
export type CodeHashes = Pick<CodeRecord, 'keyHash' | 'codeHash'>;

export async function replaceCode(
  transaction: Transaction,
  code: CodeRecord,
): Promise<void> {
  await transaction
    .insertInto('verificationCodes')
    .values(code)
    .onDuplicateKeyUpdate(code)
    .execute();
}

export function lockCode(
  transaction: Transaction,
  keyHash: Buffer,
): Promise<CodeRecord | undefined> {
  return transaction
    .selectFrom('verificationCodes')
    .selectAll()
    .where('keyHash', '=', keyHash)
    .forUpdate()
    .executeTakeFirst();
}

export async function deleteCode(
  transaction: Transaction,
  { keyHash, codeHash }: CodeHashes,
): Promise<boolean> {
  const { numDeletedRows } = await transaction
    .deleteFrom('verificationCodes')
    .where('keyHash', '=', keyHash)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
