import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';
import { TextAction } from '@/components/base/TextAction';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { PaymentMethodCard } from '@/components/payment/PaymentMethodCard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePaymentMethods } from '@/hooks/usePaymentMethods';
import { useTopUp, useUnconfirmedTopUp } from '@/hooks/useWallet';
import type { CustomerNavigation } from '@/navigation/customerRoutes';
import { showToast } from '@/store/toasts';
import { getErrorMessage, hasErrorCode } from '@/utils/errors';
import { formatCents } from '@/utils/money';

interface TopUpSheetProps {
  amountCents: number;
  /** The current balance. */
  cashCents: number;
  onClose: () => void;
}

function getTopUpErrorMessage(error: Error): string {
  return hasErrorCode(error, 'idempotency_conflict')
    ? "Your earlier top-up did reach us, so we didn't charge this one. Check your balance before you add more."
    : getErrorMessage(error);
}

export function TopUpSheet({
  amountCents,
  cashCents,
  onClose,
}: TopUpSheetProps): ReactElement {
  const navigation = useNavigation<CustomerNavigation>();
  const isOnline = useIsOnline();
  const cardsQuery = usePaymentMethods();
  const card = cardsQuery.data?.find(({ isDefault }) => isDefault);
  const amount = formatCents(amountCents);
  const topUp = useTopUp();
  const { data: unconfirmedTopUp } = useUnconfirmedTopUp();
  const isRetry = unconfirmedTopUp?.amountCents === amountCents;
  const canSubmit =
    isRetry || (card !== undefined && card.expiryStatus !== 'expired');

  function openScreen(name: 'Cards' | 'AddCard'): void {
    onClose();
    navigation.navigate(name);
  }

  async function submitTopUp(): Promise<void> {
    // A rejection is rendered from `topUp.error`.
    const wallet = await topUp.mutateAsync(amountCents).catch(() => null);
    if (wallet) {
      onClose();
    }
    if (wallet?.pendingTopUpCents === null) {
      showToast({
        tone: 'success',
        message:
          isRetry && wallet.cashCents === cashCents
            ? `Your earlier ${amount} top-up went through, so we didn't charge you again.`
            : `Your ${amount} top-up is in your wallet.`,
      });
    }
  }

  return (
    <ModalSheet
      isVisible
      title={`Add ${amount} to your wallet`}
      onClose={onClose}
      isDismissible={!topUp.isPending}
      footer={
        cardsQuery.data &&
        (canSubmit ? (
          <AppButton
            label={isRetry ? 'Retry' : `Pay ${amount}`}
            isLoading={topUp.isPending}
            isDisabled={!isOnline}
            onPress={submitTopUp}
          />
        ) : (
          <AppButton label="Add card" onPress={() => openScreen('AddCard')} />
        ))
      }>
      <QueryView query={cardsQuery}>
        {() => (
          <AppText color="textSecondary">
            {canSubmit
              ? 'We charge your card now. Meals use your wallet cash before your card.'
              : 'Add a working card to top up your wallet.'}
          </AppText>
        )}
      </QueryView>
      {card && (
        <PaymentMethodCard
          paymentMethod={card}
          trailing={
            !isRetry && (
              <TextAction
                label="Change"
                isDisabled={topUp.isPending}
                onPress={() => openScreen('Cards')}
              />
            )
          }
        />
      )}
      {unconfirmedTopUp ? (
        <Notice
          tone="warning"
          title={`We didn't hear back about your ${formatCents(unconfirmedTopUp.amountCents)} top-up`}
          message="It may have gone through. If it did, we won't charge you again now."
        />
      ) : (
        topUp.error && (
          <Notice tone="error" message={getTopUpErrorMessage(topUp.error)} />
        )
      )}
    </ModalSheet>
  );
}
