import type { Clock } from '@noonplate/server/providers/types';

/** Returns a constant time, which only `setTime` changes. */
export class FakeClock implements Clock {
  #timeMs: number;

  constructor(time: Date | string) {
    this.#timeMs = new Date(time).getTime();
  }

  now(): Date {
    return new Date(this.#timeMs);
  }

  setTime(time: Date | string): void {
    this.#timeMs = new Date(time).getTime();
  }
}
