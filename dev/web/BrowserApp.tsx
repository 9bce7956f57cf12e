import { focusManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import type { ReactElement } from 'react';
import { App } from '@/App';
import { apiClient } from '@/services/apiClient';
import { startSession } from '@/store/session';
import { readDeviceSettings } from './deviceSettings';
import { consumeLaunchSession } from './launchSession';
import { browserPlatform } from './platform/browserPlatform';
import { REFETCH_EVENT } from './refetchEvent';

apiClient.interceptors.request.use(config => {
  if (readDeviceSettings().isAirplaneMode) {
    throw new AxiosError('Airplane mode is on', AxiosError.ERR_NETWORK, config);
  }
  return config;
});

window.addEventListener(REFETCH_EVENT, () => {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
});

const launchSession = consumeLaunchSession();
if (launchSession) {
  await startSession(browserPlatform, launchSession);
}

export function BrowserApp(): ReactElement {
  return <App platform={browserPlatform} />;
}
