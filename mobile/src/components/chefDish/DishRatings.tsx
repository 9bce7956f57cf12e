import type { ChefDish, DishRatingSummary } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { StarIcon } from '@/components/base/StarIcon';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { RATING_TAG_LABELS } from '@/constants/ratingLabels';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/text';

interface DishRatingsProps {
  dish: ChefDish;
  summary: DishRatingSummary;
}

export function DishRatings({
  dish: { averageStars, ratingCount },
  summary,
}: DishRatingsProps): ReactElement {
  if (averageStars === null) {
    return (
      <AppText color="textSecondary">
        No ratings yet. Customers can rate this dish once it's delivered.
      </AppText>
    );
  }
  const tagCounts = summary.tagCounts.filter(({ count }) => count > 0);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.average}>
          <View style={styles.row}>
            <AppText variant="display">{averageStars.toFixed(1)}</AppText>
            <StarIcon size={20} />
          </View>
          <AppText variant="caption" color="textSecondary">
            {formatCount(ratingCount, 'rating')}
          </AppText>
        </View>
        <View style={styles.distribution}>
          {summary.starCounts
            .map((count, index) => (
              <View key={index} style={styles.row}>
                <AppText
                  aria-hidden
                  variant="captionStrong"
                  style={styles.stars}>
                  {index + 1}
                </AppText>
                <View style={styles.bar}>
                  <ProgressBar
                    label={formatCount(index + 1, 'star')}
                    value={count}
                    max={ratingCount}
                  />
                </View>
                <AppText
                  variant="caption"
                  color="textSecondary"
                  align="right"
                  style={styles.count}>
                  {count}
                </AppText>
              </View>
            ))
            .reverse()}
        </View>
      </View>
      {tagCounts.length > 0 && (
        <View style={styles.tags}>
          {tagCounts.map(({ tag, count }) => (
            <Badge
              key={tag}
              tone={tag === 'loved_it' ? 'success' : 'neutral'}
              label={`${RATING_TAG_LABELS[tag]} · ${count}`}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  average: { alignItems: 'center' },
  distribution: { flex: 1, gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stars: { minWidth: spacing.gutter },
  bar: { flex: 1 },
  count: { minWidth: spacing.xl },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
