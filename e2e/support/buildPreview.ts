import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'vite';

/** Global setup. Workers read the output path from E2E_PREVIEW_DIRECTORY. */
export default async function buildPreview() {
  const outDir = await mkdtemp(path.join(tmpdir(), 'noonplate-preview-'));
  const removePreview = () => rm(outDir, { recursive: true });
  try {
    await build({
      configFile: path.join(import.meta.dirname, '../../dev/vite.config.ts'),
      logLevel: 'error',
      // Without minification, a page error's stack has the source's function names.
      build: { outDir, minify: false, reportCompressedSize: false },
    });
  } catch (error) {
    await removePreview();
    throw error;
  }
  process.env.E2E_PREVIEW_DIRECTORY = outDir;
  return removePreview;
}
