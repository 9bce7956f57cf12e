import type { KitchenDay } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { EmptyView } from '@/components/feedback/EmptyView';
import { Notice } from '@/components/feedback/Notice';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/text';
import { CountStatusBadge } from './CountStatusBadge';
import { ProductionRow } from './ProductionRow';
import { ProductionSheet } from './ProductionSheet';
import { ProductionTotals } from './ProductionTotals';

interface ProductionListProps {
  day: KitchenDay;
  dataUpdatedAt: number;
}

export function ProductionList({
  day,
  dataUpdatedAt,
}: ProductionListProps): ReactElement {
  const [openDishId, setOpenDishId] = useState<string | null>(null);
  const openDish = day.items.find(dish => dish.dishId === openDishId);

  if (day.items.length === 0 && day.pendingPortionCount === 0) {
    return (
      <EmptyView
        icon="clipboard"
        title={day.isForecast ? 'No orders yet' : 'Nothing to cook today'}
        message={
          day.isForecast
            ? "Portions appear here once this day's menu is published and meals are picked."
            : 'There are no paid orders. Pick a later day to see its forecast.'
        }
      />
    );
  }
  return (
    <>
      <ProductionTotals day={day} />
      <View style={styles.heading}>
        <AppText role="heading" variant="subheading">
          To cook
        </AppText>
        <CountStatusBadge day={day} dataUpdatedAt={dataUpdatedAt} />
      </View>
      {day.pendingPortionCount > 0 && (
        <Notice
          tone="warning"
          message={`Waiting for payment on ${formatCount(day.pendingPortionCount, 'more portion')}. The counts go up as payments clear.`}
        />
      )}
      {day.items.map(dish => (
        <ProductionRow
          key={dish.dishId}
          day={day}
          dish={dish}
          onOpen={() => setOpenDishId(dish.dishId)}
        />
      ))}
      {openDish && (
        <ProductionSheet
          date={day.date}
          dish={openDish}
          onClose={() => setOpenDishId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
