import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';
import { AppButton } from '@/components/forms/AppButton';
import { AuthLayout } from '@/components/layout/AuthLayout';
import { sessionEndReasonAtom } from '@/store/session';

export function AccountDeletedScreen(): ReactElement {
  const setSessionEndReason = useSetAtom(sessionEndReasonAtom);
  return (
    <AuthLayout title="Account deleted">
      <AppText color="textSecondary" align="center">
        Thanks for trying Noonplate. We refund any cash balance to your card and
        erase your data as soon as no meal or payment is under way.
      </AppText>
      <AppButton label="Done" onPress={() => setSessionEndReason(null)} />
    </AuthLayout>
  );
}
