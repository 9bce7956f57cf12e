import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { StackNavigationOptions } from '@react-navigation/stack';

export const STACK_SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  // Bounds the card's height in a browser, so that its content scrolls and lists virtualize.
  cardStyle: { flex: 1 },
};

export const TAB_SCREEN_OPTIONS: BottomTabNavigationOptions = {
  headerShown: false,
};
