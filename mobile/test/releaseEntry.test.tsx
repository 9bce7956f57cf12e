import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry } from 'react-native';

jest.useFakeTimers();

test('the release entry offers sign-in without a Maps key or Firebase file', async () => {
  axios.defaults.adapter = () =>
    Promise.reject(new axios.AxiosError('Network Error', 'ERR_NETWORK'));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');

  const [, getRootComponent] = registerComponent.mock.calls.find(
    ([appName]) => appName === 'Noonplate',
  );
  const RootComponent = getRootComponent();
  render(<RootComponent />);

  expect(
    await screen.findByRole('button', { name: /Sign in/ }),
  ).toBeOnTheScreen();
});
