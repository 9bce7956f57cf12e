import notifee, { AuthorizationStatus } from 'react-native-notify-kit';
import { defaultPush } from './push';

test.each([
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
  ['NOT_DETERMINED', 'denied'],
  ['DENIED', 'blocked'],
])(
  'register maps %s to %s, without a device token',
  async (status, expectedPermission) => {
    notifee.requestPermission.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus[status],
    });

    expect(await defaultPush.register()).toEqual({
      permission: expectedPermission,
      deviceToken: null,
    });
  },
);
