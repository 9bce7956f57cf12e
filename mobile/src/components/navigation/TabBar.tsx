import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { AppText } from '@/components/base/AppText';
import { Icon, type IconName } from '@/components/base/Icon';
import { isTabBarVisibleAtom } from '@/store/toasts';
import { colors, sizes, spacing } from '@/theme';

interface TabBarProps extends BottomTabBarProps {
  /** Keyed by route name, which is also the tab's label. */
  icons: Record<string, IconName>;
}

export function TabBar({
  state,
  navigation,
  insets,
  icons,
}: TabBarProps): ReactElement {
  const isFocused = useIsFocused();
  const setIsVisible = useSetAtom(isTabBarVisibleAtom);

  useEffect(() => {
    setIsVisible(isFocused);
    return () => setIsVisible(false);
  }, [isFocused, setIsVisible]);

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = icons[route.name];

        function selectTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <AppPressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}>
            {icon && (
              <Icon
                name={icon}
                size={24}
                color={isSelected ? 'brand' : 'textSecondary'}
              />
            )}
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'brandText' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}>
              {route.name}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
  },
});
