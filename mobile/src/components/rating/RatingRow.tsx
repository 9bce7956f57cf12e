import type { Rating } from '@noonplate/contracts';
import { LIMITS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { StarIcon } from '@/components/base/StarIcon';
import { AppButton } from '@/components/forms/AppButton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme';

interface RatingRowProps {
  rating: Rating | null;
  buttonVariant?: 'filled' | 'outline';
  onPress: () => void;
}

/** A delivered order's stars, or the button that rates it. */
export function RatingRow({
  rating,
  buttonVariant,
  onPress,
}: RatingRowProps): ReactElement {
  const isOnline = useIsOnline();
  if (!rating) {
    return (
      <AppButton
        variant={buttonVariant}
        icon="star"
        label="Rate meal"
        isDisabled={!isOnline}
        onPress={onPress}
      />
    );
  }
  return (
    <AppPressable isDisabled={!isOnline} onPress={onPress} style={styles.row}>
      <AppText variant="label" style={styles.label}>
        Your rating
      </AppText>
      <View
        role="img"
        aria-label={`You rated this meal ${rating.stars} of ${LIMITS.stars.max} stars`}
        style={styles.row}>
        {Array.from({ length: LIMITS.stars.max }, (_, index) => (
          <StarIcon key={index} size={20} isFilled={index < rating.stars} />
        ))}
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
});
