import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/base/Icon';
import { TabBar } from '@/components/navigation/TabBar';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { AdminDayScreen } from '@/screens/admin/AdminDayScreen';
import { AdminOrderScreen } from '@/screens/admin/AdminOrderScreen';
import { AdminThreadScreen } from '@/screens/admin/AdminThreadScreen';
import { AdminRunScreen } from '@/screens/admin/AdminRunScreen';
import { DispatchScreen } from '@/screens/admin/DispatchScreen';
import { ManageScreen } from '@/screens/admin/ManageScreen';
import { ManualRefundsScreen } from '@/screens/admin/ManualRefundsScreen';
import { OverviewScreen } from '@/screens/admin/OverviewScreen';
import { SupportInboxScreen } from '@/screens/admin/SupportInboxScreen';
import { UndeliverableMessagesScreen } from '@/screens/admin/UndeliverableMessagesScreen';
import { UnknownPaymentsScreen } from '@/screens/admin/UnknownPaymentsScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import type { AdminStackParams, AdminTabParams } from './adminRoutes';
import { ManageNavigator } from './ManageNavigator';
import { STACK_SCREEN_OPTIONS, TAB_SCREEN_OPTIONS } from './screenOptions';
import { SettingsNavigator } from './SettingsNavigator';

const Stack = createStackNavigator<AdminStackParams>();
const Tab = createBottomTabNavigator<AdminTabParams>();

const TAB_ICONS: Record<keyof AdminTabParams, IconName> = {
  Overview: 'bar-chart-2',
  Support: 'message-circle',
  Dispatch: 'truck',
  Manage: 'sliders',
  Account: 'user',
};

function AdminTabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={TAB_SCREEN_OPTIONS}
      tabBar={props => <TabBar {...props} icons={TAB_ICONS} />}>
      <Tab.Screen name="Overview" component={OverviewScreen} />
      <Tab.Screen name="Support" component={SupportInboxScreen} />
      <Tab.Screen name="Dispatch" component={DispatchScreen} />
      <Tab.Screen name="Manage" component={ManageScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}

export function AdminNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={AdminTabs} />
      <Stack.Screen name="AdminDay" component={AdminDayScreen} />
      <Stack.Screen name="AdminOrder" component={AdminOrderScreen} />
      <Stack.Screen name="AdminRun" component={AdminRunScreen} />
      <Stack.Screen name="ManualRefunds" component={ManualRefundsScreen} />
      <Stack.Screen
        name="UndeliverableMessages"
        component={UndeliverableMessagesScreen}
      />
      <Stack.Screen name="UnknownPayments" component={UnknownPaymentsScreen} />
      <Stack.Screen name="AdminThread" component={AdminThreadScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="ManageStack" component={ManageNavigator} />
      <Stack.Screen name="Settings" component={SettingsNavigator} />
    </Stack.Navigator>
  );
}
