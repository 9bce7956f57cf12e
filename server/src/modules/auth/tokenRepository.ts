import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import { precompileQuery } from '../../database/precompiledQuery';
import type { AuthTokens } from '../../database/tables';

export async function insertToken(
  database: Database,
  token: Insertable<AuthTokens>,
): Promise<void> {
  await database.insertInto('authTokens').values(token).execute();
}

export const selectTokenOwner = precompileQuery(
  (database, { tokenHash }: { tokenHash: Buffer }) =>
    database
      .selectFrom('authTokens')
      .innerJoin('users', 'users.id', 'authTokens.userId')
      .select(['users.id', 'role', 'metroId', 'timezone', 'expiresAt'])
      .where('tokenHash', '=', tokenHash),
);

export async function updateTokenExpiry(
  database: Database,
  tokenHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await database
    .updateTable('authTokens')
    .set({ expiresAt })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteToken(
  database: Database,
  tokenHash: Buffer,
): Promise<void> {
  await database
    .deleteFrom('authTokens')
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteUserTokens(
  database: Database,
  userId: string,
  exceptTokenHash?: Buffer,
): Promise<void> {
  const query = database.deleteFrom('authTokens').where('userId', '=', userId);
  await (
    exceptTokenHash ? query.where('tokenHash', '!=', exceptTokenHash) : query
  ).execute();
}
