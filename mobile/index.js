import 'react-native-gesture-handler';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '@/App';
import { buildSettings, parseApiUrl } from '@/platform/native/buildSettings';
import { createNativePlatform } from '@/platform/native/createNativePlatform';
import { createDefaultPush } from '@/platform/native/push';
import { listNotifications } from '@/services/notificationService';
import { name as appName } from './app.json';

const platform = createNativePlatform({
  apiUrl: parseApiUrl(buildSettings.apiUrl),
  // The operator's card processor and push service adapters are passed here.
  paymentGateway: null,
  push: createDefaultPush(listNotifications),
});

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, { platform }),
);
