import type { Role } from '@noonplate/contracts';

/** The authenticated user of a request. */
export interface Actor {
  id: string;
  role: Role;
  metroId: string | null;
  timezone: string;
  tokenHash: Buffer;
}

export function getStaffMetroId({ role, metroId }: Actor): string {
  if (metroId === null)
    throw new Error(`an actor with role ${role} has no metroId`);
  return metroId;
}
