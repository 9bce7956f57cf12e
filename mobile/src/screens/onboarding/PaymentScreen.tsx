import type { ReactElement, ReactNode } from 'react';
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
} from '@/hooks/usePaymentMethods';
import type { OnboardingScreenProps } from '@/navigation/onboardingRoutes';
import { buildCardInput } from '@/utils/cardForm';
import { useOnboarding } from './OnboardingContext';
import { StepLayout } from './StepLayout';

export function PaymentScreen({
  navigation,
}: OnboardingScreenProps<'Payment'>): ReactElement {
  const { cardForm: form } = useOnboarding();
  const paymentMethodsQuery = usePaymentMethods();
  const isCardPaymentAvailable = useIsCardPaymentAvailable();
  const addCard = useAddCard();
  const savedCard = paymentMethodsQuery.data?.find(card => card.isDefault);
  const submitForm = useFormSubmit(form, async values => {
    await addCard(buildCardInput(values));
    form.reset();
    navigation.navigate('Consent');
  });

  function renderContent(): ReactElement {
    if (savedCard) {
      return <PaymentMethodCard paymentMethod={savedCard} />;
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
    return savedCard ? (
      <AppButton
        label="Continue"
        onPress={() => navigation.navigate('Consent')}
      />
    ) : (
      isCardPaymentAvailable && (
        <FormSubmit
          control={form.control}
          label="Save card"
          onPress={submitForm}
        />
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
