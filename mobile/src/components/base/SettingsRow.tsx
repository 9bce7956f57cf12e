import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '@/hooks/useFontScale';
import { spacing } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { TextRow } from './TextRow';

/** Above this scale, long words need the width of the icon and of any `trailing` wider than a chevron. */
const LARGE_FONT_SCALE = 1.5;
const LARGE_FONT_MIN_TEXT_WIDTH = 110;

interface SettingsRowProps {
  icon: IconName;
  title: string;
  maxTitleLines?: number;
  subtitle?: string;
  /** Defaults to a chevron when the row has `onPress`; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function SettingsRow({
  icon,
  title,
  maxTitleLines,
  subtitle,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="textSecondary" />,
  isDisabled,
}: SettingsRowProps): ReactElement {
  const isFontLarge = useFontScale() > LARGE_FONT_SCALE;
  const row = (
    <View style={styles.row}>
      {!isFontLarge && <IconCircle icon={icon} />}
      <TextRow
        trailing={trailing}
        minTextWidth={isFontLarge ? LARGE_FONT_MIN_TEXT_WIDTH : undefined}>
        <AppText variant="rowTitle" numberOfLines={maxTitleLines}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </TextRow>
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
});
