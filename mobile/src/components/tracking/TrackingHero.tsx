import type { Tracking } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import type { IconName } from '@/components/base/Icon';
import { IconCircle } from '@/components/base/IconCircle';
import { usePlatform } from '@/platform/PlatformContext';
import { colors, radii, spacing } from '@/theme';
import { isInProgress } from '@/utils/deliveryStates';
import { ProofPhoto } from './ProofPhoto';

const WINDOW_HEIGHT_RATIO = 0.35;

function getPlaceholder({ state }: Tracking): {
  icon: IconName;
  message: string;
} {
  switch (state) {
    case 'recommended':
    case 'confirmed':
    case 'locked':
    case 'preparing':
      return { icon: 'map', message: 'Tracking starts when we set off.' };
    case 'out_for_delivery':
      return { icon: 'truck', message: "Waiting for your courier's location." };
    case 'delivered':
      return { icon: 'check', message: 'Your meal was delivered.' };
    case 'skipped':
    case 'cancelled':
      return { icon: 'calendar', message: "There's no delivery on this day." };
    case 'failed':
      return {
        icon: 'package',
        message: "We're sorry this meal didn't reach you.",
      };
  }
}

/** The proof photo, the map, or a placeholder when there is neither. */
export function TrackingHero({
  tracking,
}: {
  tracking: Tracking;
}): ReactElement {
  const { CourierMap } = usePlatform();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const { state, courierPosition, proofPhotoUrl } = tracking;

  if (state === 'delivered' && proofPhotoUrl) {
    return <ProofPhoto url={proofPhotoUrl} style={styles.photo} />;
  }
  if (courierPosition) {
    return (
      <View style={{ height }}>
        <CourierMap
          position={courierPosition}
          isApproximate={courierPosition.isApproximate}
        />
      </View>
    );
  }
  const { icon, message } = getPlaceholder(tracking);
  const isActive = isInProgress(tracking);
  return (
    <View
      style={[
        styles.placeholder,
        isActive && styles.activePlaceholder,
        { minHeight: height },
      ]}>
      <View style={styles.iconRing}>
        <IconCircle
          icon={icon}
          size={64}
          color="white"
          backgroundColor={isActive ? 'brand' : 'textSecondary'}
        />
      </View>
      <AppText variant="label" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    padding: spacing.lg,
    paddingBottom: spacing.lg + radii.card,
    backgroundColor: colors.surface,
  },
  activePlaceholder: { backgroundColor: colors.brandTint },
  iconRing: {
    padding: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
