import { Platform } from 'react-native';
import { getDirectionsUrl } from './directions';

test.each([
  ['ios', 'maps://?daddr='],
  ['android', 'geo:0,0?q='],
])('getDirectionsUrl encodes the street text on %s', (os, expectedPrefix) => {
  jest.replaceProperty(Platform, 'OS', os);
  expect(
    getDirectionsUrl({
      street: '5 A&P Plaza #2',
      city: 'New York',
      state: 'NY',
      zip: '10001',
    }),
  ).toBe(
    `${expectedPrefix}5%20A%26P%20Plaza%20%232%2C%20New%20York%2C%20NY%2010001`,
  );
});
