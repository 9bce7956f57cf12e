import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon, type IconName } from '@/components/base/Icon';
import { TextAction } from '@/components/base/TextAction';
import { TextRow } from '@/components/base/TextRow';
import { useFontScale } from '@/hooks/useFontScale';
import { colors, radii, sizes, spacing, typography } from '@/theme';
import type { LabeledAction } from '@/types/actions';

const SHORT_MESSAGE_LENGTH = 60;
const TONE_ICONS = {
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  error: 'alert-circle',
} as const;

interface NoticeProps {
  tone?: keyof typeof TONE_ICONS;
  title?: string;
  message: string;
  icon?: IconName;
  action?: LabeledAction;
}

export function Notice({
  tone = 'info',
  title,
  message,
  icon = TONE_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  // Offsets the part of the touch target that exceeds the label.
  const actionMargin =
    (typography.bodyStrong.lineHeight * useFontScale() - sizes.touchTarget) / 2;
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} />
      <TextRow
        minTextWidth={message.length > SHORT_MESSAGE_LENGTH ? 180 : undefined}
        trailing={
          action && (
            <View style={{ marginVertical: actionMargin }}>
              <TextAction {...action} color={tone} />
            </View>
          )
        }>
        {!!title && (
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
        )}
        <AppText variant={title ? 'caption' : 'body'} color={tone}>
          {message}
        </AppText>
      </TextRow>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    padding: spacing.gutter,
    borderRadius: radii.tile,
  },
});
