import { LIMITS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { StarIcon } from '@/components/base/StarIcon';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/text';

const STAR_VALUES = Array.from(
  { length: LIMITS.stars.max },
  (_, index) => index + 1,
);

interface StarRatingProps {
  value: number;
  /** The stars are read-only when omitted. */
  onChange?: (value: number) => void;
}

export function StarRating({ value, onChange }: StarRatingProps): ReactElement {
  if (!onChange) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${value} of ${LIMITS.stars.max} stars`}
        style={styles.row}>
        {STAR_VALUES.map(stars => (
          <StarIcon key={stars} size={32} isFilled={stars <= value} />
        ))}
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label="Rating" style={styles.row}>
      {STAR_VALUES.map(stars => (
        <AppPressable
          key={stars}
          role="radio"
          aria-label={formatCount(stars, 'star')}
          aria-checked={stars === value}
          onPress={() => onChange(stars)}
          style={styles.star}>
          <StarIcon size={40} isFilled={stars <= value} />
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  star: { alignItems: 'center', justifyContent: 'center' },
});
