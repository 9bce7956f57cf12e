import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { tokenStorage } from './tokenStorage';

test('readToken returns the written token until removeToken', async () => {
  await tokenStorage.writeToken('session-token');
  expect(await tokenStorage.readToken()).toBe('session-token');

  await tokenStorage.removeToken();
  expect(await tokenStorage.readToken()).toBeNull();
});

test('readToken deletes the token of a previous installation', async () => {
  await tokenStorage.writeToken('session-token');
  const [, , { service }] = setGenericPassword.mock.lastCall;
  await createAsyncStorage('installation').clear();

  expect(await tokenStorage.readToken()).toBeNull();
  expect(await getGenericPassword({ service })).toBe(false);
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
