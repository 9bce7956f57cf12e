import type { CacheStorage, PhotoStorage } from '@/platform/types';
import { getServerNowMs } from '@/store/serverClock';
import { ApiError, type ApiErrorCode } from '@/types/ApiError';
import type {
  CourierAction,
  OrderReference,
  QueueEntry,
} from '@/types/courierQueue';
import { createIdempotencyKey } from '@/utils/idempotencyKey';

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
const RETRYABLE_CODES: ApiErrorCode[] = [
  'network',
  'timeout',
  'unauthenticated',
  'rate_limited',
  'internal_error',
  'service_unavailable',
];

interface CourierQueueOptions {
  userId: string;
  cacheStorage: CacheStorage;
  photoStorage: Pick<PhotoStorage, 'savePhoto' | 'removePhoto'>;
  sendEntry: (entry: QueueEntry) => Promise<void>;
  onChange: (entries: QueueEntry[]) => void;
  /** The entries remain in memory and are still sent. */
  onWriteError: (error: unknown) => void;
  onError: (error: unknown) => void;
}

type Channel = 'upload' | 'action';

/**
 * One user's persisted actions. An order's entries are sent strictly in order. Each channel sends
 * one request at a time, oldest first, so an upload or a retry delays only its own order's actions.
 */
export class CourierQueue {
  private readonly options: CourierQueueOptions;
  private readonly storageKey: string;
  private readonly busyChannels = new Set<Channel>();
  private readonly retryTimers = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();
  private entries: QueueEntry[] = [];
  private lastWrite = Promise.resolve();
  private isOnline = false;
  private isClosed = false;

  constructor(options: CourierQueueOptions) {
    this.options = options;
    this.storageKey = `courier-queue:${options.userId}`;
  }

  /** Must resolve before any entry is added. */
  async restoreEntries(): Promise<void> {
    const json = await this.options.cacheStorage.getItem(this.storageKey);
    if (json && !this.isClosed) {
      await this.setEntries(JSON.parse(json) as QueueEntry[]);
    }
  }

  /** Resolves when the entries are stored, without waiting for the network. */
  enqueueAction(
    orders: OrderReference[],
    action: CourierAction,
  ): Promise<void> {
    const at = new Date(getServerNowMs()).toISOString();
    return this.setEntries([
      ...this.entries,
      ...orders.map(order => ({
        idempotencyKey: createIdempotencyKey(),
        orderId: order.id,
        orderCode: order.code,
        at,
        action,
        failedAttemptCount: 0,
      })),
    ]);
  }

  async enqueuePhoto(order: OrderReference, photoUri: string): Promise<void> {
    const fileName = `proof-${createIdempotencyKey()}.jpg`;
    await this.options.photoStorage.savePhoto(fileName, photoUri);
    await this.enqueueAction([order], { type: 'photo', fileName });
  }

  dismissRefusals(orderIds: string[]): Promise<void> {
    return this.removeEntries(
      entry => orderIds.includes(entry.orderId) && !!entry.refusalCode,
    );
  }

  clearEntries(): Promise<void> {
    return this.removeEntries(() => true);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.sendReadyEntries();
  }

  /** Ends every backoff delay. */
  retryEntries(): void {
    this.clearRetryTimers();
    this.sendReadyEntries();
  }

  /** Stops sending. An entry in flight stays stored, and the user's next queue replays it. */
  close(): void {
    this.isClosed = true;
    this.clearRetryTimers();
  }

  private clearRetryTimers(): void {
    this.retryTimers.forEach(timer => clearTimeout(timer));
    this.retryTimers.clear();
  }

  private async setEntries(entries: QueueEntry[]): Promise<void> {
    const { cacheStorage, onChange, onWriteError } = this.options;
    this.entries = entries;
    if (!this.isClosed) {
      onChange(entries);
    }
    this.lastWrite = this.lastWrite
      .then(() =>
        entries.length > 0
          ? cacheStorage.setItem(this.storageKey, JSON.stringify(entries))
          : cacheStorage.removeItem(this.storageKey),
      )
      .catch(onWriteError);
    await this.lastWrite;
    this.sendReadyEntries();
  }

  private updateEntry(
    entry: QueueEntry,
    changes: Partial<QueueEntry>,
  ): Promise<void> {
    return this.setEntries(
      this.entries.map(candidate =>
        candidate === entry ? { ...entry, ...changes } : candidate,
      ),
    );
  }

  private async removeEntries(
    predicate: (entry: QueueEntry) => boolean,
  ): Promise<void> {
    const { photoStorage, onError } = this.options;
    const removedEntries = this.entries.filter(predicate);
    await this.setEntries(this.entries.filter(entry => !predicate(entry)));
    for (const { action } of removedEntries) {
      if (action.type === 'photo') {
        await photoStorage.removePhoto(action.fileName).catch(onError);
      }
    }
  }

  private sendReadyEntries(): void {
    if (!this.isOnline || this.isClosed) {
      return;
    }
    const blockedOrderIds = new Set(this.retryTimers.keys());
    for (const entry of this.entries.filter(item => !item.refusalCode)) {
      const channel = entry.action.type === 'photo' ? 'upload' : 'action';
      if (
        !blockedOrderIds.has(entry.orderId) &&
        !this.busyChannels.has(channel)
      ) {
        this.busyChannels.add(channel);
        void this.processEntry(entry).finally(() => {
          this.busyChannels.delete(channel);
          this.sendReadyEntries();
        });
      }
      blockedOrderIds.add(entry.orderId);
    }
  }

  private async processEntry(entry: QueueEntry): Promise<void> {
    try {
      await this.options.sendEntry(entry);
      if (!this.isClosed) {
        await this.removeEntries(candidate => candidate === entry);
      }
    } catch (error) {
      if (!this.isClosed) {
        await this.recordFailure(entry, error);
      }
    }
  }

  private recordFailure(entry: QueueEntry, error: unknown): Promise<void> {
    if (error instanceof ApiError && !RETRYABLE_CODES.includes(error.code)) {
      return this.updateEntry(entry, { refusalCode: error.code });
    }
    this.options.onError(error);
    const { orderId, failedAttemptCount } = entry;
    const retryDelayMs = Math.min(
      INITIAL_RETRY_DELAY_MS * 2 ** failedAttemptCount,
      MAX_RETRY_DELAY_MS,
    );
    this.retryTimers.set(
      orderId,
      setTimeout(() => {
        this.retryTimers.delete(orderId);
        this.sendReadyEntries();
      }, retryDelayMs),
    );
    return this.updateEntry(entry, {
      failedAttemptCount: failedAttemptCount + 1,
    });
  }
}
