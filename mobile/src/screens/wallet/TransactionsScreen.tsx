import type { WalletTransaction } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StaleDataNotice } from '@/components/feedback/StaleDataNotice';
import { MonthHeading } from '@/components/layout/MonthHeading';
import { PagedList } from '@/components/layout/PagedList';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { EmptyTransactions } from '@/components/wallet/EmptyTransactions';
import { TransactionRow } from '@/components/wallet/TransactionRow';
import { useWalletTransactions } from '@/hooks/useWallet';

export function TransactionsScreen(): ReactElement {
  const transactionsQuery = useWalletTransactions();
  return (
    <StackScreenLayout isScrollable={false} title="Wallet activity">
      <PagedList<WalletTransaction>
        query={transactionsQuery}
        gap={0}
        header={<StaleDataNotice query={transactionsQuery} />}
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
    </StackScreenLayout>
  );
}
