import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { once } from 'es-toolkit';
import { build } from 'esbuild';

const buildPageScript = once(async () => {
  const { outputFiles } = await build({
    entryPoints: [path.join(import.meta.dirname, 'compareLayouts.ts')],
    bundle: true,
    write: false,
    globalName: 'yogaCheck',
    logLevel: 'error',
  });
  return `${outputFiles[0].text}; yogaCheck.compareLayouts()`;
});

/** Asserts that Yoga, the layout engine on phones, gives each view the size that it has in the browser. */
export async function expectYogaLayout(page: Page, name: string) {
  expect
    .soft(
      await page.evaluate(await buildPageScript()),
      `Yoga layout differences in ${name}`,
    )
    .toEqual([]);
}
