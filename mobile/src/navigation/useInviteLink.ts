import type {
  NavigationContainerRef,
  ParamListBase,
} from '@react-navigation/native';
import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { inviteAtom } from '@/store/invite';
import { showToast } from '@/store/toasts';

/** Opens the ZIP check for an invite link. An open sign-up form stays, with its input. */
export function useInviteLink(
  navigation: Pick<NavigationContainerRef<ParamListBase>, 'resetRoot'> & {
    getCurrentRoute: () => { name: string } | undefined;
  },
  { isReady, isSignedIn }: { isReady: boolean; isSignedIn: boolean },
): void {
  const [invite, setInvite] = useAtom(inviteAtom);
  useEffect(() => {
    if (!isReady || !invite) {
      return;
    }
    const routeName = navigation.getCurrentRoute()?.name;
    if (isSignedIn) {
      setInvite(null);
      showToast({
        message: 'Invite links are for new accounts, and you already have one.',
      });
    } else if (routeName !== 'Welcome' && routeName !== 'SignUp') {
      navigation.resetRoot({ routes: [{ name: 'Welcome' }] });
    }
  }, [navigation, isReady, isSignedIn, invite, setInvite]);
}
