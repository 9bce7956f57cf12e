export { expect } from '@playwright/test';
export { TEST_CARD_NUMBERS } from '../../dev/client/testCards';
export {
  openApp,
  refetchApp,
  saveScreenshot,
  setDeviceSettings,
} from './appPage';
export { test } from './fixtures';
export type { TestSession } from './testAccounts';
