import type { ReactElement } from 'react';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';

export function OverviewScreen(): ReactElement {
  return <ScreenHeader title="Overview" />;
}
