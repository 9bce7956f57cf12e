import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry, NativeModules, Platform } from 'react-native';

jest.useFakeTimers();

// The Android time picker requires these native modules at import.
for (const moduleName of [
  'RNCDatePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
  'RNCTimePicker',
]) {
  NativeModules[moduleName] = {};
}

// Loaded outside the test, so that Babel's transforms do not count toward testTimeout.
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../index');

const [, getRootComponent] = registerComponent.mock.calls.find(
  ([appName]) => appName === 'Noonplate',
);

test(`the ${expectedPlatform} release entry offers sign-in without a Maps key or Firebase file`, async () => {
  expect(Platform.OS).toBe(expectedPlatform);
  axios.defaults.adapter = () =>
    Promise.reject(new axios.AxiosError('Network Error', 'ERR_NETWORK'));
  const RootComponent = getRootComponent();
  render(<RootComponent />);

  expect(
    await screen.findByRole('button', { name: /Sign in/ }),
  ).toBeOnTheScreen();
});
