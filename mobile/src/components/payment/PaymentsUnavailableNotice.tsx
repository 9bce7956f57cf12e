import type { ReactElement } from 'react';
import { Notice } from '@/components/feedback/Notice';

export function PaymentsUnavailableNotice({
  message = 'Top-ups and new cards have to wait. We still send every meal that your coins and wallet cover.',
}: {
  message?: string;
}): ReactElement {
  return (
    <Notice
      tone="warning"
      title="We can't take cards right now"
      message={message}
    />
  );
}
