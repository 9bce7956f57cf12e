import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Share } from 'react-native';
import type { AppPlatform } from '../types';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { CourierMap } from './CourierMap';
import { createCrashReporter } from './crashReporter';
import { subscribeToLinks } from './links';
import { createLocationProvider } from './location';
import { pickPhoto } from './photoPicker';
import { photoStorage } from './photoStorage';
import { TimePicker } from './TimePicker';
import { tokenStorage } from './tokenStorage';

type NativePlatformOptions = Pick<
  AppPlatform,
  'apiUrl' | 'paymentGateway' | 'push'
>;

export function createNativePlatform(
  options: NativePlatformOptions,
): AppPlatform {
  const crashReporter = createCrashReporter();
  return {
    ...options,
    crashReporter,
    tokenStorage,
    cacheStorage: createAsyncStorage('cache'),
    connectivity: createConnectivity(options.apiUrl),
    location: createLocationProvider(crashReporter),
    camera,
    photoStorage,
    pickPhoto,
    CourierMap,
    TimePicker,
    appendPhoto: (form, fieldName, uri) => {
      form.append(fieldName, { uri, name: 'photo.jpg', type: 'image/jpeg' });
      return Promise.resolve();
    },
    subscribeToLinks,
    shareText: async message => {
      await Share.share({ message });
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
