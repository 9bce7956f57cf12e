// Bundles the production entry points into dist/, or the directory given as argument. Registry packages stay external.
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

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
    name => !name.startsWith('@noonplate/'),
  ),
});
