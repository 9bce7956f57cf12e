import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/base/Icon';
import { LoadingView } from '@/components/feedback/LoadingView';
import { TabBar } from '@/components/navigation/TabBar';
import {
  CourierQueueContext,
  useOpenCourierQueue,
} from '@/hooks/useCourierQueue';
import { useLocationSharing } from '@/hooks/useLocationSharing';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { DeliveryScreen } from '@/screens/courier/DeliveryScreen';
import { ProofCameraScreen } from '@/screens/courier/ProofCameraScreen';
import { RunScreen } from '@/screens/courier/RunScreen';
import { TripScreen } from '@/screens/courier/TripScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import type { CourierStackParams, CourierTabParams } from './courierRoutes';
import { STACK_SCREEN_OPTIONS, TAB_SCREEN_OPTIONS } from './screenOptions';
import { SettingsNavigator } from './SettingsNavigator';

const Stack = createStackNavigator<CourierStackParams>();
const Tab = createBottomTabNavigator<CourierTabParams>();

const TAB_ICONS: Record<keyof CourierTabParams, IconName> = {
  Run: 'list',
  Account: 'user',
};

function CourierTabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={TAB_SCREEN_OPTIONS}
      tabBar={props => <TabBar {...props} icons={TAB_ICONS} />}>
      <Tab.Screen name="Run" component={RunScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}

function CourierStack(): ReactElement {
  useLocationSharing();
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={CourierTabs} />
      <Stack.Screen name="Trip" component={TripScreen} />
      <Stack.Screen name="Delivery" component={DeliveryScreen} />
      <Stack.Screen name="ProofCamera" component={ProofCameraScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Settings" component={SettingsNavigator} />
    </Stack.Navigator>
  );
}

export function CourierNavigator(): ReactElement {
  const queue = useOpenCourierQueue();
  return queue ? (
    <CourierQueueContext value={queue}>
      <CourierStack />
    </CourierQueueContext>
  ) : (
    <LoadingView />
  );
}
