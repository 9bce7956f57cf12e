import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/base/Icon';
import { TabBar } from '@/components/navigation/TabBar';
import { PlanChangesSheet } from '@/components/schedule/PlanChangesSheet';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { ReferralsScreen } from '@/screens/account/ReferralsScreen';
import { FavoritesScreen } from '@/screens/history/FavoritesScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { OrderDetailScreen } from '@/screens/history/OrderDetailScreen';
import { NotificationSettingsScreen } from '@/screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { SupportReplyScreen } from '@/screens/notifications/SupportReplyScreen';
import { CheckoutScreen } from '@/screens/orders/CheckoutScreen';
import { DayScreen } from '@/screens/orders/DayScreen';
import { OrderDayScreen } from '@/screens/orders/OrderDayScreen';
import { RateMealScreen } from '@/screens/orders/RateMealScreen';
import { TodayScreen } from '@/screens/orders/TodayScreen';
import { TrackingScreen } from '@/screens/orders/TrackingScreen';
import { WeekScreen } from '@/screens/orders/WeekScreen';
import { AddAddressScreen } from '@/screens/plan/AddAddressScreen';
import { AddressesScreen } from '@/screens/plan/AddressesScreen';
import { DeliveryDaysScreen } from '@/screens/plan/DeliveryDaysScreen';
import { EditAddressScreen } from '@/screens/plan/EditAddressScreen';
import { PreferencesScreen } from '@/screens/plan/PreferencesScreen';
import { SupportScreen } from '@/screens/support/SupportScreen';
import { SupportThreadScreen } from '@/screens/support/SupportThreadScreen';
import { AddCardScreen } from '@/screens/wallet/AddCardScreen';
import { CardsScreen } from '@/screens/wallet/CardsScreen';
import { TransactionsScreen } from '@/screens/wallet/TransactionsScreen';
import { WalletScreen } from '@/screens/wallet/WalletScreen';
import type { CustomerStackParams, CustomerTabParams } from './customerRoutes';
import { STACK_SCREEN_OPTIONS, TAB_SCREEN_OPTIONS } from './screenOptions';
import { SettingsNavigator } from './SettingsNavigator';

const Stack = createStackNavigator<CustomerStackParams>();
const Tab = createBottomTabNavigator<CustomerTabParams>();

const TAB_ICONS: Record<keyof CustomerTabParams, IconName> = {
  Today: 'sun',
  Week: 'calendar',
  History: 'clock',
  Wallet: 'credit-card',
  Account: 'user',
};

function CustomerTabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={TAB_SCREEN_OPTIONS}
      tabBar={props => <TabBar {...props} icons={TAB_ICONS} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Week" component={WeekScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Wallet" component={WalletScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}

export function CustomerNavigator(): ReactElement {
  return (
    <>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={CustomerTabs} />
        <Stack.Screen name="Day" component={DayScreen} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen name="Tracking" component={TrackingScreen} />
        <Stack.Screen name="RateMeal" component={RateMealScreen} />
        <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
        <Stack.Screen name="Favorites" component={FavoritesScreen} />
        <Stack.Screen name="Referrals" component={ReferralsScreen} />
        <Stack.Screen name="Support" component={SupportScreen} />
        <Stack.Screen name="SupportThread" component={SupportThreadScreen} />
        <Stack.Screen name="Transactions" component={TransactionsScreen} />
        <Stack.Screen name="Cards" component={CardsScreen} />
        <Stack.Screen name="AddCard" component={AddCardScreen} />
        <Stack.Screen name="DeliveryDays" component={DeliveryDaysScreen} />
        <Stack.Screen name="Preferences" component={PreferencesScreen} />
        <Stack.Screen name="Addresses" component={AddressesScreen} />
        <Stack.Screen name="EditAddress" component={EditAddressScreen} />
        <Stack.Screen name="AddAddress" component={AddAddressScreen} />
        <Stack.Screen
          name="OrderDay"
          component={OrderDayScreen}
          options={{ animation: 'none' }}
        />
        <Stack.Screen
          name="SupportReply"
          component={SupportReplyScreen}
          options={{ animation: 'none' }}
        />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen
          name="NotificationSettings"
          component={NotificationSettingsScreen}
        />
        <Stack.Screen name="Settings" component={SettingsNavigator} />
      </Stack.Navigator>
      <PlanChangesSheet />
    </>
  );
}
