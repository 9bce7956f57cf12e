import { setImmediate } from 'node:timers/promises';

const TIME_SLICE_MS = 2;

/** Runs `steps` to its result, and yields to the event loop after each time slice. */
export async function runInTimeSlices<T>(
  steps: Generator<void, T>,
): Promise<T> {
  let deadline = performance.now() + TIME_SLICE_MS;
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() >= deadline) {
      await setImmediate();
      deadline = performance.now() + TIME_SLICE_MS;
    }
  }
}
