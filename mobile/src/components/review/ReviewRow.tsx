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
  isOpen,
  reason,
  reasonTag,
}: ReviewItem): { title: string; caption: string | null } {
  if (hasAvailableDish) {
    return {
      title: isOpen ? 'Not ordered yet' : 'Not ordered',
      caption: 'We told them that a dish fits',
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
  onOpen: () => void;
}

export function ReviewRow({ item, onOpen }: ReviewRowProps): ReactElement {
  const { title, caption } = describePick(item);
  const isPressable = item.canOverride || (item.isOpen && !!item.skipReason);
  const actionIcon = item.canOverride ? 'edit-2' : 'chevron-right';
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
        {!isPressable && (
          <AppText variant="captionStrong" color="textSecondary">
            {item.state === 'confirmed' ? 'Confirmed' : 'Past the cutoff'}
          </AppText>
        )}
      </View>
      <Icon
        name={isPressable ? actionIcon : 'lock'}
        size={ICON_SIZE}
        color="textSecondary"
      />
    </>
  );
  return isPressable ? (
    <AppPressable
      accessibilityHint={
        item.canOverride ? 'Choose another dish' : 'See what they need'
      }
      onPress={() => onOpen()}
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
