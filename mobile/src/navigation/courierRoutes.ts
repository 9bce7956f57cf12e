import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { OrderReference } from '@/types/courierQueue';
import type { SettingsStackParams } from './settingsRoutes';

export type CourierTabParams = {
  Run: undefined;
  Account: undefined;
};

export type CourierStackParams = {
  Tabs: NavigatorScreenParams<CourierTabParams> | undefined;
  Settings: NavigatorScreenParams<SettingsStackParams> | undefined;
  Notifications: undefined;
  /** `orderId` is any order of the stop: stop numbers change when orders are inserted. */
  Delivery: {
    orderId: string;
    previousStop?: { stopNumber: number; outcome: 'delivered' | 'failed' };
  };
  Trip: { tripNumber: number };
  ProofCamera: { order: OrderReference };
};

export type CourierScreenProps<Name extends keyof CourierStackParams> =
  StackScreenProps<CourierStackParams, Name>;

export type CourierTabScreenProps<Name extends keyof CourierTabParams> =
  CompositeScreenProps<
    BottomTabScreenProps<CourierTabParams, Name>,
    StackScreenProps<CourierStackParams>
  >;
