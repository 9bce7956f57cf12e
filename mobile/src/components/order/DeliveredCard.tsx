import type { Order } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { DishPhoto } from '@/components/dish/DishPhoto';
import { RatingRow } from '@/components/rating/RatingRow';
import { radii, spacing } from '@/theme';
import { formatDeliveredTitle } from '@/utils/orderOutcome';

interface DeliveredCardProps {
  order: Order;
  onOpenTracking: () => void;
  onRate: () => void;
}

export function DeliveredCard({
  order,
  onOpenTracking,
  onRate,
}: DeliveredCardProps): ReactElement {
  return (
    <Card padding="compact" style={styles.card}>
      <AppPressable onPress={onOpenTracking} style={styles.delivery}>
        <DishPhoto
          url={order.proofThumbnailUrl}
          placeholderIcon="camera"
          style={styles.photo}
        />
        <View style={styles.text}>
          <AppText variant="subheading">{formatDeliveredTitle(order)}</AppText>
          <AppText variant="caption" color="textSecondary">
            See the photo and timeline
          </AppText>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </AppPressable>
      <RatingRow rating={order.rating} onPress={onRate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
  delivery: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  photo: { width: 48, height: 48, borderRadius: radii.tile },
  text: { flex: 1 },
});
