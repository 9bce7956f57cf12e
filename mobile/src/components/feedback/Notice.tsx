import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon, type IconName } from '@/components/base/Icon';
import { TextAction } from '@/components/base/TextAction';
import { colors, radii, spacing } from '@/theme';
import type { LabeledAction } from '@/types/actions';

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
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.text}>
        {!!title && (
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
        )}
        <AppText variant={title ? 'caption' : 'body'} color={tone}>
          {message}
        </AppText>
      </View>
      {action && <TextAction {...action} color={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.tile,
  },
  text: { flex: 1, paddingVertical: spacing.gutter },
});
