import type { Page, Route } from '@playwright/test';
import { expect, saveScreenshot, setDeviceSettings } from '../support';
import { API_URL_PATTERN } from '../support/appPage';
import { getButton } from '../support/locators';

function failRead(route: Route) {
  const request = route.request();
  return request.method() === 'GET' && request.resourceType() !== 'image'
    ? route.fulfill({
        status: 500,
        json: { code: 'internal_error', message: 'injected failure' },
      })
    : route.fallback();
}

async function waitForContent(page: Page) {
  await expect(
    page.getByRole('heading', {
      name: /^No connection|^We couldn't load this/,
    }),
  ).toHaveCount(0);
  await expect(
    page.getByRole('progressbar', { name: 'Loading', exact: true }),
  ).toHaveCount(0);
}

async function captureOffline(page: Page, name: string) {
  await setDeviceSettings(page, { isAirplaneMode: true });
  await saveScreenshot(page, name);
  await setDeviceSettings(page, { isAirplaneMode: false });
}

/** Captures the open screen as `<name>` and `<name>-offline`. */
export async function captureScreen(page: Page, name: string) {
  await waitForContent(page);
  await saveScreenshot(page, name);
  await captureOffline(page, `${name}-offline`);
}

/**
 * Runs `openScreen` while every read fails, and captures `<name>-error`. Then retries, and continues as
 * `captureScreen`. The screen's data must not be cached yet.
 */
export async function captureQueryScreen(
  page: Page,
  name: string,
  openScreen: () => Promise<unknown>,
) {
  const retryButton = getButton(page, 'Retry').first();
  await page.route(API_URL_PATTERN, failRead);
  await openScreen();
  await expect(retryButton).toBeVisible();
  await saveScreenshot(page, `${name}-error`);
  await page.unroute(API_URL_PATTERN, failRead);
  await retryButton.click();
  await captureScreen(page, name);
}
