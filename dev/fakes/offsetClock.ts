import { setTimeout as delay } from 'node:timers/promises';
import type { Database } from '@noonplate/server/database/connection';
import type { Clock } from '@noonplate/server/providers/types';
import { noop } from 'es-toolkit';
import { getDevSettings, updateDevSettings } from './devTables';

const POLL_INTERVAL_MS = 50;

export interface OffsetClock extends Clock {
  /** Resolves once the other processes on this database have had time to read the new offset. */
  setTime: (time: Date) => Promise<void>;
  close: () => Promise<void>;
}

/** A running clock at an offset from system time. The offset is stored in MySQL. */
export async function startOffsetClock(
  database: Database,
): Promise<OffsetClock> {
  const controller = new AbortController();
  let offsetMs = 0;

  async function readOffset(): Promise<void> {
    offsetMs = (await getDevSettings(database)).clockOffsetMs;
  }

  async function pollOffset(): Promise<void> {
    while (!controller.signal.aborted) {
      // The last offset applies while the database is unreachable.
      await delay(POLL_INTERVAL_MS, undefined, controller)
        .then(readOffset)
        .catch(noop);
    }
  }

  await readOffset();
  const polling = pollOffset();
  return {
    now: () => new Date(Date.now() + offsetMs),
    async setTime(time): Promise<void> {
      await updateDevSettings(database, {
        clockOffsetMs: time.getTime() - Date.now(),
      });
      await delay(POLL_INTERVAL_MS * 1.5);
      await readOffset();
    },
    close(): Promise<void> {
      controller.abort();
      return polling;
    },
  };
}
