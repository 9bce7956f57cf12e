import type { Dish, ReviewItem } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';
import { DishCard } from '@/components/dish/DishCard';
import { EmptyView } from '@/components/feedback/EmptyView';
import { QueryView } from '@/components/feedback/QueryView';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOverrideOptions, useOverrideOrder } from '@/hooks/useReview';
import { showToast } from '@/store/toasts';
import type { LabeledAction } from '@/types/actions';
import { getErrorMessage, hasErrorCode } from '@/utils/errors';
import { formatPickReason } from '@/utils/pickReason';
import { RestrictionBadges } from './RestrictionBadges';

interface OverrideSheetProps {
  item: ReviewItem;
  menuAction: LabeledAction;
  onClose: () => void;
}

export function OverrideSheet({
  item,
  menuAction,
  onClose,
}: OverrideSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const optionsQuery = useOverrideOptions(item.id);
  const { mutate, isPending } = useOverrideOrder(item.id);

  function selectDish(dish: Dish): void {
    mutate(dish.id, {
      onSuccess: () => {
        onClose();
        showToast({
          tone: 'success',
          message: `${item.customerName} now gets ${dish.name}.`,
        });
      },
      onError: error =>
        showToast({
          tone: 'error',
          message: hasErrorCode(error, 'dish_ineligible')
            ? 'That dish no longer fits this customer. Please pick another.'
            : getErrorMessage(error),
        }),
    });
  }

  return (
    <ModalSheet
      isVisible
      title="Choose a dish"
      subtitle={`For ${item.customerName}`}
      isDismissible={!isPending}
      onClose={onClose}>
      <RestrictionBadges item={item} isDetailed />
      <AppText variant="caption" color="textSecondary">
        Your choice replaces {item.dishName}, at the lower of the two prices.
        Dishes that don't fit them are hidden.
      </AppText>
      <QueryView query={optionsQuery}>
        {options =>
          options.length === 0 ? (
            <EmptyView
              icon="search"
              title="No other dish fits"
              message="Add a dish that fits this customer to the menu, or raise the cap of one that sold out."
              action={menuAction}
            />
          ) : (
            options.map(option => (
              <DishCard
                key={option.dish.id}
                dish={option.dish}
                caption={`${formatPickReason(option.reason, option.reasonTag, 'chef')} · ${option.remainingPortionCount.toLocaleString('en-US')}\u00A0left`}
                averageStars={option.averageStars}
                isDisabled={!isOnline || isPending}
                onPress={() => selectDish(option.dish)}
              />
            ))
          )
        }
      </QueryView>
    </ModalSheet>
  );
}
