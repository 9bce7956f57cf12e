import type { Role } from '@noonplate/contracts';

/** The authenticated user of a request. */
export interface Actor {
  id: string;
  role: Role;
  metroId: string | null;
  timezone: string;
  tokenHash: Buffer;
}
