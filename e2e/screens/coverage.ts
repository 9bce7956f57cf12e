import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { difference, kebabCase } from 'es-toolkit';
import { expect, test } from '@playwright/test';
import { getScreenshotDirectory } from '../support/screenshots';

const SCREEN_SUFFIX = 'Screen.tsx';

// These make no request and no device call.
const SCREENS_WITHOUT_ERROR_STATE = ['account-deleted'];

const SCREENS_WITH_EMPTY_STATE = [
  'admin-day',
  'admin-log',
  'admin-run',
  'cards',
  'day',
  'delivery',
  'dish-detail',
  'dishes',
  'dispatch',
  'edit-address',
  'favorites',
  'history',
  'kitchen',
  'manage',
  'manual-refunds',
  'menu',
  'notifications',
  'overview',
  'referrals',
  'review',
  'run',
  'staff',
  'support',
  'support-inbox',
  'support-thread',
  'today',
  'trip',
  'undeliverable-messages',
  'unknown-payments',
  'waitlist-demand',
  'wallet',
  'week',
];

test('every screen component has a screenshot of each of its states', async () => {
  const sourcePaths = await readdir(
    path.join(import.meta.dirname, '../../mobile/src/screens'),
    { recursive: true },
  );
  const screenNames = sourcePaths
    .filter(sourcePath => sourcePath.endsWith(SCREEN_SUFFIX))
    .map(sourcePath => kebabCase(path.basename(sourcePath, SCREEN_SUFFIX)));
  const expectedFileNames = [
    ...screenNames,
    ...screenNames.map(name => `${name}-offline`),
    ...difference(screenNames, SCREENS_WITHOUT_ERROR_STATE).map(
      name => `${name}-error`,
    ),
    ...SCREENS_WITH_EMPTY_STATE.map(name => `${name}-empty`),
  ].map(name => `${name}-320.png`);

  expect(screenNames).toContain('today');
  expect(
    difference(expectedFileNames, await readdir(getScreenshotDirectory())),
  ).toEqual([]);
});
