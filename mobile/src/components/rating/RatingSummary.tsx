import type { Rating } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { RATING_TAG_LABELS } from '@/constants/ratingLabels';
import { spacing } from '@/theme';
import { StarRating } from './StarRating';

interface RatingSummaryProps {
  dishName: string;
  rating: Rating;
}

export function RatingSummary({
  dishName,
  rating,
}: RatingSummaryProps): ReactElement {
  return (
    <>
      <View role="status" aria-live="polite" style={styles.titles}>
        <AppText role="heading" variant="heading" align="center">
          {dishName}
        </AppText>
        <AppText color="textSecondary" align="center">
          Thanks! This shapes what we pick next.
        </AppText>
      </View>
      <StarRating value={rating.stars} />
      {rating.tags.length > 0 && (
        <View style={styles.tags}>
          {rating.tags.map(tag => (
            <Badge key={tag} shape="pill" label={RATING_TAG_LABELS[tag]} />
          ))}
        </View>
      )}
      {!!rating.comment && (
        <Card variant="filled" padding="compact">
          <AppText variant="bodyStrong">Your note for the chef</AppText>
          <AppText>{rating.comment}</AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs, marginTop: spacing.xs },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
