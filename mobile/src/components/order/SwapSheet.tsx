import type { Order, Preferences } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { ExpandableDishCard } from '@/components/dish/ExpandableDishCard';
import { FavoriteButton } from '@/components/dish/FavoriteButton';
import { EmptyView } from '@/components/feedback/EmptyView';
import { QueryView } from '@/components/feedback/QueryView';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAlternatives, useChangeOrder } from '@/hooks/useOrders';
import { usePreferences } from '@/hooks/usePreferences';
import { showToast } from '@/store/toasts';
import { listAllergyNames } from '@/utils/allergies';
import { isSkippedOrCancelled } from '@/utils/orderState';
import { formatPickReason } from '@/utils/pickReason';
import { formatList } from '@/utils/text';

interface SwapSheetProps {
  order: Order;
  dayName: string;
  onClose: () => void;
}

function formatSubtitle(
  preferences: Preferences | null | undefined,
  instruction: string,
): string {
  const allergyList =
    preferences && formatList(listAllergyNames(preferences), 'or');
  return allergyList
    ? `None of these lists ${allergyList.toLowerCase()}. ${instruction}`
    : instruction;
}

/** Also picks the dish of a skipped or cancelled order, which confirms it. */
export function SwapSheet({
  order,
  dayName,
  onClose,
}: SwapSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const alternativesQuery = useAlternatives(order.id);
  const { data: preferences } = usePreferences();
  const changeOrder = useChangeOrder(order.id, () => {
    onClose();
    showToast({
      tone: 'success',
      message: `Your new meal for ${dayName} is set.`,
    });
  });
  const verb = isSkippedOrCancelled(order) ? 'Order' : 'Swap';

  return (
    <ModalSheet
      isVisible
      title={`${verb} ${dayName}'s meal`}
      subtitle={
        alternativesQuery.data?.length
          ? formatSubtitle(preferences, `Tap one to ${verb.toLowerCase()}.`)
          : undefined
      }
      onClose={onClose}>
      <QueryView query={alternativesQuery}>
        {alternatives =>
          alternatives.length === 0 ? (
            <EmptyView
              icon="search"
              title="Nothing to choose from"
              message={
                order.quantity > 1
                  ? `No other dish that fits your diet and allergies has ${order.quantity} portions left. Try fewer meals, or check back later.`
                  : 'No other dish that fits your diet and allergies is available for this day. Check back later.'
              }
            />
          ) : (
            alternatives.map(({ dish, reason, reasonTag, averageStars }) => (
              <ExpandableDishCard
                key={dish.id}
                dish={dish}
                quantity={order.quantity}
                caption={formatPickReason(reason, reasonTag)}
                averageStars={averageStars}
                favoriteButton={<FavoriteButton dish={dish} />}
                isDisabled={!isOnline || changeOrder.isPending}
                onPress={() =>
                  changeOrder.mutate({ type: 'swap', dishId: dish.id })
                }
              />
            ))
          )
        }
      </QueryView>
    </ModalSheet>
  );
}
