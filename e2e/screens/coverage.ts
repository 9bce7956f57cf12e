import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { difference, kebabCase } from 'es-toolkit';
import { expect, test } from '@playwright/test';
import { getScreenshotDirectory } from '../support/screenshots';

const SCREEN_SUFFIX = 'Screen.tsx';

test('every screen component has a screenshot, online and offline', async () => {
  const sourcePaths = await readdir(
    path.join(import.meta.dirname, '../../mobile/src/screens'),
    { recursive: true },
  );
  const expectedFileNames = sourcePaths
    .filter(sourcePath => sourcePath.endsWith(SCREEN_SUFFIX))
    .map(sourcePath => kebabCase(path.basename(sourcePath, SCREEN_SUFFIX)))
    .flatMap(name => [`${name}-320.png`, `${name}-offline-320.png`]);

  expect(expectedFileNames).toContain('today-320.png');
  expect(
    difference(expectedFileNames, await readdir(getScreenshotDirectory())),
  ).toEqual([]);
});
