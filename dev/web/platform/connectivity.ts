import type { Connectivity } from '@/platform/types';
import {
  readDeviceSettings,
  subscribeToDeviceSettings,
} from '../deviceSettings';

export const connectivity: Connectivity = {
  subscribe: listener => {
    function notifyListener(): void {
      listener(navigator.onLine && !readDeviceSettings().isAirplaneMode);
    }
    notifyListener();
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    const unsubscribeFromSettings = subscribeToDeviceSettings(notifyListener);
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
      unsubscribeFromSettings();
    };
  },
};
