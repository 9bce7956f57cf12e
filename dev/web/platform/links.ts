import type { Unsubscribe } from '@/platform/types';

/** The URL fragment simulates a system link, as in `/#noonplate://week`. */
export function subscribeToLinks(listener: (url: string) => void): Unsubscribe {
  function deliverLink(): void {
    const { hash, pathname, search } = window.location;
    if (hash) {
      window.history.replaceState(null, '', pathname + search);
      listener(hash.slice(1));
    }
  }
  deliverLink();
  window.addEventListener('hashchange', deliverLink);
  return () => window.removeEventListener('hashchange', deliverLink);
}
