import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type ChefTabParams = {
  Kitchen: undefined;
  Menu: { date: string } | undefined;
  Review: undefined;
  Dishes: undefined;
  Account: undefined;
};

export type ChefStackParams = {
  Tabs: NavigatorScreenParams<ChefTabParams> | undefined;
  Settings: undefined;
  Notifications: undefined;
  DishDetail: { dishId: string; hasLabelChanged?: boolean };
  /** Creates a dish when the params are omitted. */
  DishForm: { dishId: string } | undefined;
};

export type ChefScreenProps<Name extends keyof ChefStackParams> =
  StackScreenProps<ChefStackParams, Name>;

export type ChefTabScreenProps<Name extends keyof ChefTabParams> =
  CompositeScreenProps<
    BottomTabScreenProps<ChefTabParams, Name>,
    StackScreenProps<ChefStackParams>
  >;
