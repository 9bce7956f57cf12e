import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { usePlatform } from '@/platform/PlatformContext';
import { sendPing } from '@/services/courierService';
import { appStore } from '@/store/appStore';
import { devicePositionAtom } from '@/store/devicePosition';
import { permissionStatusAtoms } from '@/store/permissions';
import { recordServerTime } from '@/store/serverClock';
import { sessionAtom } from '@/store/session';
import { ApiError } from '@/types/ApiError';
import { useCourierRun } from './useCourierRun';
import { useLocationSharing } from './useLocationSharing';

jest.mock('@/platform/PlatformContext', () => ({ usePlatform: jest.fn() }));
jest.mock('@/services/courierService', () => ({
  sendPing: jest.fn(async () => {}),
}));
jest.mock('./useCourierRun', () => ({ useCourierRun: jest.fn() }));
jest.useFakeTimers();

const POSITION = { lat: 40.75, lng: -74, accuracyMeters: 5 };
const SHARING_DURATION_MS = 600_000;
const RUN = {
  serverTime: '2031-03-04T17:00:00.000Z',
  sharingEndsAt: '2031-03-04T17:10:00.000Z',
  isOnDuty: true,
  items: [{ state: 'delivered' }, { state: 'out_for_delivery' }],
};

async function renderSharing(permission = 'granted') {
  recordServerTime(RUN.serverTime);
  focusManager.setFocused(true);
  appStore.set(sessionAtom, { token: 'token', user: { id: 'courier' } });
  appStore.set(permissionStatusAtoms.location, null);
  const refetch = jest.fn();
  const stopWatching = jest.fn();
  const watchPosition = jest.fn().mockReturnValue(stopWatching);
  usePlatform.mockReturnValue({
    location: { watchPosition, requestPermission: async () => permission },
    crashReporter: { recordError: jest.fn() },
  });
  useCourierRun.mockReturnValue({ data: RUN, refetch });
  const { rerender } = renderHook(useLocationSharing);
  await act(async () => {});

  function emitFix(ageMs = 0) {
    const [listener] = watchPosition.mock.lastCall;
    listener({ ...POSITION, deviceTimeMs: Date.now() - ageMs });
  }
  function updateRun(changes) {
    useCourierRun.mockReturnValue({ data: { ...RUN, ...changes }, refetch });
    rerender();
  }
  return { watchPosition, stopWatching, refetch, emitFix, updateRun };
}

/** Fires no timer, as on a sleeping Android phone. */
function advanceDeviceClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

test('pings are sent every 15 s in server time, without timers and after a failed ping', async () => {
  const { emitFix } = await renderSharing();
  sendPing.mockRejectedValueOnce(new ApiError('network', 'Network Error'));
  for (let index = 0; index < 8; index++) {
    emitFix();
    advanceDeviceClock(5_000);
  }

  expect(sendPing.mock.calls.flat()).toEqual(
    ['00', '15', '30'].map(seconds => ({
      lat: 40.75,
      lng: -74,
      at: `2031-03-04T17:00:${seconds}.000Z`,
    })),
  );
});

test('an old fix keeps its capture time, and is not repeated after a signal loss', async () => {
  const { emitFix } = await renderSharing();
  emitFix(60_000);
  act(() => jest.advanceTimersByTime(180_000));

  const expectedTime = '2031-03-04T16:59:00.000Z';
  expect(sendPing.mock.calls).toMatchObject([[{ at: expectedTime }]]);
  expect(appStore.get(devicePositionAtom)).toEqual({
    ...POSITION,
    capturedAtMs: Date.parse(expectedTime),
  });
});

test.each(['denied', 'blocked'])(
  'permission %s starts no watch',
  async permission => {
    const { watchPosition } = await renderSharing(permission);

    expect(appStore.get(permissionStatusAtoms.location)).toBe(permission);
    expect(watchPosition).not.toHaveBeenCalled();
  },
);

test.each([
  [
    'after the last started order',
    ({ updateRun }) =>
      updateRun({ items: [{ state: 'failed' }, { state: 'locked' }] }),
  ],
  ['off duty', ({ updateRun }) => updateRun({ isOnDuty: false })],
  ['at sign-out', () => appStore.set(sessionAtom, null)],
  [
    'at sharingEndsAt without a fix',
    () => act(() => jest.advanceTimersByTime(SHARING_DURATION_MS)),
  ],
  [
    'at sharingEndsAt without a timer',
    ({ emitFix }) => {
      advanceDeviceClock(SHARING_DURATION_MS);
      emitFix();
    },
  ],
])('sharing stops %s', async (_title, endSharing) => {
  const sharing = await renderSharing();
  sharing.emitFix();
  endSharing(sharing);

  expect(sharing.stopWatching).toHaveBeenCalledTimes(1);
  expect(sendPing).toHaveBeenCalledTimes(1);
  expect(appStore.get(devicePositionAtom)).toBeNull();
});

test('a later sharingEndsAt extends sharing without restarting the watch', async () => {
  const { stopWatching, emitFix, updateRun } = await renderSharing();
  updateRun({ sharingEndsAt: '2031-03-04T18:00:00.000Z' });
  advanceDeviceClock(SHARING_DURATION_MS);
  emitFix();

  expect(sendPing).toHaveBeenCalledTimes(1);
  expect(stopWatching).not.toHaveBeenCalled();
});

test('a ping refetches the run only in the background', async () => {
  const { refetch, emitFix } = await renderSharing();
  emitFix();
  expect(refetch).not.toHaveBeenCalled();

  focusManager.setFocused(false);
  advanceDeviceClock(15_000);
  emitFix();
  expect(refetch).toHaveBeenCalledTimes(1);
});
