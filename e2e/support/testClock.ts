import type { DevApi } from '../../dev/client/devApi';
import {
  computeNewYorkInstant,
  formatNewYorkTime,
} from '../../dev/client/newYorkTime';

/** Every test starts on this Tuesday at 08:15 in New York. */
export const START_TIME = new Date('2027-03-02T08:15:00-05:00');

/** `localTime` is HH:mm in New York. `dayOffset` counts from the clock's current date. */
export function createTestClock(devApi: DevApi) {
  /** Moves the clock forward and runs no job. */
  async function setTime(localTime: string, dayOffset = 0) {
    await devApi.setTime(
      computeNewYorkInstant(await devApi.getTime(), localTime, dayOffset),
    );
  }

  /** Moves the clock forward, then runs every due job. */
  async function advanceTo(localTime: string, dayOffset = 0) {
    await setTime(localTime, dayOffset);
    await devApi.runJobs();
  }

  /** Returns YYYY-MM-DD. */
  async function getDate(dayOffset = 0) {
    const instant = computeNewYorkInstant(
      await devApi.getTime(),
      '12:00',
      dayOffset,
    );
    return formatNewYorkTime(instant, 'yyyy-MM-dd');
  }

  return { setTime, advanceTo, getDate };
}

export type TestClock = ReturnType<typeof createTestClock>;
