import { PING_INTERVAL_MS } from '@noonplate/contracts/constants';
import Geolocation from '@react-native-community/geolocation';
import { AppState, type AppStateStatus, Platform } from 'react-native';
import {
  PERMISSIONS,
  type PermissionStatus as SystemPermissionStatus,
  request,
  requestMultiple,
} from 'react-native-permissions';
import type {
  CrashReporter,
  DevicePosition,
  LocationProvider,
  PermissionStatus,
  Unsubscribe,
} from '../types';
import { registerLocationService } from './foregroundService';

const PERMISSION_BY_STATUS: Record<SystemPermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

async function requestSystemPermission(): Promise<SystemPermissionStatus> {
  if (Platform.OS === 'ios') {
    return request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  }
  // Android 12 and later ignore a request for fine location without coarse location.
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
  const statuses = await requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  return statuses[ACCESS_FINE_LOCATION];
}

function startWatch(listener: (position: DevicePosition) => void): Unsubscribe {
  const watchId = Geolocation.watchPosition(
    ({ coords, timestamp }) => {
      // iOS marks invalid coordinates with a negative accuracy.
      if (coords.accuracy >= 0) {
        listener({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyMeters: coords.accuracy,
          deviceTimeMs: timestamp,
        });
      }
    },
    // The watch continues after a signal loss; the default handler would log each one as an error.
    () => undefined,
    {
      enableHighAccuracy: true,
      distanceFilter: 0,
      interval: PING_INTERVAL_MS / 3,
      maximumAge: PING_INTERVAL_MS,
    },
  );
  return () => Geolocation.clearWatch(watchId);
}

export function createLocationProvider(
  crashReporter: CrashReporter,
): LocationProvider {
  const isAndroid = Platform.OS === 'android';
  // On iOS, Geolocation 3.4 ignores enableBackgroundLocationUpdates, and allows background
  // updates only within its own "always" request. They also work if the user keeps "while using".
  Geolocation.setRNConfiguration({
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'always',
    locationProvider: 'playServices',
  });
  const startService = isAndroid
    ? registerLocationService(crashReporter)
    : undefined;

  return {
    // Geolocation's own permission request calls back on iOS only when the status changes.
    requestPermission: async () =>
      PERMISSION_BY_STATUS[await requestSystemPermission()],
    watchPosition: listener => {
      let stopService: Unsubscribe | undefined;
      let stopWatch: Unsubscribe | undefined;

      // Both systems refuse a start in the background. Each activation renews the watch: iOS
      // pauses a stationary one, and Android drops one requested while location is switched off.
      function handleAppState(state: AppStateStatus): void {
        if (state === 'active') {
          stopService ??= startService?.();
          stopWatch?.();
          stopWatch = startWatch(listener);
        }
      }

      const subscription = AppState.addEventListener('change', handleAppState);
      handleAppState(AppState.currentState);
      return () => {
        subscription.remove();
        stopWatch?.();
        stopService?.();
      };
    },
  };
}
