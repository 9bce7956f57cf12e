// Bundles the production entry points into dist/, or the directory given as argument.
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

// These ship as dozens or hundreds of modules, and each loaded module costs memory. Other registry packages stay external.
const BUNDLED_PACKAGES = [
  '@noonplate/contracts',
  'date-fns',
  'es-toolkit',
  'kysely',
  'libphonenumber-js',
  'typebox',
];

await build({
  absWorkingDir: join(import.meta.dirname, '..'),
  entryPoints: ['src/main.ts', 'src/cli.ts'],
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter(
    name => !BUNDLED_PACKAGES.includes(name),
  ),
});
