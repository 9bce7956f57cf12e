import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';
import { QueryView } from '@/components/feedback/QueryView';
import { StaleDataNotice } from '@/components/feedback/StaleDataNotice';
import { AppButton } from '@/components/forms/AppButton';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { CardList } from '@/components/payment/CardList';
import { PaymentsUnavailableNotice } from '@/components/payment/PaymentsUnavailableNotice';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  useIsCardPaymentAvailable,
  usePaymentMethods,
} from '@/hooks/usePaymentMethods';
import type { CustomerScreenProps } from '@/navigation/customerRoutes';

export function CardsScreen({
  navigation,
}: CustomerScreenProps<'Cards'>): ReactElement {
  const isOnline = useIsOnline();
  const isCardPaymentAvailable = useIsCardPaymentAvailable();
  const cardsQuery = usePaymentMethods();
  return (
    <StackScreenLayout
      title="Your cards"
      onRefresh={cardsQuery.refetch}
      footer={
        <AppButton
          label="Add card"
          isDisabled={!isOnline || !isCardPaymentAvailable}
          onPress={() => navigation.navigate('AddCard')}
        />
      }>
      <StaleDataNotice query={cardsQuery} />
      <AppText color="textSecondary">
        Each meal uses your coins and wallet first, then your default card.
      </AppText>
      {!isCardPaymentAvailable && <PaymentsUnavailableNotice />}
      <QueryView query={cardsQuery}>
        {cards => <CardList cards={cards} />}
      </QueryView>
    </StackScreenLayout>
  );
}
