import type { ReactElement } from 'react';
import { Notice } from '@/components/feedback/Notice';

export function SharedKitchenNotice(): ReactElement {
  return (
    <Notice
      tone="warning"
      icon="info"
      message="Our kitchens handle all nine allergens, so traces are possible."
    />
  );
}
