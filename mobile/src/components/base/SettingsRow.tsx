import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Defaults to a chevron when the row has `onPress`; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function SettingsRow({
  icon,
  title,
  subtitle,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="textSecondary" />,
  isDisabled,
}: SettingsRowProps): ReactElement {
  const row = (
    <View style={styles.row}>
      <IconCircle icon={icon} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {!!subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
  return onPress ? (
    <AppPressable onPress={() => onPress()} isDisabled={isDisabled}>
      {row}
    </AppPressable>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
