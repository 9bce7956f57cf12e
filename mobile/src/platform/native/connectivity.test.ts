import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

const API_URL = 'https://api.example.com';

test('createConnectivity checks reachability with the health route', async () => {
  createConnectivity(API_URL);

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration).toMatchObject({
    reachabilityUrl: `${API_URL}/health`,
    useNativeReachability: false,
  });
  expect(await configuration.reachabilityTest({ status: 200 })).toBe(true);
  expect(await configuration.reachabilityTest({ status: 503 })).toBe(false);
});

const pending = { isConnected: true, isInternetReachable: null };
const reachable = { isConnected: true, isInternetReachable: true };
const unreachable = { isConnected: true, isInternetReachable: false };
const disconnected = { isConnected: false, isInternetReachable: null };

test.each([
  ['online during the first check', [pending, reachable], [true]],
  ['offline without a network', [reachable, disconnected], [true, false]],
  [
    'offline until a check succeeds',
    [unreachable, pending, unreachable, reachable],
    [false, true],
  ],
])('subscribe reports %s', (_title, states, expectedValues) => {
  const listener = jest.fn();
  createConnectivity(API_URL).subscribe(listener);

  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  states.forEach(emitState);

  expect(listener.mock.calls.flat()).toEqual(expectedValues);
});
