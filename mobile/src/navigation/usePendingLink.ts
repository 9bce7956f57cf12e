import type { Role } from '@noonplate/contracts/constants';
import type { NavigationAction } from '@react-navigation/native';
import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { pendingPathAtom } from '@/store/links';
import { getLinkAction } from './links';

/** Opens the pending path, or discards it if `role` has no such screen. Waits while `role` is null. */
export function usePendingLink(
  navigation: { dispatch: (action: NavigationAction) => void },
  role: Role | null,
): void {
  const [path, setPath] = useAtom(pendingPathAtom);
  useEffect(() => {
    if (role === null || path === null) {
      return;
    }
    setPath(null);
    const action = getLinkAction(role, path);
    if (action) {
      navigation.dispatch(action);
    }
  }, [navigation, role, path, setPath]);
}
