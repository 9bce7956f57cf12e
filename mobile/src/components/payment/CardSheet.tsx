import type { PaymentMethod } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/base/AppText';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRemoveCard, useSetDefaultCard } from '@/hooks/usePaymentMethods';
import { showToast } from '@/store/toasts';
import { getErrorMessage } from '@/utils/errors';
import { formatCardExpiry, formatCardName } from '@/utils/paymentMethod';

interface RemovalProps {
  card: PaymentMethod;
  isLastCard: boolean;
}

function RemovalMessage({ card, isLastCard }: RemovalProps): ReactElement {
  return isLastCard ? (
    <Notice
      tone="warning"
      title="This is your only card"
      message="Without it, we can't send meals that your coins and wallet don't cover."
    />
  ) : (
    <AppText color="textSecondary">
      {card.isDefault
        ? 'Another of your cards becomes the default.'
        : 'You can add it again at any time.'}
    </AppText>
  );
}

/** Both steps share one modal, because iOS cannot present a modal while it dismisses another. */
export function CardSheet({
  card,
  isLastCard,
  onClose,
}: RemovalProps & { onClose: () => void }): ReactElement {
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const isOnline = useIsOnline();
  const setDefaultCard = useSetDefaultCard();
  const removeCard = useRemoveCard();
  const { mutate, isPending, error } = isConfirmingRemoval
    ? removeCard
    : setDefaultCard;
  const cardName = formatCardName(card);

  function submitChange(successMessage: string): void {
    mutate(card.id, {
      onSuccess: () => {
        onClose();
        showToast({ tone: 'success', message: successMessage });
      },
    });
  }

  return (
    <ModalSheet
      isVisible
      title={isConfirmingRemoval ? `Remove ${cardName}?` : cardName}
      subtitle={formatCardExpiry(card)}
      onClose={onClose}
      isDismissible={!isPending}
      footer={
        isConfirmingRemoval ? (
          <>
            <AppButton
              label="Remove"
              isLoading={isPending}
              isDisabled={!isOnline}
              onPress={() => submitChange('Card removed.')}
            />
            <AppButton
              variant="outline"
              label="Keep card"
              isDisabled={isPending}
              onPress={onClose}
            />
          </>
        ) : (
          <>
            {!card.isDefault && card.expiryStatus !== 'expired' && (
              <AppButton
                label="Make default"
                isLoading={isPending}
                isDisabled={!isOnline}
                onPress={() => submitChange('Default card changed.')}
              />
            )}
            <AppButton
              variant="outline"
              label="Remove card"
              isDisabled={isPending || !isOnline}
              onPress={() => setIsConfirmingRemoval(true)}
            />
          </>
        )
      }>
      {isConfirmingRemoval ? (
        <RemovalMessage card={card} isLastCard={isLastCard} />
      ) : (
        <AppText color="textSecondary">
          {`${card.isDefault ? 'This card' : 'Your default card'} pays for top-ups, and for whatever your coins and wallet don't cover.`}
        </AppText>
      )}
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
    </ModalSheet>
  );
}
