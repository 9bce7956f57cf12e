import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/base/Icon';
import { TabBar } from '@/components/navigation/TabBar';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { DishDetailScreen } from '@/screens/chef/DishDetailScreen';
import { DishesScreen } from '@/screens/chef/DishesScreen';
import { DishFormScreen } from '@/screens/chef/DishFormScreen';
import { KitchenScreen } from '@/screens/chef/KitchenScreen';
import { MenuScreen } from '@/screens/chef/MenuScreen';
import { ReviewScreen } from '@/screens/chef/ReviewScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import type { ChefStackParams, ChefTabParams } from './chefRoutes';
import { STACK_SCREEN_OPTIONS, TAB_SCREEN_OPTIONS } from './screenOptions';
import { SettingsNavigator } from './SettingsNavigator';

const Stack = createStackNavigator<ChefStackParams>();
const Tab = createBottomTabNavigator<ChefTabParams>();

const TAB_ICONS: Record<keyof ChefTabParams, IconName> = {
  Kitchen: 'clipboard',
  Menu: 'calendar',
  Review: 'users',
  Dishes: 'book-open',
  Account: 'user',
};

function ChefTabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={TAB_SCREEN_OPTIONS}
      tabBar={props => <TabBar {...props} icons={TAB_ICONS} />}>
      <Tab.Screen name="Kitchen" component={KitchenScreen} />
      <Tab.Screen name="Menu" component={MenuScreen} />
      <Tab.Screen name="Review" component={ReviewScreen} />
      <Tab.Screen name="Dishes" component={DishesScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}

export function ChefNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={ChefTabs} />
      <Stack.Screen name="DishDetail" component={DishDetailScreen} />
      <Stack.Screen name="DishForm" component={DishFormScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Settings" component={SettingsNavigator} />
    </Stack.Navigator>
  );
}
