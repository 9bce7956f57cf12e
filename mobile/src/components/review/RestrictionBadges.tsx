import type { ReviewItem } from '@noonplate/contracts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/base/Badge';
import { DIET_LABELS } from '@/constants/labels';
import { spacing } from '@/theme';
import { listAllergyNames } from '@/utils/allergies';

interface RestrictionBadgesProps {
  item: ReviewItem;
  /** Names each restriction's kind, and adds the dislikes. */
  isDetailed?: boolean;
}

export function RestrictionBadges({
  item,
  isDetailed = false,
}: RestrictionBadgesProps): ReactNode {
  const allergyNames = new Set(listAllergyNames(item));
  const hasDislikes = isDetailed && item.dislikes.length > 0;
  return (
    (allergyNames.size > 0 || item.diets.length > 0 || hasDislikes) && (
      <View style={styles.badges}>
        {[...allergyNames].map(name => (
          <Badge
            key={name}
            tone="warning"
            label={
              isDetailed
                ? `Allergic to ${name.toLowerCase()}`
                : name.charAt(0).toUpperCase() + name.slice(1)
            }
          />
        ))}
        {item.diets.map(diet => (
          <Badge key={diet} tone="success" label={DIET_LABELS[diet]} />
        ))}
        {hasDislikes && (
          <Badge label={`Dislikes ${item.dislikes.join(', ').toLowerCase()}`} />
        )}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
