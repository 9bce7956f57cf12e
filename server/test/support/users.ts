import { randomUUID } from 'node:crypto';
import type { Role } from '@noonplate/contracts';
import { issueToken } from '../../src/modules/auth/tokens';
import { insertCourier } from '../../src/modules/deliveries/courierRepository';
import type { MetroRecord } from '../../src/modules/metros/metroRepository';
import { createUser } from '../../src/modules/users/createUser';
import { type ApiClient, createApiClient } from './apiClient';
import { NEW_YORK } from './constants';
import type { TestServer } from './testServer';

/** A signed-in user, who is also an API client. */
export interface TestUser extends ApiClient {
  id: string;
  email: string;
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Inserts a user without a password and issues a token. */
export async function insertTestUser(
  { app, database, clock }: TestServer,
  role: Role,
  metro?: Partial<MetroRecord>,
): Promise<TestUser> {
  const email = generateEmail();
  const id = await createUser(database, {
    role,
    email,
    name: `Test ${role}`,
    metroId: metro?.id ?? null,
    timezone: (metro ?? NEW_YORK).timezone,
    createdAt: clock.now(),
  });
  return {
    id,
    email,
    ...createApiClient(app, await issueToken(database, id, clock.now())),
  };
}

/** Chefs and couriers need a `metro`. */
export async function createTestStaff(
  server: TestServer,
  role: Exclude<Role, 'customer'>,
  metro?: MetroRecord,
  { isOnDuty = true } = {},
) {
  const user = await insertTestUser(server, role, metro);
  if (role === 'courier' && metro)
    await insertCourier(server.database, {
      userId: user.id,
      metroId: metro.id,
      isOnDuty,
    });
  return user;
}
