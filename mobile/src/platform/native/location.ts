import { PING_INTERVAL_MS } from '@noonplate/contracts/constants';
import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  PERMISSIONS,
  type PermissionStatus as SystemPermissionStatus,
  request,
  requestMultiple,
} from 'react-native-permissions';
import type { LocationProvider, PermissionStatus } from '../types';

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

export function createLocationProvider(): LocationProvider {
  // Geolocation's own permission request calls back on iOS only when the status changes.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
  });

  return {
    requestPermission: async () =>
      PERMISSION_BY_STATUS[await requestSystemPermission()],
    watchPosition: listener => {
      const watchId = Geolocation.watchPosition(
        ({ coords }) =>
          listener({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyMeters: coords.accuracy,
          }),
        // The watch continues after a signal loss; the default handler would log each one as an error.
        () => undefined,
        {
          enableHighAccuracy: true,
          distanceFilter: 0,
          interval: PING_INTERVAL_MS / 3,
        },
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
