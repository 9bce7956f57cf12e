import type { ReactElement } from 'react';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';

export function DispatchScreen(): ReactElement {
  return <ScreenHeader title="Dispatch" />;
}
