import type { Dish, Order, ReorderOptions } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { SettingsRow } from '@/components/base/SettingsRow';
import { ExpandableDishCard } from '@/components/dish/ExpandableDishCard';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { TitledSection } from '@/components/layout/TitledSection';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useReorderDish, useReorderOptions } from '@/hooks/useHistory';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showToast } from '@/store/toasts';
import { colors } from '@/theme';
import { formatLocalDate } from '@/utils/localDate';
import { formatCents } from '@/utils/money';
import { isSkippedOrCancelled } from '@/utils/orderState';

function formatSwapEffect(order: Order, dish: Dish): string {
  if (!order.dish || isSkippedOrCancelled(order)) {
    return 'Adds a meal to this day';
  }
  return order.dishId === dish.id
    ? 'Already planned for this day'
    : `Replaces ${order.dish.name}`;
}

/** An order that already has `dish` keeps the unit price fixed at its assignment. */
function computeSubtotalCents(order: Order, dish: Dish): number {
  return order.dishId === dish.id
    ? order.subtotalCents
    : order.quantity * dish.priceCents;
}

interface ReorderDatesProps {
  options: ReorderOptions;
  onClose: () => void;
}

function ReorderDates({
  options: { dish, isEligible, orders },
  onClose,
}: ReorderDatesProps): ReactElement {
  const isOnline = useIsOnline();
  const reorder = useReorderDish(dish.id, ({ date }) => {
    onClose();
    showToast({
      tone: 'success',
      message: `Your meal for ${formatLocalDate(date)} is set.`,
    });
  });

  if (!isEligible) {
    return (
      <Notice
        tone="warning"
        title="We can't offer you this dish"
        message="It doesn't fit your current diet, allergies or dislikes."
      />
    );
  }
  if (orders.length === 0) {
    return (
      <Notice
        icon="calendar"
        title="Not available this week"
        message="As a favorite, it's more likely to be picked for you when it's back."
      />
    );
  }
  return (
    <TitledSection title="Choose a day">
      {orders.map(order => (
        <SettingsRow
          key={order.id}
          icon="calendar"
          title={formatLocalDate(order.date, 'short')}
          subtitle={formatSwapEffect(order, dish)}
          trailing={
            reorder.isPending && reorder.variables === order.id ? (
              <ActivityIndicator aria-label="Ordering" color={colors.brand} />
            ) : (
              <AppText variant="bodyStrong">
                {formatCents(computeSubtotalCents(order, dish))}
              </AppText>
            )
          }
          isDisabled={!isOnline || reorder.isPending}
          onPress={() => reorder.mutate(order.id)}
        />
      ))}
    </TitledSection>
  );
}

interface ReorderSheetProps {
  /** A dish among the customer's favorites. */
  dishId: string;
  onClose: () => void;
}

export function ReorderSheet({
  dishId,
  onClose,
}: ReorderSheetProps): ReactElement {
  const optionsQuery = useReorderOptions(dishId);
  return (
    <ModalSheet
      isVisible
      title="Order a favorite"
      subtitle="Saved in your favorites."
      onClose={onClose}>
      <QueryView query={optionsQuery}>
        {options => (
          <>
            <ExpandableDishCard dish={options.dish} />
            <ReorderDates options={options} onClose={onClose} />
          </>
        )}
      </QueryView>
    </ModalSheet>
  );
}
