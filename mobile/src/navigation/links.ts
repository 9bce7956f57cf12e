import type { Role } from '@noonplate/contracts/constants';
import {
  getActionFromState,
  getStateFromPath,
  type NavigationAction,
  type ParamListBase,
  type PathConfigMap,
} from '@react-navigation/native';
import type { AdminStackParams } from './adminRoutes';
import type { ChefStackParams } from './chefRoutes';
import type { CourierStackParams } from './courierRoutes';
import type { CustomerStackParams } from './customerRoutes';

type PathResolver = (path: string) => NavigationAction | undefined;

const ORDER_PATH = 'orders/:orderId(\\d+)';

function createPathResolver<Params extends ParamListBase>(config: {
  screens: PathConfigMap<Params>;
}): PathResolver {
  return path => {
    const state = getStateFromPath<Params>(path, config);
    return state && getActionFromState(state);
  };
}

/** The screen that each `noonplate://` path opens. */
const PATH_RESOLVERS: Record<Role, PathResolver> = {
  customer: createPathResolver<CustomerStackParams>({
    screens: {
      Tabs: {
        screens: {
          Today: 'today',
          Week: 'week',
          History: 'history',
          Wallet: 'wallet',
          Account: 'account',
        },
      },
      OrderDetail: ORDER_PATH,
      OrderDay: `${ORDER_PATH}/day`,
      Tracking: `${ORDER_PATH}/tracking`,
      Support: 'support',
      SupportReply: 'support/reply',
      Referrals: 'referrals',
      Notifications: 'notifications',
      NotificationSettings: 'notifications/settings',
    },
  }),
  chef: createPathResolver<ChefStackParams>({
    screens: {
      Tabs: {
        screens: {
          Kitchen: { path: 'kitchen', alias: [ORDER_PATH] },
          Menu: 'menu',
          Review: 'review',
          Dishes: 'dishes',
          Account: 'account',
        },
      },
      Notifications: 'notifications',
    },
  }),
  courier: createPathResolver<CourierStackParams>({
    screens: {
      Tabs: { screens: { Run: 'run', Account: 'account' } },
      Delivery: ORDER_PATH,
      Notifications: 'notifications',
    },
  }),
  admin: createPathResolver<AdminStackParams>({
    screens: {
      Tabs: {
        screens: {
          Overview: 'overview',
          Support: 'support',
          Dispatch: 'dispatch',
          Manage: 'manage',
          Account: 'account',
        },
      },
      AdminOrder: ORDER_PATH,
      Notifications: 'notifications',
    },
  }),
};

/** Undefined when `role` has no screen for `path`. */
export function getLinkAction(
  role: Role,
  path: string,
): NavigationAction | undefined {
  return PATH_RESOLVERS[role](path);
}
