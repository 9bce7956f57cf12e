import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { once } from 'es-toolkit';
import pLimit from 'p-limit';

// Each running hash holds 19 MiB and one of libuv's four threads.
const limitHashing = pLimit(2);
const getDummyHash = once(() => hashPassword(randomUUID()));

/** Uses the library's defaults: argon2id with 19 MiB and 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return limitHashing(hash, password.normalize());
}

/** A missing hash is checked against a dummy hash, so the duration does not reveal whether an account exists. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  const expectedHash = passwordHash ?? (await getDummyHash());
  return limitHashing(verify, expectedHash, password.normalize());
}
