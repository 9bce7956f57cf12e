import { PING_INTERVAL_MS } from '@noonplate/contracts/constants';
import { recordServerTime } from '@/store/serverClock';
import { sendPing } from './courierService';
import { startLocationSharing } from './locationSharing';

jest.mock('./courierService', () => ({ sendPing: jest.fn(async () => {}) }));
jest.useFakeTimers();

test('startLocationSharing sends the latest position once per interval, in server time, until stopped', () => {
  const serverTime = '2031-03-04T17:00:00.000Z';
  recordServerTime(serverTime);
  const stopWatching = jest.fn();
  const watchPosition = jest.fn().mockReturnValue(stopWatching);
  const stopSharing = startLocationSharing({
    location: { watchPosition, requestPermission: jest.fn() },
    crashReporter: { recordError: jest.fn() },
  });
  const [emitPosition] = watchPosition.mock.calls[0];

  emitPosition({ lat: 40.1, lng: -74, accuracyMeters: 5 });
  expect(sendPing).toHaveBeenLastCalledWith({
    lat: 40.1,
    lng: -74,
    at: serverTime,
  });

  jest.advanceTimersByTime(1_000);
  emitPosition({ lat: 40.2, lng: -74, accuracyMeters: 5 });
  expect(sendPing).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(PING_INTERVAL_MS - 1_000);
  expect(sendPing).toHaveBeenLastCalledWith({
    lat: 40.2,
    lng: -74,
    at: '2031-03-04T17:00:01.000Z',
  });

  stopSharing();
  jest.advanceTimersByTime(PING_INTERVAL_MS);
  expect(sendPing).toHaveBeenCalledTimes(2);
  expect(stopWatching).toHaveBeenCalledTimes(1);
});
