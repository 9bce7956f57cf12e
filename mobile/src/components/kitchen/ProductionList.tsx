import type { KitchenDay } from '@noonplate/contracts';
import { CUTOFF_LOCAL_TIME } from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { EmptyView } from '@/components/feedback/EmptyView';
import { Notice } from '@/components/feedback/Notice';
import { spacing, type Tone } from '@/theme';
import { formatLocalTime } from '@/utils/localTime';
import { formatCount } from '@/utils/text';
import { ProductionRow } from './ProductionRow';
import { ProductionSheet } from './ProductionSheet';
import { ProductionTotals } from './ProductionTotals';

const CUTOFF_TEXT = formatLocalTime(CUTOFF_LOCAL_TIME);

function getStatusBadge(day: KitchenDay): { label: string; tone: Tone } {
  if (day.isForecast) {
    return { label: `Forecast until ${CUTOFF_TEXT}`, tone: 'info' };
  }
  return day.pendingPortionCount > 0
    ? { label: 'Confirming payments', tone: 'warning' }
    : { label: `Final since ${CUTOFF_TEXT}`, tone: 'success' };
}

export function ProductionList({ day }: { day: KitchenDay }): ReactElement {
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
        <Badge {...getStatusBadge(day)} />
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
