import type { Wallet } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { PaymentsUnavailableNotice } from '@/components/payment/PaymentsUnavailableNotice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsCardPaymentAvailable } from '@/hooks/usePaymentMethods';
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
      {!isCardPaymentAvailable && <PaymentsUnavailableNotice />}
      {selectedCents !== null && (
        <TopUpSheet
          amountCents={selectedCents}
          cashCents={cashCents}
          onClose={() => setSelectedCents(null)}
        />
      )}
    </>
  );
}
