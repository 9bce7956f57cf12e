import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import type { Session } from '@noonplate/contracts';
import { writeLaunchSession } from '../launchSession';
import { clearAppStorage } from '../platform/storage';
import { REFETCH_EVENT } from '../refetchEvent';
import { AccountsSection } from './AccountsSection';
import { ClockSection } from './ClockSection';
import { DeviceSection } from './DeviceSection';
import { MessagesSection } from './MessagesSection';
import { PaymentsSection } from './PaymentsSection';
import { PhoneFrame } from './PhoneFrame';
import { ResetButton } from './ResetButton';
import './panel.css';

const queryClient = new QueryClient({
  defaultOptions: {
    queries: { refetchInterval: 2_000, retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [launchCount, setLaunchCount] = useState(0);

  function restartApp(session?: Session): void {
    // Replace the iframe first: the running app would write its cache back.
    flushSync(() => setLaunchCount(count => count + 1));
    clearAppStorage();
    if (session) {
      writeLaunchSession(session);
    }
  }

  function refetchApp(): void {
    frameRef.current?.contentWindow?.dispatchEvent(new Event(REFETCH_EVENT));
  }

  return (
    <QueryClientProvider client={queryClient}>
      <div className="preview">
        <PhoneFrame key={launchCount} ref={frameRef} />
        <aside className="panel" aria-label="Dev panel">
          <header>
            <h1>
              Noonplate <span>Dev panel</span>
            </h1>
            <ResetButton onReset={restartApp} />
          </header>
          <div className="column">
            <AccountsSection onSignIn={restartApp} />
            <DeviceSection />
          </div>
          <div className="column">
            <ClockSection onChange={refetchApp} />
            <MessagesSection />
            <PaymentsSection />
          </div>
        </aside>
      </div>
    </QueryClientProvider>
  );
}
