import type { Dish } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { useMenuPreview } from '@/hooks/useMenus';
import {
  createCoverageRequest,
  type DraftItem,
  sumCaps,
} from '@/utils/menuDraft';
import { formatCount } from '@/utils/text';

interface CoverageNoticesProps {
  date: string;
  draft: DraftItem[];
  onAddDish: (dish: Dish) => void;
}

export function CoverageNotices({
  date,
  draft,
  onAddDish,
}: CoverageNoticesProps): ReactElement {
  const { data, isError, isPaused, isPlaceholderData, refetch } =
    useMenuPreview(date, createCoverageRequest(draft));
  if (isPaused) {
    return (
      <Notice
        icon="wifi-off"
        message="Reconnect to see who this menu covers."
      />
    );
  }
  if (isError) {
    return (
      <Notice
        tone="error"
        message="We couldn't check who this menu covers."
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    );
  }
  if (!data) {
    return (
      <Notice
        title="Checking coverage"
        message="Matching dishes to your customers."
      />
    );
  }
  const { customerCount, portionCount, uncoveredCustomerCount, suggestion } =
    data;
  const missingPortionCount = portionCount - sumCaps(draft);
  const demandMessage = `${formatCount(portionCount, 'portion')} for ${formatCount(customerCount, 'customer')} expected.`;

  return (
    <>
      {customerCount === 0 && (
        <Notice message="No customer has a delivery on this day yet." />
      )}
      {customerCount > 0 && uncoveredCustomerCount === 0 && (
        <Notice
          tone="success"
          title="Every customer has a safe meal"
          message={demandMessage}
        />
      )}
      {uncoveredCustomerCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(uncoveredCustomerCount, 'customer')} ${uncoveredCustomerCount === 1 ? 'has' : 'have'} no safe meal`}
          message={
            suggestion
              ? `${suggestion.dish.name} would cover ${suggestion.customerCount < uncoveredCustomerCount ? `${suggestion.customerCount} of ` : ''}them.`
              : 'None of your active dishes fits them.'
          }
          action={
            suggestion
              ? {
                  label: 'Add',
                  isDisabled: isPlaceholderData,
                  onPress: () => onAddDish(suggestion.dish),
                }
              : undefined
          }
        />
      )}
      {missingPortionCount > 0 && (
        <Notice
          tone="warning"
          title={`The caps are ${formatCount(missingPortionCount, 'portion')} short`}
          message="Raise a cap or add a dish."
        />
      )}
    </>
  );
}
