import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { colors, radii, spacing } from '@/theme';
import type { LabeledAction } from '@/types/actions';

interface SupportMessageItemProps {
  text: string;
  caption: string;
  isOutgoing: boolean;
  isAutomatic?: boolean;
  hasFailed?: boolean;
  attachment?: LabeledAction;
}

export function SupportMessageItem({
  text,
  caption,
  isOutgoing,
  isAutomatic,
  hasFailed,
  attachment,
}: SupportMessageItemProps): ReactElement {
  return (
    <View style={[styles.item, isOutgoing && styles.outgoingItem]}>
      <View
        style={[
          styles.bubble,
          isOutgoing ? styles.outgoing : styles.incoming,
          isAutomatic && styles.automatic,
        ]}>
        <AppText selectable>{text}</AppText>
        {attachment && (
          <AppPressable
            onPress={() => attachment.onPress()}
            style={styles.attachment}>
            <Icon name="paperclip" size={16} color="brandText" />
            <AppText variant="label" style={styles.attachmentLabel}>
              {attachment.label}
            </AppText>
            <Icon name="chevron-right" size={16} color="textSecondary" />
          </AppPressable>
        )}
      </View>
      <AppText
        variant="caption"
        align={isOutgoing ? 'right' : 'left'}
        color={hasFailed ? 'error' : 'textSecondary'}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    gap: spacing.xs,
    maxWidth: '85%',
  },
  outgoingItem: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    gap: spacing.sm,
    maxWidth: '100%',
    padding: spacing.gutter,
    borderRadius: radii.card,
  },
  incoming: {
    borderBottomLeftRadius: radii.badge,
    backgroundColor: colors.surface,
  },
  outgoing: {
    borderBottomRightRadius: radii.badge,
    backgroundColor: colors.brandTint,
  },
  automatic: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  attachment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  attachmentLabel: { flexGrow: 1 },
});
