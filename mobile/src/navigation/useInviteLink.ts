import type {
  NavigationContainerRef,
  ParamListBase,
} from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { inviteAtom } from '@/store/links';

/** Opens the ZIP check for an invite link. An open sign-up form stays, with its input. */
export function useInviteLink(
  navigation: Pick<NavigationContainerRef<ParamListBase>, 'resetRoot'> & {
    getCurrentRoute: () => { name: string } | undefined;
  },
  isEnabled: boolean,
): void {
  const invite = useAtomValue(inviteAtom);
  useEffect(() => {
    if (!isEnabled || !invite) {
      return;
    }
    const routeName = navigation.getCurrentRoute()?.name;
    if (routeName !== 'Welcome' && routeName !== 'SignUp') {
      navigation.resetRoot({ routes: [{ name: 'Welcome' }] });
    }
  }, [navigation, isEnabled, invite]);
}
