import 'react-native-gesture-handler';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '@/App';
import { createNativePlatform } from '@/platform/native/createNativePlatform';
import {
  getNotificationPermission,
  requestNotificationPermission,
} from '@/platform/native/push';
import { name as appName } from '../../mobile/app.json';
import { createFakePaymentGateway } from '../client/fakePaymentGateway';
import { createFakePush } from '../client/fakePush';
import { API_URL } from './apiUrl';

const platform = createNativePlatform({
  apiUrl: API_URL,
  paymentGateway: createFakePaymentGateway(API_URL),
  push: createFakePush({
    apiUrl: API_URL,
    getPermission: getNotificationPermission,
    requestPermission: requestNotificationPermission,
  }),
});

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, { platform }),
);
