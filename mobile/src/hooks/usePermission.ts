import { useAtom } from 'jotai';
import { useCallback, useState } from 'react';
import { usePlatform } from '@/platform/PlatformContext';
import type { PermissionStatus } from '@/platform/types';
import {
  type PermissionName,
  permissionStatusAtoms,
} from '@/store/permissions';

interface Permission {
  status: PermissionStatus | null;
  requestPermission: () => Promise<PermissionStatus>;
}

export interface PermissionGuard {
  name: PermissionName;
  isRefused: boolean;
  /** Requests the permission, and runs the action if it is granted. */
  runAction: () => Promise<void>;
  dismissRefusal: () => void;
}

export function usePermission(name: PermissionName): Permission {
  const provider = usePlatform()[name];
  const [status, setStatus] = useAtom(permissionStatusAtoms[name]);
  const requestPermission = useCallback(async () => {
    const result = await provider.requestPermission();
    setStatus(result);
    return result;
  }, [provider, setStatus]);
  return { status, requestPermission };
}

/** Pass the result to a `PermissionSheet`, which explains a refusal. */
export function usePermissionGuard(
  name: PermissionName,
  action?: () => void,
): PermissionGuard {
  const { requestPermission } = usePermission(name);
  const [isRefused, setIsRefused] = useState(false);
  return {
    name,
    isRefused,
    runAction: async () => {
      const isGranted = (await requestPermission()) === 'granted';
      setIsRefused(!isGranted);
      if (isGranted) {
        action?.();
      }
    },
    dismissRefusal: () => setIsRefused(false),
  };
}
