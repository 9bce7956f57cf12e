import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/base/Icon';
import { IconButton } from '@/components/base/IconButton';
import { DishSummaryRow } from '@/components/dish/DishSummaryRow';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { RecallNotice } from '@/components/order/RecallNotice';
import { DeliveryStatus } from '@/components/tracking/DeliveryStatus';
import { DeliveryTimeline } from '@/components/tracking/DeliveryTimeline';
import { TrackingHero } from '@/components/tracking/TrackingHero';
import { ADDRESS_LABEL_NAMES } from '@/constants/labels';
import { useTrackedOrder } from '@/hooks/useTracking';
import type { CustomerScreenProps } from '@/navigation/customerRoutes';
import { colors, radii, spacing } from '@/theme';
import { isRatingOffered } from '@/utils/orderState';
import { formatCount } from '@/utils/text';

export function TrackingScreen({
  navigation,
  route,
}: CustomerScreenProps<'Tracking'>): ReactElement {
  const { orderId } = route.params;
  const query = useTrackedOrder(orderId);
  const isRated = Boolean(query.data?.order.rating);

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Your delivery"
          onBack={() => navigation.goBack()}
          trailing={
            <IconButton
              icon="message-circle"
              label="Get help with this delivery"
              onPress={() =>
                navigation.navigate('SupportThread', {
                  orderId,
                  topic: 'delivery',
                })
              }
            />
          }
        />
      }
      footer={
        query.data &&
        isRatingOffered(query.data.order) && (
          <AppButton
            variant={isRated ? 'outline' : 'filled'}
            label={isRated ? 'See your rating' : 'Rate meal'}
            onPress={() => navigation.navigate('RateMeal', { orderId })}
          />
        )
      }
      onRefresh={query.refetch}
      offlineMessage="You're offline. Tracking resumes when you reconnect."
      contentStyle={styles.content}>
      <QueryView query={query}>
        {({ order, tracking }) => (
          <View>
            {order.isRecalled && (
              <View style={styles.recall}>
                <RecallNotice order={order} />
              </View>
            )}
            <TrackingHero tracking={tracking} />
            <View style={styles.details}>
              <DeliveryStatus
                order={order}
                tracking={tracking}
                hasRefetchFailed={query.hasPollFailed}
              />
              <DeliveryTimeline order={order} tracking={tracking} />
              {order.dish && (
                <DishSummaryRow
                  thumbnailUrl={order.dish.thumbnailUrl}
                  title={order.dish.name}
                  subtitle={`Order ${order.code} · ${formatCount(order.quantity, 'meal')}`}
                  caption={ADDRESS_LABEL_NAMES[order.address.label]}
                  trailing={<Icon name="chevron-right" color="textSecondary" />}
                  onPress={() =>
                    navigation.navigate(
                      'OrderDetail',
                      { orderId },
                      { pop: true },
                    )
                  }
                />
              )}
            </View>
          </View>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { padding: 0, paddingTop: 0 },
  recall: { padding: spacing.md, paddingTop: spacing.sm },
  details: {
    gap: spacing.md,
    marginTop: -radii.card,
    padding: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.background,
  },
});
