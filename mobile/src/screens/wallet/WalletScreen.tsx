import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';
import { QueryView } from '@/components/feedback/QueryView';
import { StaleDataNotice } from '@/components/feedback/StaleDataNotice';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { TitledSection } from '@/components/layout/TitledSection';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { CardList } from '@/components/payment/CardList';
import { PauseNotice } from '@/components/schedule/PauseNotice';
import { CashSection } from '@/components/wallet/CashSection';
import { CoinCard } from '@/components/wallet/CoinCard';
import { EmptyTransactions } from '@/components/wallet/EmptyTransactions';
import { TransactionRow } from '@/components/wallet/TransactionRow';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  useIsCardPaymentAvailable,
  usePaymentMethods,
} from '@/hooks/usePaymentMethods';
import { useWallet, useWalletTransactions } from '@/hooks/useWallet';
import type { CustomerTabScreenProps } from '@/navigation/customerRoutes';

const RECENT_TRANSACTION_COUNT = 4;

export function WalletScreen({
  navigation,
}: CustomerTabScreenProps<'Wallet'>): ReactElement {
  const isOnline = useIsOnline();
  const isCardPaymentAvailable = useIsCardPaymentAvailable();
  const walletQuery = useWallet();
  const cardsQuery = usePaymentMethods();
  const transactionsQuery = useWalletTransactions();
  const { refetch: refetchWallet } = walletQuery;
  const { refetch: refetchCards } = cardsQuery;
  const { refetch: refetchTransactions } = transactionsQuery;
  const refetchQueries = useCallback(
    () =>
      Promise.all(
        [refetchWallet, refetchCards, refetchTransactions].map(refetch =>
          refetch({ cancelRefetch: false }),
        ),
      ),
    [refetchWallet, refetchCards, refetchTransactions],
  );
  // The tab stays mounted while orders are charged and refunded.
  useFocusEffect(useCallback(() => void refetchQueries(), [refetchQueries]));

  return (
    <ScreenLayout
      header={<ScreenHeader title="Wallet" />}
      onRefresh={refetchQueries}>
      <StaleDataNotice query={walletQuery} />
      <QueryView query={{ ...walletQuery, refetch: refetchQueries }}>
        {wallet => (
          <>
            <PauseNotice reason="payment_failed" />
            <CashSection wallet={wallet} />
            <CoinCard
              wallet={wallet}
              onInvite={() => navigation.navigate('Referrals')}
            />
            <View>
              <TitledSection
                title="Cards"
                action={{
                  label: 'Add card',
                  isDisabled: !isOnline || !isCardPaymentAvailable,
                  onPress: () => navigation.navigate('AddCard'),
                }}>
                <QueryView query={cardsQuery}>
                  {cards => <CardList cards={cards} />}
                </QueryView>
              </TitledSection>
              <TitledSection
                title="Activity"
                action={
                  transactionsQuery.data?.length
                    ? {
                        label: 'See all',
                        onPress: () => navigation.navigate('Transactions'),
                      }
                    : undefined
                }>
                <QueryView query={transactionsQuery}>
                  {transactions =>
                    transactions.length === 0 ? (
                      <EmptyTransactions />
                    ) : (
                      <View role="list" aria-label="Recent activity">
                        {transactions
                          .slice(0, RECENT_TRANSACTION_COUNT)
                          .map(transaction => (
                            <TransactionRow
                              key={transaction.id}
                              role="listitem"
                              transaction={transaction}
                            />
                          ))}
                      </View>
                    )
                  }
                </QueryView>
              </TitledSection>
            </View>
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
