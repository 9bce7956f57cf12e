import type { Session } from '@noonplate/contracts';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useState } from 'react';
import { usePlatform } from '@/platform/PlatformContext';
import { createPersistOptions, createQueryClient } from '@/services/queryCache';

interface SessionQueryProviderProps {
  session: Session | null;
  children: ReactNode;
}

/** Keyed by token, so a late response for one user cannot reach the next user's cache. */
export function SessionQueryProvider({
  session,
  children,
}: SessionQueryProviderProps): ReactElement {
  const { cacheStorage, crashReporter } = usePlatform();
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  const [persistOptions] = useState(() =>
    createPersistOptions(cacheStorage, session),
  );

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
