import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { formatCount } from '@/utils/text';

const MIN_VARIED_DISH_COUNT = 5;

interface EligibleDishNoticeProps {
  dishCount: number;
  onReview: () => void;
}

/** Renders nothing when enough dishes fit the customer's preferences. */
export function EligibleDishNotice({
  dishCount,
  onReview,
}: EligibleDishNoticeProps): ReactNode {
  return (
    dishCount < MIN_VARIED_DISH_COUNT && (
      <Notice
        tone="warning"
        title={
          dishCount === 0
            ? 'No dishes fit you right now'
            : `Only ${formatCount(dishCount, 'option')} for you right now`
        }
        message="When nothing fits your diet, allergies and dislikes, we skip that day and don't charge you."
        action={{ label: 'Review', onPress: onReview }}
      />
    )
  );
}
