import { useEffect, useState, useSyncExternalStore } from 'react';
import { appStore } from '@/store/appStore';
import { clockOffsetMsAtom, getServerNowMs } from '@/store/serverClock';

const DEFAULT_INTERVAL_MS = 1_000;

function subscribeToClock(
  listener: () => void,
  intervalMs = DEFAULT_INTERVAL_MS,
): () => void {
  const intervalId = setInterval(listener, intervalMs);
  const unsubscribe = appStore.sub(clockOffsetMsAtom, listener);
  return () => {
    clearInterval(intervalId);
    unsubscribe();
  };
}

/** Server time in epoch milliseconds, updated every `intervalMs` and when the offset changes. */
export function useServerNow(intervalMs?: number): number {
  const [nowMs, setNowMs] = useState(getServerNowMs);
  useEffect(
    () => subscribeToClock(() => setNowMs(getServerNowMs()), intervalMs),
    [intervalMs],
  );
  return nowMs;
}

/** Calls `select` every second, and renders the caller again only when its result changes. */
export function useServerTimeSelector<Value extends boolean | number | string>(
  select: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => select(getServerNowMs()));
}

/** Whether server time has reached `timeMs`. */
export function useHasTimePassed(timeMs: number): boolean {
  return useServerTimeSelector(nowMs => nowMs >= timeMs);
}
