import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type CustomerTabParams = {
  Account: undefined;
};

export type CustomerStackParams = {
  Tabs: NavigatorScreenParams<CustomerTabParams> | undefined;
};

export type CustomerScreenProps<Name extends keyof CustomerStackParams> =
  StackScreenProps<CustomerStackParams, Name>;

export type CustomerTabScreenProps<Name extends keyof CustomerTabParams> =
  CompositeScreenProps<
    BottomTabScreenProps<CustomerTabParams, Name>,
    StackScreenProps<CustomerStackParams>
  >;
