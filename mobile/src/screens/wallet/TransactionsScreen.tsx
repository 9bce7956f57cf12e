import type { WalletTransaction } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { MonthHeading } from '@/components/layout/MonthHeading';
import { PagedList } from '@/components/layout/PagedList';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { EmptyTransactions } from '@/components/wallet/EmptyTransactions';
import { TransactionRow } from '@/components/wallet/TransactionRow';
import { useWalletTransactions } from '@/hooks/useWallet';
import type { CustomerScreenProps } from '@/navigation/customerRoutes';

export function TransactionsScreen({
  navigation,
}: CustomerScreenProps<'Transactions'>): ReactElement {
  const transactionsQuery = useWalletTransactions();
  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ScreenHeader
          title="Wallet activity"
          onBack={() => navigation.goBack()}
        />
      }>
      <PagedList<WalletTransaction>
        query={transactionsQuery}
        gap={0}
        getItemKey={transaction => transaction.id}
        renderItem={(transaction, previousTransaction) => (
          <>
            <MonthHeading
              date={transaction.date}
              previousDate={previousTransaction?.date}
            />
            <TransactionRow transaction={transaction} />
          </>
        )}
        emptyView={<EmptyTransactions />}
      />
    </ScreenLayout>
  );
}
