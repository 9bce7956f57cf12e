import type { DishComment } from '@noonplate/contracts';
import { LIMITS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { StarIcon } from '@/components/base/StarIcon';
import { RATING_TAG_LABELS } from '@/constants/ratingLabels';
import { spacing } from '@/theme';
import { formatLocalDate } from '@/utils/localDate';
import { formatCount } from '@/utils/text';

export function CommentCard({ rating }: { rating: DishComment }): ReactElement {
  return (
    <Card padding="compact" style={styles.card}>
      <View style={styles.header}>
        <View
          accessible
          role="img"
          aria-label={formatCount(rating.stars, 'star')}
          style={styles.stars}>
          {Array.from({ length: LIMITS.stars.max }, (_, index) => (
            <StarIcon key={index} size={14} isFilled={index < rating.stars} />
          ))}
        </View>
        <AppText variant="caption" color="textSecondary">
          {formatLocalDate(rating.date, 'shortWithYear')}
        </AppText>
      </View>
      <AppText>{rating.comment}</AppText>
      {rating.tags.length > 0 && (
        <AppText variant="captionStrong" color="textSecondary">
          {rating.tags.map(tag => RATING_TAG_LABELS[tag]).join(' · ')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stars: { flexDirection: 'row', gap: spacing.xxs },
});
