import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { usePermission, usePermissionGuard } from '@/hooks/usePermission';
import { PermissionSheet } from './PermissionSheet';

/** For a location permission that was revoked after a delivery started. */
export function LocationNotice(): ReactNode {
  const { status } = usePermission('location');
  const guard = usePermissionGuard('location');
  return (
    (status === 'denied' || status === 'blocked') && (
      <>
        <Notice
          tone="warning"
          title="Location is off"
          message="Customers can't see where their meal is."
          action={{ label: 'Turn on', onPress: () => void guard.runAction() }}
        />
        <PermissionSheet guard={guard} />
      </>
    )
  );
}
