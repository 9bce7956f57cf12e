import type { SupportTopic } from '@noonplate/contracts/constants';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  StackNavigationProp,
  StackScreenProps,
} from '@react-navigation/stack';

export type CustomerTabParams = {
  Today: undefined;
  Week: undefined;
  History: undefined;
  Wallet: undefined;
  Account: undefined;
};

export type CustomerStackParams = {
  Tabs: NavigatorScreenParams<CustomerTabParams> | undefined;
  Settings: undefined;
  Day: { date: string };
  Checkout: { orderId: string };
  Tracking: { orderId: string };
  OrderDay: { orderId: string };
  Notifications: undefined;
  NotificationSettings: undefined;
  RateMeal: { orderId: string };
  OrderDetail: { orderId: string };
  Favorites: undefined;
  Transactions: undefined;
  Cards: undefined;
  AddCard: undefined;
  Referrals: undefined;
  Support: undefined;
  SupportReply: undefined;
  SupportThread: { threadId?: string; orderId?: string; topic?: SupportTopic };
  DeliveryDays: undefined;
  Preferences: undefined;
  Addresses: undefined;
  AddAddress: undefined;
  EditAddress: { addressId: string };
};

export type CustomerNavigation = StackNavigationProp<CustomerStackParams>;

export type CustomerScreenProps<Name extends keyof CustomerStackParams> =
  StackScreenProps<CustomerStackParams, Name>;

export type CustomerTabScreenProps<Name extends keyof CustomerTabParams> =
  CompositeScreenProps<
    BottomTabScreenProps<CustomerTabParams, Name>,
    StackScreenProps<CustomerStackParams>
  >;
