import type { AppPlatform } from '@/platform/types';
import { showToast } from '@/store/toasts';
import { createFakePaymentGateway } from '../../client/fakePaymentGateway';
import { createFakePush } from '../../client/fakePush';
import { API_URL } from '../apiUrl';
import { readPermission } from '../deviceSettings';
import { subscribeToOpenedPushes } from '../openedPush';
import { BrowserTimePicker } from './BrowserTimePicker';
import { connectivity } from './connectivity';
import { FakeCaptureView } from './FakeCaptureView';
import { subscribeToLinks } from './links';
import { pickPhoto } from './photoPicker';
import { SchematicMap } from './SchematicMap';
import { watchSimulatedPosition } from './simulatedPosition';
import { cacheStorage, photoStorage, tokenStorage } from './storage';

export const browserPlatform: AppPlatform = {
  apiUrl: API_URL,
  tokenStorage,
  cacheStorage,
  photoStorage,
  pickPhoto,
  connectivity,
  crashReporter: {
    recordError: error => console.error('Crash report:', error),
  },
  paymentGateway: createFakePaymentGateway(API_URL),
  push: createFakePush({
    apiUrl: API_URL,
    getPermission: () => readPermission('notifications'),
    requestPermission: () => readPermission('notifications'),
    subscribeToOpenedPushes,
  }),
  location: {
    requestPermission: () => readPermission('location'),
    watchPosition: watchSimulatedPosition,
  },
  camera: {
    requestPermission: () => readPermission('camera'),
    CaptureView: FakeCaptureView,
  },
  CourierMap: SchematicMap,
  TimePicker: BrowserTimePicker,
  appendPhoto: async (form, fieldName, photoUri) => {
    form.append(fieldName, await (await fetch(photoUri)).blob());
  },
  subscribeToLinks,
  shareText: async text => {
    await navigator.clipboard.writeText(text);
    showToast({ tone: 'success', message: 'Copied to the clipboard.' });
  },
  openSystemSettings: () => {
    window.parent.document.getElementById('device-settings')?.focus();
    return Promise.resolve();
  },
};
