import { type ReactElement, type ReactNode, useState } from 'react';
import { TextAction } from '@/components/base/TextAction';
import { EmptyView } from '@/components/feedback/EmptyView';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { CardFields } from '@/components/payment/CardFields';
import { PaymentMethodCard } from '@/components/payment/PaymentMethodCard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import {
  useAddCard,
  useIsCardPaymentAvailable,
  usePaymentMethods,
  useRemoveCard,
} from '@/hooks/usePaymentMethods';
import type { OnboardingScreenProps } from '@/navigation/onboardingRoutes';
import { buildCardInput } from '@/utils/cardForm';
import { formatCardName } from '@/utils/paymentMethod';
import { useOnboarding } from './OnboardingContext';
import { StepLayout } from './StepLayout';

export function PaymentScreen({
  navigation,
}: OnboardingScreenProps<'Payment'>): ReactElement {
  const { cardForm: form } = useOnboarding();
  const paymentMethodsQuery = usePaymentMethods();
  const isCardPaymentAvailable = useIsCardPaymentAvailable();
  const addCard = useAddCard();
  const removeCard = useRemoveCard();
  const [isReplacing, setIsReplacing] = useState(false);
  const savedCard = paymentMethodsQuery.data?.find(card => card.isDefault);
  const submitForm = useFormSubmit(form, async values => {
    const cardId = await addCard(buildCardInput(values), { isDefault: true });
    for (const { id } of paymentMethodsQuery.data ?? []) {
      if (id !== cardId) {
        await removeCard.mutateAsync(id);
      }
    }
    setIsReplacing(false);
    form.reset();
    navigation.navigate('Consent');
  });

  function renderContent(): ReactElement {
    if (savedCard && !isReplacing) {
      return (
        <PaymentMethodCard
          paymentMethod={savedCard}
          trailing={
            isCardPaymentAvailable && (
              <TextAction
                label="Replace"
                onPress={() => setIsReplacing(true)}
              />
            )
          }
        />
      );
    }
    return isCardPaymentAvailable ? (
      <CardFields form={form} onSubmit={submitForm} />
    ) : (
      <EmptyView
        icon="credit-card"
        title="Card payments are unavailable"
        message="Your answers are saved. Please come back later to finish."
      />
    );
  }

  function renderFooter(): ReactNode {
    return savedCard && !isReplacing ? (
      <AppButton
        label="Continue"
        onPress={() => navigation.navigate('Consent')}
      />
    ) : (
      isCardPaymentAvailable && (
        <>
          <FormSubmit
            control={form.control}
            label="Save card"
            onPress={submitForm}
          />
          {savedCard && (
            <AppButton
              variant="text"
              label={`Keep ${formatCardName(savedCard)}`}
              onPress={() => {
                form.reset();
                setIsReplacing(false);
              }}
            />
          )}
        </>
      )
    );
  }

  return (
    <StepLayout
      title="How will you pay?"
      description="Nothing is charged now. Each meal uses your coins and wallet first, then this card."
      footer={paymentMethodsQuery.data && renderFooter()}>
      <QueryView query={paymentMethodsQuery}>{renderContent}</QueryView>
    </StepLayout>
  );
}
