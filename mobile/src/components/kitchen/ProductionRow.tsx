import type { KitchenDay, KitchenDish } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { IconButton } from '@/components/base/IconButton';
import { DishPhoto } from '@/components/dish/DishPhoto';
import { AppButton } from '@/components/forms/AppButton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStartDish } from '@/hooks/useKitchen';
import { radii, spacing, type Tone } from '@/theme';
import { formatCount } from '@/utils/text';

// Below this window width, the name needs the photo's space.
const MIN_PHOTO_WINDOW_WIDTH = 350;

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
  const { width, fontScale } = useWindowDimensions();
  const { mutate: startDish, isPending } = useStartDish(day.date, dish.dishId);
  const { portionCount, unstartedPortionCount, shortageOrderCodes } = dish;

  return (
    <View role="group" aria-label={dish.name}>
      <Card padding="compact" style={styles.row}>
        {width / fontScale >= MIN_PHOTO_WINDOW_WIDTH && (
          <DishPhoto url={dish.thumbnailUrl} style={styles.photo} />
        )}
        <View style={styles.text}>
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
        </View>
        {!day.isForecast && (
          <View style={styles.actions}>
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
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  photo: { width: 56, height: 56, borderRadius: radii.tile },
  text: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.gutter,
  },
  badge: { alignSelf: 'center' },
});
