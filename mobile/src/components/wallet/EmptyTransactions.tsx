import type { ReactElement } from 'react';
import { EmptyView } from '@/components/feedback/EmptyView';

export function EmptyTransactions(): ReactElement {
  return (
    <EmptyView
      icon="list"
      title="No activity yet"
      message="Top-ups, coins and meals paid from your wallet appear here."
    />
  );
}
