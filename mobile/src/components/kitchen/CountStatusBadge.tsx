import type { KitchenDay } from '@noonplate/contracts';
import { CUTOFF_LOCAL_TIME } from '@noonplate/contracts/constants';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { useServerTimeSelector } from '@/hooks/useServerNow';
import { formatRemainingTime } from '@/utils/cutoff';
import { formatLocalTime } from '@/utils/localTime';

const CUTOFF_TEXT = formatLocalTime(CUTOFF_LOCAL_TIME);

interface CountStatusBadgeProps {
  day: KitchenDay;
  /** Epoch milliseconds on the device's clock. */
  dataUpdatedAt: number;
}

/** Shows the age of counts that are over a minute old, also while their refetch has not yet failed. */
export function CountStatusBadge({
  day,
  dataUpdatedAt,
}: CountStatusBadgeProps): ReactElement {
  const ageText = useServerTimeSelector(() => {
    const ageMs = Date.now() - dataUpdatedAt;
    return ageMs >= millisecondsInMinute && formatRemainingTime(ageMs);
  });
  if (ageText) {
    return (
      <Badge
        tone="warning"
        label={`${day.isForecast ? 'Forecast' : 'Counts'} from ${ageText} ago`}
      />
    );
  }
  if (day.isForecast) {
    return <Badge tone="info" label={`Forecast until ${CUTOFF_TEXT}`} />;
  }
  return day.pendingPortionCount > 0 ? (
    <Badge tone="warning" label="Confirming payments" />
  ) : (
    <Badge tone="success" label={`Final since ${CUTOFF_TEXT}`} />
  );
}
