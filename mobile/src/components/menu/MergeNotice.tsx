import type { ReactElement } from 'react';
import { Notice } from '@/components/feedback/Notice';

export function MergeNotice(): ReactElement {
  return (
    <Notice
      tone="warning"
      icon="users"
      title="Someone else changed this menu"
      message="Your draft has their changes and yours. Check it before you publish."
    />
  );
}
