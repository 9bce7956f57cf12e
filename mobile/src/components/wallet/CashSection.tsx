import type { Wallet } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsCardPaymentAvailable } from '@/hooks/usePaymentMethods';
import { useTopUp } from '@/hooks/useWallet';
import { dismissToast } from '@/store/toasts';
import { formatCents } from '@/utils/money';
import { CashCard } from './CashCard';
import { TopUpSheet } from './TopUpSheet';

export function CashSection({
  wallet: { cashCents, pendingTopUpCents },
}: {
  wallet: Wallet;
}): ReactElement {
  const isOnline = useIsOnline();
  const isCardPaymentAvailable = useIsCardPaymentAvailable();
  // Outside the sheet, so that closing it keeps the idempotency keys.
  const topUp = useTopUp();
  const [selectedCents, setSelectedCents] = useState<number | null>(null);

  return (
    <>
      <CashCard
        cashCents={cashCents}
        isTopUpDisabled={
          !isOnline || !isCardPaymentAvailable || pendingTopUpCents !== null
        }
        onTopUp={amountCents => {
          dismissToast();
          topUp.mutation.reset();
          setSelectedCents(amountCents);
        }}
      />
      {pendingTopUpCents !== null && (
        <Notice
          icon="clock"
          title={`Confirming your ${formatCents(pendingTopUpCents)} top-up`}
          message="We'll add it as soon as your bank answers. There's no need to try again."
        />
      )}
      {!isCardPaymentAvailable && (
        <Notice message={ERROR_MESSAGES.payments_unavailable} />
      )}
      {selectedCents !== null && (
        <TopUpSheet
          amountCents={selectedCents}
          topUp={topUp}
          onClose={() => setSelectedCents(null)}
        />
      )}
    </>
  );
}
