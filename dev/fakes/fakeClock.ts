import type { Clock } from '@noonplate/server/providers/types';

/** Stands still until it is set. */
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
