import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';
import { TextAction } from '@/components/base/TextAction';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { PaymentMethodCard } from '@/components/payment/PaymentMethodCard';
import { usePaymentMethods } from '@/hooks/usePaymentMethods';
import type { TopUp } from '@/hooks/useWallet';
import type { CustomerNavigation } from '@/navigation/customerRoutes';
import { showToast } from '@/store/toasts';
import { getErrorMessage } from '@/utils/errors';
import { formatCents } from '@/utils/money';

interface TopUpSheetProps {
  amountCents: number;
  topUp: TopUp;
  onClose: () => void;
}

export function TopUpSheet({
  amountCents,
  topUp: { mutation, isResultUnknown },
  onClose,
}: TopUpSheetProps): ReactElement {
  const navigation = useNavigation<CustomerNavigation>();
  const cardsQuery = usePaymentMethods();
  const card = cardsQuery.data?.find(({ isDefault }) => isDefault);
  const amount = formatCents(amountCents);
  const isRetry = isResultUnknown(amountCents);
  const canSubmit =
    isRetry || (card !== undefined && card.expiryStatus !== 'expired');

  function openScreen(name: 'Cards' | 'AddCard'): void {
    onClose();
    navigation.navigate(name);
  }

  async function submitTopUp(): Promise<void> {
    // A rejection is rendered from `mutation.error`.
    const wallet = await mutation.mutateAsync(amountCents).catch(() => null);
    if (wallet) {
      onClose();
    }
    if (wallet?.pendingTopUpCents === null) {
      showToast({
        tone: 'success',
        message: `Your ${amount} top-up is in your wallet.`,
      });
    }
  }

  return (
    <ModalSheet
      isVisible
      title={`Add ${amount} to your wallet`}
      onClose={onClose}
      isDismissible={!mutation.isPending}
      footer={
        cardsQuery.data &&
        (canSubmit ? (
          <AppButton
            label={isRetry ? 'Retry' : `Pay ${amount}`}
            isLoading={mutation.isPending}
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
                isDisabled={mutation.isPending}
                onPress={() => openScreen('Cards')}
              />
            )
          }
        />
      )}
      {isRetry ? (
        <Notice
          tone="warning"
          title="We didn't hear back about this top-up"
          message="It may have gone through. Retry to find out; you won't be charged twice."
        />
      ) : (
        mutation.error && (
          <Notice tone="error" message={getErrorMessage(mutation.error)} />
        )
      )}
    </ModalSheet>
  );
}
