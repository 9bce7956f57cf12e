import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { IconButton } from '@/components/base/IconButton';
import { Logo } from '@/components/base/Logo';
import { maxFontScales, sizes, spacing } from '@/theme';

interface ScreenHeaderProps {
  /** The logo is shown when omitted. */
  title?: string;
  onBack?: () => void;
  /** One IconButton. */
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton icon="arrow-left" label="Back" onPress={onBack} />
        )}
      </View>
      <View style={styles.center}>
        {title === undefined ? (
          <Logo />
        ) : (
          <AppText
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.control}>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  side: { minWidth: sizes.touchTarget },
  center: { flex: 1, alignItems: 'center' },
});
