import {
  API_URL,
  GOOGLE_MAPS_ANDROID_API_KEY,
  GOOGLE_MAPS_IOS_API_KEY,
} from '@env';
import { Platform } from 'react-native';

/** Inlined by Babel from the file that ENVFILE names. */
export const buildSettings = {
  apiUrl: API_URL,
  hasMapsApiKey: Boolean(
    Platform.OS === 'ios'
      ? GOOGLE_MAPS_IOS_API_KEY
      : GOOGLE_MAPS_ANDROID_API_KEY,
  ),
};

/** Returns the URL without trailing slashes. */
export function parseApiUrl(apiUrl = ''): string {
  if (!/^https:\/\/[^\s/?#][^\s?#]*$/.test(apiUrl)) {
    throw new Error(`API_URL must be an HTTPS base URL, received "${apiUrl}"`);
  }
  return apiUrl.replace(/\/+$/, '');
}
