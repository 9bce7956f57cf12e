import type { ShortagePreview } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';
import { Notice } from '@/components/feedback/Notice';
import { formatCents } from '@/utils/money';
import { formatCount } from '@/utils/text';

export function ShortageSummary({
  preview,
}: {
  preview: ShortagePreview;
}): ReactElement {
  const { missingPortionCount, portionCount, orderCount, refundCents } =
    preview;
  return (
    <>
      <Notice
        tone="warning"
        title={`${formatCount(orderCount, 'order')} won't be delivered`}
        message={`We'll tell each customer and refund ${formatCents(refundCents)} in all. This can't be undone.`}
      />
      <AppText color="textSecondary">
        That takes {formatCount(portionCount, 'portion')} off your count
        {portionCount > missingPortionCount &&
          ` instead of ${missingPortionCount}, because an order is never split`}
        . Orders already on the way aren't affected.
      </AppText>
    </>
  );
}
