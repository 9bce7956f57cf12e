import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/base/Icon';
import { TabBar } from '@/components/navigation/TabBar';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { AddAddressScreen } from '@/screens/account/AddAddressScreen';
import { CheckoutScreen } from '@/screens/orders/CheckoutScreen';
import { DayScreen } from '@/screens/orders/DayScreen';
import { RateMealScreen } from '@/screens/orders/RateMealScreen';
import { TodayScreen } from '@/screens/orders/TodayScreen';
import { TrackingScreen } from '@/screens/orders/TrackingScreen';
import { WeekScreen } from '@/screens/orders/WeekScreen';
import type { CustomerStackParams, CustomerTabParams } from './customerRoutes';
import { STACK_SCREEN_OPTIONS, TAB_SCREEN_OPTIONS } from './screenOptions';

const Stack = createStackNavigator<CustomerStackParams>();
const Tab = createBottomTabNavigator<CustomerTabParams>();

const TAB_ICONS: Record<keyof CustomerTabParams, IconName> = {
  Today: 'sun',
  Week: 'calendar',
  Account: 'user',
};

function CustomerTabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={TAB_SCREEN_OPTIONS}
      tabBar={props => <TabBar {...props} icons={TAB_ICONS} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Week" component={WeekScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}

export function CustomerNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={CustomerTabs} />
      <Stack.Screen name="Day" component={DayScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="Tracking" component={TrackingScreen} />
      <Stack.Screen name="RateMeal" component={RateMealScreen} />
      <Stack.Screen name="AddAddress" component={AddAddressScreen} />
    </Stack.Navigator>
  );
}
