import type { SupportStatus } from '@noonplate/contracts/constants';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ManageStackParams } from './manageRoutes';

export type AdminTabParams = {
  Overview: undefined;
  Support: { status: SupportStatus } | undefined;
  Dispatch: { filter?: 'unassigned' | 'late' } | undefined;
  Manage: undefined;
  Account: undefined;
};

export type AdminStackParams = {
  Tabs: NavigatorScreenParams<AdminTabParams> | undefined;
  ManageStack: NavigatorScreenParams<ManageStackParams>;
  Settings: undefined;
  Notifications: undefined;
  AdminThread: { threadId: string };
  AdminDay: { metroId: string; date: string };
  AdminOrder: { orderId: string };
  AdminRun: { metroId: string; courier: { id: string; name: string } };
  UnknownPayments: undefined;
  UndeliverableMessages: undefined;
  ManualRefunds: undefined;
};

export type AdminScreenProps<Name extends keyof AdminStackParams> =
  StackScreenProps<AdminStackParams, Name>;

export type AdminTabScreenProps<Name extends keyof AdminTabParams> =
  CompositeScreenProps<
    BottomTabScreenProps<AdminTabParams, Name>,
    StackScreenProps<AdminStackParams>
  >;
