import { useIsFocused } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { footerHeightAtom } from '@/store/toasts';
import { spacing } from '@/theme';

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
  const setFooterHeight = useSetAtom(footerHeightAtom);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    setFooterHeight(height);
    return () => setFooterHeight(0);
  }, [isFocused, height, setFooterHeight]);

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
