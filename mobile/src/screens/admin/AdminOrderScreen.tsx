import type { ReactElement } from 'react';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';

export function AdminOrderScreen(): ReactElement {
  return <ScreenHeader title="Order" />;
}
