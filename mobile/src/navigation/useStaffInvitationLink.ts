import type {
  NavigationContainerRef,
  ParamListBase,
} from '@react-navigation/native';
import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { staffInvitationCodeAtom } from '@/store/links';
import { showToast } from '@/store/toasts';

/** Opens the invitation form with the code of an invitation link. */
export function useStaffInvitationLink(
  navigation: Pick<NavigationContainerRef<ParamListBase>, 'resetRoot'>,
  { isReady, isSignedIn }: { isReady: boolean; isSignedIn: boolean },
): void {
  const [invitationCode, setInvitationCode] = useAtom(staffInvitationCodeAtom);
  useEffect(() => {
    if (!isReady || invitationCode === null) {
      return;
    }
    setInvitationCode(null);
    if (isSignedIn) {
      showToast({
        tone: 'error',
        message: 'Sign out first, then open the invitation again.',
      });
    } else {
      navigation.resetRoot({
        routes: [
          { name: 'SignIn' },
          { name: 'AcceptInvitation', params: { invitationCode } },
        ],
      });
    }
  }, [navigation, isReady, isSignedIn, invitationCode, setInvitationCode]);
}
