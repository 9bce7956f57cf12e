import type { AppContext } from '../context';
import type { App } from '../http/types';
import { registerAddressRoutes } from './addresses';
import { registerAuthRoutes } from './auth';
import { registerCourierRoutes } from './courier';
import { registerDayRoutes } from './days';
import { registerDeviceRoutes } from './devices';
import { registerFavoriteRoutes } from './favorites';
import { registerMeRoutes } from './me';
import { registerOrderRoutes } from './orders';
import { registerPaymentMethodRoutes } from './paymentMethods';
import { registerPhotoRoutes } from './photos';
import { registerPreferenceRoutes } from './preferences';
import { registerRatingRoutes } from './ratings';
import { registerScheduleRoutes } from './schedule';
import { registerSystemRoutes } from './system';
import { registerTrackingRoutes } from './tracking';
import { registerWalletRoutes } from './wallet';
import { registerZipRoutes } from './zips';

export function registerRoutes(app: App, context: AppContext): void {
  registerAddressRoutes(app, context);
  registerAuthRoutes(app, context);
  registerCourierRoutes(app, context);
  registerDayRoutes(app, context);
  registerDeviceRoutes(app, context);
  registerFavoriteRoutes(app, context);
  registerMeRoutes(app, context);
  registerOrderRoutes(app, context);
  registerPaymentMethodRoutes(app, context);
  registerPhotoRoutes(app, context);
  registerPreferenceRoutes(app, context);
  registerRatingRoutes(app, context);
  registerScheduleRoutes(app, context);
  registerSystemRoutes(app, context);
  registerTrackingRoutes(app, context);
  registerWalletRoutes(app, context);
  registerZipRoutes(app, context);
}
