import type { Wallet } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { SettingsRow } from '@/components/base/SettingsRow';
import { TitledSection } from '@/components/layout/TitledSection';
import { formatCents } from '@/utils/money';
import { formatCount } from '@/utils/text';

export function DeletionEffects({ wallet }: { wallet: Wallet }): ReactElement {
  const { cashCents, coins, pendingTopUpCents } = wallet;
  return (
    <TitledSection title="What happens">
      <SettingsRow
        icon="x-circle"
        title="Open orders are canceled"
        subtitle="A meal past its 9:30 AM cutoff is still delivered and charged."
      />
      <SettingsRow
        icon="rotate-ccw"
        title={
          cashCents > 0
            ? `${formatCents(cashCents)} goes back to your card`
            : 'No cash to refund right now'
        }
        subtitle={
          pendingTopUpCents
            ? `Your pending ${formatCents(pendingTopUpCents)} top-up is refunded if it goes through.`
            : 'Any cash in your wallet is refunded to the cards you paid with.'
        }
      />
      <SettingsRow
        icon="award"
        title={
          coins > 0
            ? `You lose ${formatCount(coins, 'coin')}`
            : 'You have no coins to lose'
        }
        subtitle="Coins can't be refunded or moved."
      />
      <SettingsRow
        icon="trash-2"
        title="Your data is removed"
        subtitle="Your name, contact details, addresses, preferences and saved cards."
      />
    </TitledSection>
  );
}
