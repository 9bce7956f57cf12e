import type { KitchenDay, KitchenDish } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { IconButton } from '@/components/base/IconButton';
import { AppButton } from '@/components/forms/AppButton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStartDish } from '@/hooks/useKitchen';
import type { Tone } from '@/theme';
import { formatCount } from '@/utils/text';
import { ChefDishRow } from './ChefDishRow';

interface ProductionRowProps {
  day: KitchenDay;
  dish: KitchenDish;
  onOpen: () => void;
}

function getProgressBadge(dish: KitchenDish): { label: string; tone: Tone } {
  if (dish.unsentPortionCount > 0) {
    return { label: 'Cooking', tone: 'warning' };
  }
  return dish.portionCount > 0
    ? { label: 'Sent out', tone: 'success' }
    : { label: 'Refunded', tone: 'neutral' };
}

export function ProductionRow({
  day,
  dish,
  onOpen,
}: ProductionRowProps): ReactElement {
  const isOnline = useIsOnline();
  const { mutate: startDish, isPending } = useStartDish(day.date, dish.dishId);
  const { portionCount, unstartedPortionCount, shortageOrderCodes } = dish;

  return (
    <View role="group" aria-label={dish.name}>
      <ChefDishRow
        thumbnailUrl={dish.thumbnailUrl}
        controls={
          !day.isForecast && (
            <>
              {unstartedPortionCount > 0 ? (
                <AppButton
                  variant="outline"
                  label="Start"
                  isLoading={isPending}
                  isDisabled={!isOnline}
                  onPress={() => startDish()}
                />
              ) : (
                <Badge {...getProgressBadge(dish)} style={styles.badge} />
              )}
              <IconButton
                icon="more-vertical"
                size={20}
                color="textSecondary"
                label={`Labels and shortage for ${dish.name}`}
                onPress={onOpen}
              />
            </>
          )
        }>
        <AppText variant="heading">
          {portionCount.toLocaleString('en-US')}
        </AppText>
        <AppText color="textSecondary">{dish.name}</AppText>
        {unstartedPortionCount > 0 &&
          unstartedPortionCount < dish.unsentPortionCount && (
            <AppText variant="captionStrong" color="warning">
              {unstartedPortionCount} more to start
            </AppText>
          )}
        {shortageOrderCodes.length > 0 && (
          <AppText variant="captionStrong" color="error">
            {formatCount(shortageOrderCodes.length, 'order')} refunded
          </AppText>
        )}
      </ChefDishRow>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center' },
});
