import { Linking } from 'react-native';
import { createNativePlatform } from './createNativePlatform';
import { defaultPush } from './push';

const platform = createNativePlatform({
  apiUrl: 'https://api.example.com',
  paymentGateway: null,
  push: defaultPush,
});

test('cacheStorage returns a stored value until removeItem', async () => {
  await platform.cacheStorage.setItem('key', 'value');
  expect(await platform.cacheStorage.getItem('key')).toBe('value');

  await platform.cacheStorage.removeItem('key');
  expect(await platform.cacheStorage.getItem('key')).toBeNull();
});

test('createUploadPart references the photo as a JPEG file', async () => {
  expect(await platform.createUploadPart('file:///cache/1.jpg')).toEqual({
    uri: 'file:///cache/1.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('openSystemSettings opens the settings page of the app', async () => {
  await platform.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
