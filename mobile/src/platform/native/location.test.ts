import Geolocation from '@react-native-community/geolocation';
import { AppState, Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType } from 'react-native-notify-kit';
import { request, requestMultiple } from 'react-native-permissions';
import { createLocationProvider } from './location';

const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

const crashReporter = { recordError: jest.fn() };

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

function startWatching(system, appState = 'active') {
  jest.replaceProperty(Platform, 'OS', system);
  AppState.currentState = appState;
  Geolocation.watchPosition.mockReturnValue(1000);
  const listener = jest.fn();
  const unsubscribe =
    createLocationProvider(crashReporter).watchPosition(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  return { listener, unsubscribe, emitAppState };
}

test.each([
  ['granted', 'granted'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])(
  'requestPermission on iOS maps %s to %s',
  async (status, expectedPermission) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    request.mockResolvedValueOnce(status);

    expect(
      await createLocationProvider(crashReporter).requestPermission(),
    ).toBe(expectedPermission);
    expect(request).toHaveBeenCalledWith('ios.permission.LOCATION_WHEN_IN_USE');
  },
);

test.each(['granted', 'denied', 'blocked'])(
  'requestPermission on Android returns the fine location status %s',
  async status => {
    jest.replaceProperty(Platform, 'OS', 'android');
    requestMultiple.mockResolvedValueOnce({
      [COARSE_LOCATION]: 'granted',
      [FINE_LOCATION]: status,
    });

    expect(
      await createLocationProvider(crashReporter).requestPermission(),
    ).toBe(status);
    expect(requestMultiple).toHaveBeenCalledWith([
      COARSE_LOCATION,
      FINE_LOCATION,
    ]);
  },
);

test('watchPosition converts valid fixes and clears its watch on unsubscribe', () => {
  const { listener, unsubscribe } = startWatching('ios');
  const [emitPosition] = Geolocation.watchPosition.mock.lastCall;
  emitPosition({
    coords: { latitude: 0, longitude: 0, accuracy: -1 },
    timestamp: 1,
  });
  emitPosition({
    coords: { latitude: 40.75, longitude: -73.99, accuracy: 8 },
    timestamp: 2,
  });
  unsubscribe();

  expect(listener.mock.calls).toEqual([
    [{ lat: 40.75, lng: -73.99, accuracyMeters: 8, deviceTimeMs: 2 }],
  ]);
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('watchPosition on iOS enables background updates and starts no service', async () => {
  startWatching('ios');
  await flushPromises();

  expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
    skipPermissionRequests: false,
    authorizationLevel: 'always',
  });
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('watchPosition on Android runs a location service and its task until unsubscribe', async () => {
  const { unsubscribe } = startWatching('android');
  await flushPromises();
  const [runTask] = notifee.registerForegroundService.mock.lastCall;
  const onTaskFinish = jest.fn();
  runTask().then(onTaskFinish);
  await flushPromises();
  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
    ],
  });
  expect(onTaskFinish).not.toHaveBeenCalled();

  unsubscribe();
  await flushPromises();
  expect(onTaskFinish).toHaveBeenCalled();
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

test('watchPosition defers a background start, then renews only the watch on each activation', async () => {
  const { emitAppState } = startWatching('android', 'background');
  await flushPromises();
  expect(notifee.displayNotification).not.toHaveBeenCalled();
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();

  ['active', 'background', 'active'].forEach(emitAppState);
  await flushPromises();
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
});

test('watchPosition reports a failed service start and keeps watching', async () => {
  const error = new Error('startForegroundService() not allowed');
  notifee.displayNotification.mockRejectedValueOnce(error);
  startWatching('android');
  await flushPromises();

  expect(crashReporter.recordError).toHaveBeenCalledWith(error);
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
});
