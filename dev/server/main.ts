// Entry point of `npm run dev`.
import { join } from 'node:path';
import { createServer } from 'vite';
import { startFromEnvironment } from './startFromEnvironment';

await startFromEnvironment();
const previewServer = await createServer({
  configFile: join(import.meta.dirname, '../vite.config.ts'),
});
await previewServer.listen();
console.log(`Open the app: ${previewServer.resolvedUrls?.local[0] ?? ''}`);
