import type {
  PermissionStatus,
  Unsubscribe,
} from '../../mobile/src/platform/types';
import { DEVICE_SETTINGS_KEY } from './storageKeys';

export type PermissionName = 'location' | 'camera' | 'notifications';

/** The simulated phone's system settings. */
export interface DeviceSettings extends Record<
  PermissionName,
  PermissionStatus
> {
  isAirplaneMode: boolean;
}

const DEFAULT_SETTINGS: DeviceSettings = {
  location: 'granted',
  camera: 'granted',
  notifications: 'granted',
  isAirplaneMode: false,
};

export function readDeviceSettings(): DeviceSettings {
  const json = sessionStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}';
  return {
    ...DEFAULT_SETTINGS,
    ...(JSON.parse(json) as Partial<DeviceSettings>),
  };
}

export function writeDeviceSettings(settings: DeviceSettings): void {
  sessionStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify(settings));
}

/** Calls `listener` when another frame of this tab writes the settings. */
export function subscribeToDeviceSettings(listener: () => void): Unsubscribe {
  function handleStorage(event: StorageEvent): void {
    if (event.key === DEVICE_SETTINGS_KEY) {
      listener();
    }
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}

export function readPermission(
  name: PermissionName,
): Promise<PermissionStatus> {
  return Promise.resolve(readDeviceSettings()[name]);
}
