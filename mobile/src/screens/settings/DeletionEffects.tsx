import type { Wallet } from '@noonplate/contracts';
import { CUTOFF_LOCAL_TIME } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { SettingsRow } from '@/components/base/SettingsRow';
import { TitledSection } from '@/components/layout/TitledSection';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { formatLocalTime } from '@/utils/localTime';
import { formatCents } from '@/utils/money';
import { formatCount } from '@/utils/text';

export function DeletionEffects({ wallet }: { wallet: Wallet }): ReactElement {
  const { cashCents, coins, pendingTopUpCents } = wallet;
  const hasSchedule = useCurrentUser().data.onboardingStep === null;
  return (
    <TitledSection title="What happens">
      {hasSchedule && (
        <SettingsRow
          icon="x-circle"
          title="Upcoming meals are canceled"
          subtitle={`A meal past its ${formatLocalTime(CUTOFF_LOCAL_TIME)} cutoff is still delivered and charged.`}
        />
      )}
      {cashCents > 0 && (
        <SettingsRow
          icon="rotate-ccw"
          title={`${formatCents(cashCents)} goes back to your card`}
          subtitle="Your wallet cash is refunded to the cards you paid with."
        />
      )}
      {!!pendingTopUpCents && (
        <SettingsRow
          icon="clock"
          title={`Your ${formatCents(pendingTopUpCents)} top-up is pending`}
          subtitle="It's refunded if it goes through."
        />
      )}
      {coins > 0 && (
        <SettingsRow
          icon="award"
          title={`You lose ${formatCount(coins, 'coin')}`}
          subtitle="Coins can't be refunded or moved."
        />
      )}
      <SettingsRow
        icon="trash-2"
        title="Your data is removed"
        subtitle="Your name, contact details, addresses, preferences and saved cards."
      />
    </TitledSection>
  );
}
