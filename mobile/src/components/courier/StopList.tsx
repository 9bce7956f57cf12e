import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { TitledSection } from '@/components/layout/TitledSection';
import { spacing } from '@/theme';
import type { Run } from '@/types/courierQueue';
import { isInProgress } from '@/utils/deliveryStates';
import { formatLocalTime } from '@/utils/localTime';
import {
  countDelivered,
  findNextStop,
  groupStops,
  requiresPickup,
} from '@/utils/stops';
import { FinishedRunNotice } from './FinishedRunNotice';
import { StopCard } from './StopCard';
import { TripDivider } from './TripDivider';

interface StopListProps {
  run: Run;
  /** Receives the id of one of the stop's orders. */
  onOpenStop: (orderId: string) => void;
  onOpenTrip: (tripNumber: number) => void;
}

export function StopList({
  run: { items: orders, isOnDuty },
  onOpenStop,
  onOpenTrip,
}: StopListProps): ReactElement {
  const stops = groupStops(orders);
  const openStops = stops.filter(stop => stop.orders.some(isInProgress));
  const nextStop = findNextStop(stops);
  const finishTime = orders
    .filter(isInProgress)
    .map(order => order.plannedLocalTime)
    .sort()
    .pop();
  const sections = [
    { title: 'Next', stops: openStops.filter(stop => stop === nextStop) },
    { title: 'Later', stops: openStops.filter(stop => stop !== nextStop) },
    { title: 'Done', stops: stops.filter(stop => !openStops.includes(stop)) },
  ].filter(section => section.stops.length > 0);

  return (
    <>
      <View style={styles.progress}>
        <View style={styles.counts}>
          <AppText variant="heading">
            {countDelivered(orders)} of {orders.length} delivered
          </AppText>
          {!!finishTime && (
            <AppText color="textSecondary">
              Done by {formatLocalTime(finishTime)}
            </AppText>
          )}
        </View>
        <ProgressBar
          label="Orders finished"
          value={orders.filter(order => !isInProgress(order)).length}
          max={orders.length}
        />
      </View>
      {openStops.length === 0 && <FinishedRunNotice isOnDuty={isOnDuty} />}
      {sections.map(section => (
        <TitledSection
          key={section.title}
          title={section.title}
          gap={spacing.sm}>
          {section.stops.map(stop => (
            <Fragment key={stop.orders[0].id}>
              {requiresPickup(stop, stops) && (
                <TripDivider
                  stop={stop}
                  runOrders={orders}
                  onOpenTrip={onOpenTrip}
                />
              )}
              <StopCard
                stop={stop}
                isNext={stop === nextStop}
                onPress={() => onOpenStop(stop.orders[0].id)}
              />
            </Fragment>
          ))}
        </TitledSection>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
