import {
  addMilliseconds,
  addSeconds,
  type Duration,
  milliseconds,
} from 'date-fns';
import type { AppContext } from '../../src/context';
import { runDueJobs } from '../../src/jobs/scheduler';
import { toInstant } from '../../src/utils/time';
import { NEW_YORK, TODAY } from './constants';
import type { TestServer } from './testServer';

/** `localTime` is HH:mm or HH:mm:ss. Runs no job. */
export function setLocalTime(
  { clock }: TestServer,
  localTime: string,
  date = TODAY,
  timezone = NEW_YORK.timezone,
) {
  clock.setTime(
    addSeconds(
      toInstant(date, localTime.slice(0, 5), timezone),
      Number(localTime.slice(6)),
    ),
  );
}

/** Adds elapsed time, so a day is always 24 hours. Runs no job. */
export function advanceClock({ clock }: TestServer, duration: Duration) {
  clock.setTime(addMilliseconds(clock.now(), milliseconds(duration)));
}

/** Acts as one worker until no job has work left. `overrides` replaces dependencies for this run only. */
export function runJobs(
  { context }: TestServer,
  overrides: Partial<AppContext> = {},
) {
  return runDueJobs({ ...context, ...overrides });
}

/** Sets the clock to a New York time and runs the jobs. */
export function runJobsAt(server: TestServer, localTime: string, date = TODAY) {
  setLocalTime(server, localTime, date);
  return runJobs(server);
}
