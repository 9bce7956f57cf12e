import { expect, type Page } from '@playwright/test';
import type { Session } from '@noonplate/contracts';
import type { DeviceSettings } from '../../dev/web/deviceSettings';
import { REFETCH_EVENT } from '../../dev/web/refetchEvent';
import {
  DEVICE_SETTINGS_KEY,
  LAUNCH_SESSION_KEY,
} from '../../dev/web/storageKeys';

export const API_URL_PATTERN = '**/api/**';

/**
 * Starts the app with empty storage, signed in when `session` is given. Storage is per tab, so a
 * second user is `await openApp(await context.newPage(), otherSession)`.
 */
export async function openApp(
  page: Page,
  session?: Session,
  deviceSettings: Partial<DeviceSettings> = {},
) {
  const initScript = await page.addInitScript(
    valuesByKey => {
      sessionStorage.clear();
      for (const [key, value] of Object.entries(valuesByKey)) {
        sessionStorage.setItem(key, JSON.stringify(value));
      }
    },
    {
      [DEVICE_SETTINGS_KEY]: deviceSettings,
      ...(session && {
        [LAUNCH_SESSION_KEY]: { token: session.token, user: session.user },
      }),
    },
  );
  await page.goto('/');
  // Otherwise a reload would reset the storage too.
  await initScript.dispose();
  return page;
}

/** Changes permissions or airplane mode, like the dev panel's switches. */
export function setDeviceSettings(
  page: Page,
  settings: Partial<DeviceSettings>,
) {
  return page.evaluate(
    ({ key, changes }) => {
      const current = JSON.parse(sessionStorage.getItem(key) ?? '{}');
      sessionStorage.setItem(key, JSON.stringify({ ...current, ...changes }));
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    { key: DEVICE_SETTINGS_KEY, changes: settings },
  );
}

/** Makes an open app refetch, like the dev panel after it moves the clock. */
export function refetchApp(page: Page) {
  return page.evaluate(
    type => window.dispatchEvent(new Event(type)),
    REFETCH_EVENT,
  );
}

/** Every key and value that the app has stored on the device. */
export function readStorage(page: Page) {
  return page.evaluate(() => Object.entries(sessionStorage).join());
}

/** Cache writes are throttled. */
export async function waitUntilPersisted(page: Page, ...queryKeys: string[][]) {
  for (const queryKey of queryKeys) {
    await expect
      .poll(() => readStorage(page))
      .toContain(JSON.stringify(queryKey));
  }
}
