import type { StaffMember } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';

const BADGES = {
  active: { label: 'Active', tone: 'success' },
  invited: { label: 'Invited', tone: 'info' },
  invitation_expired: { label: 'Invite expired', tone: 'warning' },
  deactivated: { label: 'Deactivated', tone: 'neutral' },
} as const;

export function StaffBadge({
  status,
}: Pick<StaffMember, 'status'>): ReactElement {
  return <Badge {...BADGES[status]} />;
}
