import type { SqlBool } from 'kysely';
import type { Database } from '../../database/connection';
import type { UserRecord } from '../users/userRepository';

export interface ProfileRecord extends UserRecord {
  metroName: string | null;
  hasPreferences: SqlBool;
  hasAddress: SqlBool;
  hasCard: SqlBool;
  hasSchedule: SqlBool;
}

export function getProfileRecord(
  database: Database,
  userId: string,
): Promise<ProfileRecord> {
  return database
    .selectFrom('users')
    .leftJoin('metros', 'metros.id', 'users.metroId')
    .selectAll('users')
    .select(builder => [
      'metros.name as metroName',
      builder
        .exists(
          builder
            .selectFrom('preferences')
            .select('userId')
            .where('userId', '=', userId),
        )
        .as('hasPreferences'),
      builder
        .exists(
          builder
            .selectFrom('addresses')
            .select('userId')
            .where('userId', '=', userId),
        )
        .as('hasAddress'),
      builder
        .exists(
          builder
            .selectFrom('paymentMethods')
            .select('userId')
            .where('removedAt', 'is', null)
            .where('userId', '=', userId),
        )
        .as('hasCard'),
      builder
        .exists(
          builder
            .selectFrom('schedules')
            .select('userId')
            .where('userId', '=', userId),
        )
        .as('hasSchedule'),
    ])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
}
