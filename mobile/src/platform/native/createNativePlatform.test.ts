import { Linking, Share } from 'react-native';
import { createNativePlatform } from './createNativePlatform';

const platform = createNativePlatform({
  apiUrl: 'https://api.example.com',
  paymentGateway: null,
  push: {},
});

test('cacheStorage returns a stored value until removeItem', async () => {
  await platform.cacheStorage.setItem('key', 'value');
  expect(await platform.cacheStorage.getItem('key')).toBe('value');

  await platform.cacheStorage.removeItem('key');
  expect(await platform.cacheStorage.getItem('key')).toBeNull();
});

test('appendPhoto references the photo as a JPEG file', async () => {
  const form = new FormData();
  const appendSpy = jest.spyOn(form, 'append');

  await platform.appendPhoto(form, 'photo', 'file:///cache/1.jpg');

  expect(appendSpy).toHaveBeenCalledWith('photo', {
    uri: 'file:///cache/1.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('openSystemSettings opens the settings page of the app', async () => {
  await platform.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('shareText passes the text to the share sheet and resolves on dismissal', async () => {
  const shareSpy = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: Share.dismissedAction });

  await platform.shareText('noonplate://invite/ABCD2345');

  expect(shareSpy).toHaveBeenCalledWith({
    message: 'noonplate://invite/ABCD2345',
  });
});
