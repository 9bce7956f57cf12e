import type { User } from '@noonplate/contracts';
import { ROLE_LABELS } from '@/constants/labels';

/** "Chef · New York". */
export function formatStaffRole({
  role,
  metroName,
}: Pick<User, 'role' | 'metroName'>): string {
  return [ROLE_LABELS[role], metroName].filter(Boolean).join(' · ');
}
