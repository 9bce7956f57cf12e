import { useEffect, useState } from 'react';
import { appStore } from '@/store/appStore';
import { clockOffsetMsAtom, getServerNowMs } from '@/store/serverClock';

/** Server time in epoch milliseconds, updated every `intervalMs` and when the offset changes. */
export function useServerNow(intervalMs = 1_000): number {
  const [nowMs, setNowMs] = useState(getServerNowMs);

  useEffect(() => {
    const updateNow = (): void => setNowMs(getServerNowMs());
    const intervalId = setInterval(updateNow, intervalMs);
    const unsubscribe = appStore.sub(clockOffsetMsAtom, updateNow);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [intervalMs]);

  return nowMs;
}
