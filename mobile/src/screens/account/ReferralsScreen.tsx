import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { AppButton } from '@/components/forms/AppButton';
import { PagedList } from '@/components/layout/PagedList';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { ReferralOffer } from '@/components/referral/ReferralOffer';
import { ReferralRow } from '@/components/referral/ReferralRow';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useReferrals } from '@/hooks/useReferrals';
import { usePlatform } from '@/platform/PlatformContext';
import { showErrorToast } from '@/store/toasts';
import { spacing } from '@/theme';
import { buildInviteText } from '@/utils/inviteLink';

export function ReferralsScreen(): ReactElement {
  const { shareText } = usePlatform();
  const { referralCode } = useCurrentUser().data;
  const referralsQuery = useReferrals();
  const isListLoaded = referralsQuery.data !== undefined;
  const listHeader = (
    <>
      <ReferralOffer referralCode={referralCode} />
      <AppText role="heading" variant="subheading" style={styles.listTitle}>
        Your invites
      </AppText>
    </>
  );

  return (
    <StackScreenLayout
      isScrollable={!isListLoaded}
      title="Invite friends"
      footer={
        <AppButton
          icon="share"
          label="Share your code"
          onPress={() =>
            shareText(buildInviteText(referralCode)).catch(showErrorToast)
          }
        />
      }>
      {/* The code needs no request, so it stays visible in the loading, error and offline states. */}
      {!isListLoaded && listHeader}
      <PagedList
        query={referralsQuery}
        getItemKey={referral => referral.id}
        renderItem={referral => <ReferralRow referral={referral} />}
        header={listHeader}
        gap={0}
        emptyView={
          <Card variant="filled">
            <AppText color="textSecondary" align="center">
              No one yet. Friends appear here once they sign up with your code.
            </AppText>
          </Card>
        }
      />
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  listTitle: { paddingVertical: spacing.sm },
});
