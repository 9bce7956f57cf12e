import { type Insertable, sql } from 'kysely';
import { defineBatchedLookup } from '../../database/batchedLookup';
import type { Database } from '../../database/connection';
import { precompileQuery } from '../../database/precompiledQuery';
import type { AuthTokens } from '../../database/tables';

export async function insertToken(
  database: Database,
  token: Insertable<AuthTokens>,
): Promise<void> {
  await database.insertInto('authTokens').values(token).execute();
}

const selectTokenOwners = precompileQuery(
  (database, { tokenHashes }: { tokenHashes: Buffer[] }) =>
    database
      .selectFrom('authTokens')
      .innerJoin('users', 'users.id', 'authTokens.userId')
      .select([
        'users.id',
        'role',
        'metroId',
        'timezone',
        'expiresAt',
        'tokenHash',
      ])
      .where('tokenHash', 'in', sql<Buffer>`(${tokenHashes})`),
);

/** The key is the token's hash in hexadecimal. */
export const findTokenOwner = defineBatchedLookup(
  (database, keys) =>
    selectTokenOwners(database, {
      tokenHashes: keys.map(key => Buffer.from(key, 'hex')),
    }),
  owner => owner.tokenHash.toString('hex'),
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
