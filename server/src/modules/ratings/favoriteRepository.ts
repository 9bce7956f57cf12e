import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Favorites } from '../../database/tables';

type FavoriteRecord = Selectable<Favorites>;

export function listFavoriteRecords(
  database: Database,
  userId: string,
): Promise<FavoriteRecord[]> {
  return database
    .selectFrom('favorites')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .execute();
}

export async function insertFavorite(
  database: Database,
  favorite: Insertable<Favorites>,
): Promise<void> {
  await database.insertInto('favorites').ignore().values(favorite).execute();
}

export async function deleteFavorite(
  database: Database,
  userId: string,
  dishId: string,
): Promise<void> {
  await database
    .deleteFrom('favorites')
    .where('userId', '=', userId)
    .where('dishId', '=', dishId)
    .execute();
}
