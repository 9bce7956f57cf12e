import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { request, requestMultiple } from 'react-native-permissions';
import { createLocationProvider } from './location';

const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

test.each([
  ['granted', 'granted'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])(
  'requestPermission on iOS maps %s to %s',
  async (status, expectedPermission) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    request.mockResolvedValueOnce(status);

    expect(await createLocationProvider().requestPermission()).toBe(
      expectedPermission,
    );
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

    expect(await createLocationProvider().requestPermission()).toBe(status);
    expect(requestMultiple).toHaveBeenCalledWith([
      COARSE_LOCATION,
      FINE_LOCATION,
    ]);
  },
);

test('watchPosition converts positions and clears its watch on unsubscribe', () => {
  const listener = jest.fn();
  Geolocation.watchPosition.mockReturnValueOnce(1000);
  const unsubscribe = createLocationProvider().watchPosition(listener);

  const [emitPosition] = Geolocation.watchPosition.mock.lastCall;
  emitPosition({ coords: { latitude: 40.75, longitude: -73.99, accuracy: 8 } });
  unsubscribe();

  expect(listener).toHaveBeenCalledWith({
    lat: 40.75,
    lng: -73.99,
    accuracyMeters: 8,
  });
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});
