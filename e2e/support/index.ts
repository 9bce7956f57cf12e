export { expect } from '@playwright/test';
export { TEST_CARD_NUMBERS } from '../../dev/client/testCards';
export { openApp, refetchApp, setDeviceSettings } from './appPage';
export { test } from './fixtures';
export { saveScreenshot } from './screenshots';
export type { TestSession } from './testAccounts';
