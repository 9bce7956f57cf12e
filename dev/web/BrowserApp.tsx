import type { ReactElement } from 'react';
import { App } from '@/App';
import { browserPlatform } from './platform/browserPlatform';

export function BrowserApp(): ReactElement {
  return <App platform={browserPlatform} />;
}
