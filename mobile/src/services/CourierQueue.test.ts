import { recordServerTime } from '@/store/serverClock';
import { ApiError } from '@/types/ApiError';
import { clearCourierQueue } from './clearCourierQueue';
import { CourierQueue } from './CourierQueue';

const FIRST_ORDER = { id: '1', code: 'K7M2' };
const SECOND_ORDER = { id: '2', code: 'P4X9' };

const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

let storedItems;
let storedPhotos;

/** Every request stays in flight until the test settles it. */
async function openQueue({ userId = '7', isOnline = true } = {}) {
  const requests = [];
  const onChange = jest.fn();
  const onWriteError = jest.fn();
  const setItem = jest.fn(
    async (key, value) => void storedItems.set(key, value),
  );
  const storage = {
    cacheStorage: {
      getItem: async key => storedItems.get(key) ?? null,
      setItem,
      removeItem: async key => void storedItems.delete(key),
    },
    photoStorage: {
      savePhoto: async (fileName, uri) => void storedPhotos.set(fileName, uri),
      removePhoto: async fileName => void storedPhotos.delete(fileName),
    },
  };
  const queue = new CourierQueue({
    userId,
    ...storage,
    sendEntry: entry =>
      new Promise((resolve, reject) =>
        requests.push({ entry, resolve, reject }),
      ),
    onChange,
    onWriteError,
    onError: jest.fn(),
  });
  queue.setOnline(isOnline);
  await queue.restoreEntries();
  return {
    queue,
    storage,
    requests,
    setItem,
    onWriteError,
    getEntries: () => onChange.mock.lastCall?.[0] ?? [],
    listRequestPaths: () =>
      requests.map(({ entry }) => `${entry.orderId}/${entry.action.type}`),
    resolveRequest: index => {
      requests[index].resolve();
      return advanceTime();
    },
    rejectRequest: (index, code) => {
      requests[index].reject(new ApiError(code, code));
      return advanceTime();
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  storedItems = new Map();
  storedPhotos = new Map();
});
afterEach(() => jest.useRealTimers());

test('offline entries and their photo survive a restart, and replay in order with the capture time', async () => {
  const expectedAt = '2027-03-02T17:05:00.000Z';
  recordServerTime(expectedAt);
  const offline = await openQueue({ isOnline: false });
  await offline.queue.enqueueAction([FIRST_ORDER], { type: 'start' });
  await offline.queue.enqueuePhoto(FIRST_ORDER, 'file:///cache/1.jpg');
  await offline.queue.enqueueAction([FIRST_ORDER], { type: 'deliver' });
  offline.queue.close();
  await advanceTime(900_000);
  expect(offline.requests).toEqual([]);

  const restarted = await openQueue();
  await restarted.resolveRequest(0);
  expect(storedPhotos.get(restarted.requests[1].entry.action.fileName)).toBe(
    'file:///cache/1.jpg',
  );
  await restarted.resolveRequest(1);
  await restarted.resolveRequest(2);

  expect(restarted.requests.map(({ entry }) => entry)).toEqual(
    offline.getEntries(),
  );
  expect(restarted.requests[2].entry.at).toBe(expectedAt);
  expect([storedItems.size, storedPhotos.size]).toEqual([0, 0]);
});

test("clearCourierQueue removes only that user's entries and photos", async () => {
  const former = await openQueue({ isOnline: false });
  const other = await openQueue({ userId: '8', isOnline: false });
  await former.queue.enqueuePhoto(FIRST_ORDER, 'file:///cache/1.jpg');
  await other.queue.enqueuePhoto(SECOND_ORDER, 'file:///cache/2.jpg');
  former.queue.close();

  await clearCourierQueue(former.storage, '7', jest.fn());

  expect([...storedItems.keys()]).toEqual(['courier-queue:8']);
  expect([...storedPhotos.values()]).toEqual(['file:///cache/2.jpg']);
});

test("a slow upload delays its own order's deliver, but not another order's start", async () => {
  const { queue, listRequestPaths, resolveRequest } = await openQueue();
  await queue.enqueuePhoto(FIRST_ORDER, 'file:///cache/1.jpg');
  await queue.enqueueAction([FIRST_ORDER], { type: 'deliver' });
  await queue.enqueueAction([SECOND_ORDER], { type: 'start' });
  await resolveRequest(1);
  expect(listRequestPaths()).toEqual(['1/photo', '2/start']);

  await resolveRequest(0);
  expect(listRequestPaths()).toEqual(['1/photo', '2/start', '1/deliver']);
});

test.each(['network', 'timeout', 'internal_error', 'rate_limited'])(
  '%s is retried with one idempotency key and a capped exponential backoff',
  async code => {
    const { queue, requests, rejectRequest } = await openQueue();
    await queue.enqueueAction([FIRST_ORDER], { type: 'start' });

    for (const [index, delaySeconds] of [1, 2, 4, 8, 16, 32, 60].entries()) {
      await rejectRequest(index, code);
      await advanceTime(delaySeconds * 1000 - 1);
      expect(requests).toHaveLength(index + 1);
      await advanceTime(1);
      expect(requests[index + 1].entry.idempotencyKey).toBe(
        requests[0].entry.idempotencyKey,
      );
    }
  },
);

test('a backoff delays only its own order, and retryEntries ends it', async () => {
  const { queue, listRequestPaths, resolveRequest, rejectRequest } =
    await openQueue();
  await queue.enqueueAction([FIRST_ORDER, SECOND_ORDER], { type: 'start' });
  await queue.enqueueAction([FIRST_ORDER], { type: 'arrive' });
  await rejectRequest(0, 'internal_error');
  await resolveRequest(1);
  expect(listRequestPaths()).toEqual(['1/start', '2/start']);

  queue.retryEntries();
  expect(listRequestPaths()).toEqual(['1/start', '2/start', '1/start']);
});

test('a refused entry blocks nothing, is not resent, and persists until it is dismissed', async () => {
  const initial = await openQueue();
  await initial.queue.enqueuePhoto(FIRST_ORDER, 'file:///cache/1.jpg');
  await initial.queue.enqueueAction([FIRST_ORDER], { type: 'arrive' });
  await initial.rejectRequest(0, 'invalid_image');
  await initial.resolveRequest(1);
  initial.queue.close();

  const restarted = await openQueue();
  expect(restarted.requests).toEqual([]);
  expect(restarted.getEntries()).toMatchObject([
    { orderCode: 'K7M2', refusalCode: 'invalid_image' },
  ]);
  await restarted.queue.dismissRefusals([FIRST_ORDER.id]);
  expect([storedItems.size, storedPhotos.size]).toEqual([0, 0]);
});

test('after a session expires, only the same user replays the entries', async () => {
  const expired = await openQueue();
  await expired.queue.enqueueAction([FIRST_ORDER], { type: 'start' });
  await expired.rejectRequest(0, 'unauthenticated');
  expired.queue.close();
  await advanceTime(60_000);

  expect(expired.requests).toHaveLength(1);
  expect((await openQueue({ userId: '8' })).requests).toEqual([]);
  expect((await openQueue()).listRequestPaths()).toEqual(['1/start']);
});

test("a late response to a closed queue does not overwrite the next queue's entries", async () => {
  const closed = await openQueue();
  await closed.queue.enqueueAction([FIRST_ORDER], { type: 'start' });
  closed.queue.close();
  const { queue } = await openQueue({ isOnline: false });
  await queue.enqueueAction([SECOND_ORDER], { type: 'start' });
  await closed.resolveRequest(0);

  expect((await openQueue()).getEntries()).toHaveLength(2);
});

test('an entry that cannot be stored is reported and still sent', async () => {
  const { queue, setItem, onWriteError, listRequestPaths } = await openQueue();
  setItem.mockRejectedValueOnce(new Error('storage full'));
  await queue.enqueueAction([FIRST_ORDER], { type: 'start' });

  expect(onWriteError).toHaveBeenCalledTimes(1);
  expect(listRequestPaths()).toEqual(['1/start']);
});
