import type { ReviewItem } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { colors, spacing } from '@/theme';
import { formatPickReason } from '@/utils/pickReason';
import { RestrictionBadges } from './RestrictionBadges';

const ICON_SIZE = 18;

function describePick({
  dishName,
  quantity,
  skipReason,
  hasAvailableDish,
  canOverride,
  reason,
  reasonTag,
}: ReviewItem): { title: string; caption: string | null } {
  if (hasAvailableDish && canOverride) {
    return {
      title: 'No meal yet',
      caption: 'A dish that fits is now available',
    };
  }
  if (skipReason === 'sold_out') {
    return { title: 'Sold out', caption: 'Every dish that fits is taken' };
  }
  if (skipReason !== null || dishName === null) {
    return { title: 'No safe meal', caption: 'Nothing on the menu fits' };
  }
  return {
    title: quantity > 1 ? `${quantity} × ${dishName}` : dishName,
    caption: reason && formatPickReason(reason, reasonTag, 'chef'),
  };
}

export function ReviewColumnHeadings(): ReactElement {
  return (
    <View aria-hidden style={[styles.row, styles.headings]}>
      <AppText variant="caption" color="textSecondary" style={styles.customer}>
        Customer
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.pick}>
        Dish and reason
      </AppText>
    </View>
  );
}

interface ReviewRowProps {
  item: ReviewItem;
  onOverride: () => void;
}

export function ReviewRow({ item, onOverride }: ReviewRowProps): ReactElement {
  const { title, caption } = describePick(item);
  const cells = (
    <>
      <View style={styles.customer}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {item.customerName}
        </AppText>
        <RestrictionBadges item={item} />
      </View>
      <View style={styles.pick}>
        <AppText variant="label" color={item.skipReason ? 'brandText' : 'text'}>
          {title}
        </AppText>
        {!!caption && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
        {!item.canOverride && (
          <AppText variant="captionStrong" color="textSecondary">
            {item.state === 'confirmed' ? 'Confirmed' : 'Past the cutoff'}
          </AppText>
        )}
      </View>
      <Icon
        name={item.canOverride ? 'edit-2' : 'lock'}
        size={ICON_SIZE}
        color="textSecondary"
      />
    </>
  );
  return item.canOverride ? (
    <AppPressable
      accessibilityHint="Choose another dish"
      onPress={() => onOverride()}
      style={styles.row}>
      {cells}
    </AppPressable>
  ) : (
    <View accessible style={styles.row}>
      {cells}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingVertical: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  headings: {
    paddingVertical: spacing.sm,
    paddingRight: ICON_SIZE + spacing.gutter,
  },
  customer: { flex: 2, gap: spacing.xxs },
  pick: { flex: 3, gap: spacing.xxs },
});
