import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { buildSettings } from './buildSettings';
import { CourierMap } from './CourierMap';

jest.useFakeTimers();

const position = { lat: 40.75, lng: -73.99 };

beforeEach(() => {
  jest.replaceProperty(buildSettings, 'hasMapsApiKey', true);
});

test('CourierMap creates no map view without an API key', () => {
  jest.replaceProperty(buildSettings, 'hasMapsApiKey', false);
  render(<CourierMap position={position} isApproximate={false} />);

  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(screen.getByText("The map isn't available right now.")).toBeVisible();
});

test('CourierMap animates the marker and the camera to a new position', () => {
  const animateCamera = jest.fn();
  render(<CourierMap position={position} isApproximate={false} />, {
    createNodeMock: () => ({ animateCamera }),
  });
  fireEvent(screen.UNSAFE_getByType(MapView), 'mapReady');
  screen.rerender(
    <CourierMap position={{ lat: 40.76, lng: -73.98 }} isApproximate={false} />,
  );

  act(() => jest.advanceTimersByTime(2_000));
  expect(screen.UNSAFE_getByType(Marker).props.coordinate.latitude).toBeCloseTo(
    40.755,
    3,
  );

  act(() => jest.advanceTimersByTime(2_100));
  const expectedCenter = { latitude: 40.76, longitude: -73.98 };
  expect(screen.UNSAFE_getByType(MapView)).toHaveProp('provider', 'google');
  expect(screen.UNSAFE_getByType(Marker)).toHaveProp(
    'coordinate',
    expectedCenter,
  );
  expect(animateCamera).toHaveBeenLastCalledWith({ center: expectedCenter });
});

test.each([
  [true, 1],
  [false, 0],
])(
  'CourierMap with isApproximate %s draws %i circles',
  (isApproximate, expectedCount) => {
    render(<CourierMap position={position} isApproximate={isApproximate} />);

    expect(screen.UNSAFE_queryAllByType(Circle)).toHaveLength(expectedCount);
  },
);
