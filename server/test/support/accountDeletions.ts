import { expectSuccess } from './apiClient';
import { TEST_PASSWORD } from './constants';
import type { TestServer } from './testServer';
import type { TestUser } from './users';

export function deleteAccount(customer: TestUser) {
  return expectSuccess(customer.delete('/me', { password: TEST_PASSWORD }));
}

export function listRemainders({ database }: TestServer) {
  return database
    .selectFrom('accountDeletions')
    .select('unrefundedCents')
    .execute();
}
