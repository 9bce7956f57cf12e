import { useIsFocused } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { footerOffsetAtom } from '@/store/toasts';
import { sizes, spacing } from '@/theme';

interface ScreenFooterProps {
  hasTabBar: boolean;
  children: ReactNode;
}

/** Keeps toasts above its buttons while its screen is focused. */
export function ScreenFooter({
  hasTabBar,
  children,
}: ScreenFooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const setFooterOffset = useSetAtom(footerOffsetAtom);
  const [height, setHeight] = useState(0);
  const offset =
    height +
    (hasTabBar
      ? sizes.tabBar + Math.max(insets.bottom, spacing.sm)
      : insets.bottom);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    setFooterOffset(offset);
    return () => setFooterOffset(0);
  }, [isFocused, offset, setFooterOffset]);

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[
        styles.footer,
        !hasTabBar && insets.bottom >= spacing.md && styles.insetFooter,
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
  insetFooter: { paddingBottom: spacing.sm },
});
