import { isAxiosError } from 'axios';

/**
 * Calls `poll` now, then `intervalMs` after each call settles, until the returned function is
 * called. A failed request is retried by the next call.
 */
export function startPolling(
  poll: () => Promise<void>,
  intervalMs: number,
): () => void {
  let isStopped = false;

  async function runIteration(): Promise<void> {
    if (isStopped) {
      return;
    }
    try {
      await poll();
    } catch (error) {
      if (!isAxiosError(error)) {
        throw error;
      }
    }
    setTimeout(() => void runIteration(), intervalMs);
  }

  void runIteration();
  return () => {
    isStopped = true;
  };
}
