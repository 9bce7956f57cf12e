import { setGenericPassword } from 'react-native-keychain';
import { tokenStorage } from './tokenStorage';

test('readToken returns the written token until removeToken', async () => {
  await tokenStorage.writeToken('session-token');
  expect(await tokenStorage.readToken()).toBe('session-token');

  await tokenStorage.removeToken();
  expect(await tokenStorage.readToken()).toBeNull();
});

test('writeToken restricts the token to this device', async () => {
  await tokenStorage.writeToken('session-token');

  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('writeToken rejects when the keychain stores nothing', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStorage.writeToken('session-token')).rejects.toThrow(
    'Keychain write failed',
  );
});
