import type { ReviewItem } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';
import { AppButton } from '@/components/forms/AppButton';
import { ModalSheet } from '@/components/modals/ModalSheet';
import type { LabeledAction } from '@/types/actions';
import { formatCount } from '@/utils/text';
import { RestrictionBadges } from './RestrictionBadges';

interface NoMealSheetProps {
  item: ReviewItem;
  menuAction: LabeledAction;
  onClose: () => void;
}

function describeNextStep({
  hasAvailableDish,
  skipReason,
  quantity,
}: ReviewItem): string {
  if (hasAvailableDish) {
    return "We've told them that a dish fits now. The day stays skipped unless they order it.";
  }
  const instruction =
    skipReason === 'sold_out'
      ? `They need ${formatCount(quantity, 'portion')}. Raise the cap of a dish that fits them, or add another.`
      : 'Add a dish that fits them to the menu.';
  return `${instruction} We'll tell them, and they can order it.`;
}

export function NoMealSheet({
  item,
  menuAction,
  onClose,
}: NoMealSheetProps): ReactElement {
  return (
    <ModalSheet
      isVisible
      title="No meal yet"
      subtitle={`For ${item.customerName}`}
      onClose={onClose}
      footer={!item.hasAvailableDish && <AppButton {...menuAction} />}>
      <RestrictionBadges item={item} isDetailed />
      <AppText color="textSecondary">{describeNextStep(item)}</AppText>
    </ModalSheet>
  );
}
