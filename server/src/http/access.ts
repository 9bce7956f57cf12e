import { ROLES } from '@noonplate/contracts';

// Values for a route's `config`.
export const PUBLIC = { roles: 'public' } as const;
export const ANY_ROLE = { roles: ROLES } as const;
export const CUSTOMER = { roles: ['customer'] } as const;
export const CHEF = { roles: ['chef'] } as const;
export const COURIER = { roles: ['courier'] } as const;
export const ADMIN = { roles: ['admin'] } as const;
