import type { RatingTag } from '@noonplate/contracts/constants';

export const RATING_TAG_LABELS: Record<RatingTag, string> = {
  loved_it: 'Loved it',
  too_spicy: 'Too spicy',
  portion_small: 'Portion small',
};
