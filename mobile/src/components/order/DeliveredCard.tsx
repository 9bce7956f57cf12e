import type { Order } from '@noonplate/contracts';
import { LIMITS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { StarIcon } from '@/components/base/StarIcon';
import { DishPhoto } from '@/components/dish/DishPhoto';
import { AppButton } from '@/components/forms/AppButton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { radii, spacing } from '@/theme';
import { formatLocalTime } from '@/utils/localTime';

interface DeliveredCardProps {
  order: Order;
  onOpenTracking: () => void;
  onRate: () => void;
}

export function DeliveredCard({
  order: { proofPhotoUrl, deliveredLocalTime, rating },
  onOpenTracking,
  onRate,
}: DeliveredCardProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Card padding="compact" style={styles.card}>
      <AppPressable onPress={onOpenTracking} style={styles.delivery}>
        <DishPhoto
          url={proofPhotoUrl}
          placeholderIcon="camera"
          style={styles.photo}
        />
        <View style={styles.text}>
          <AppText variant="subheading">
            Delivered
            {!!deliveredLocalTime &&
              ` at ${formatLocalTime(deliveredLocalTime)}`}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            See the photo and timeline
          </AppText>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </AppPressable>
      {rating ? (
        <View
          accessible
          role="img"
          aria-label={`You rated this meal ${rating.stars} of ${LIMITS.stars.max} stars`}
          style={styles.rating}>
          <AppText variant="label" style={styles.text}>
            Your rating
          </AppText>
          {Array.from({ length: LIMITS.stars.max }, (_, index) => (
            <StarIcon key={index} size={20} isFilled={index < rating.stars} />
          ))}
        </View>
      ) : (
        <AppButton
          icon="star"
          label="Rate meal"
          isDisabled={!isOnline}
          onPress={onRate}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
  delivery: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  photo: { width: 72, height: 72, borderRadius: radii.tile },
  text: { flex: 1 },
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
