import type { EditImpact } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';
import { Notice } from '@/components/feedback/Notice';
import { formatCount } from '@/utils/text';

/** What a dish or menu edit will do to existing orders. */
export function EditImpactNotices({
  impact: { replacedOrderCount, recalledOrderCount },
}: {
  impact: EditImpact;
}): ReactElement {
  return (
    <>
      {replacedOrderCount + recalledOrderCount === 0 && (
        <AppText color="textSecondary">No existing order is affected.</AppText>
      )}
      {recalledOrderCount > 0 && (
        <Notice
          tone="error"
          icon="alert-octagon"
          title={`${formatCount(recalledOrderCount, 'order')} will be recalled`}
          message="We'll tell each customer not to eat the meal, and refund it. Meals not yet delivered are stopped. This can't be undone."
        />
      )}
      {replacedOrderCount > 0 && (
        <Notice
          tone="warning"
          icon="repeat"
          title={`${formatCount(replacedOrderCount, 'order')} will get another dish`}
          message="We'll tell each customer. If nothing else on the menu fits them, their day is skipped."
        />
      )}
    </>
  );
}
