// Writes docs/openapi.json from the routes and the contracts.
import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from './openApiDocument';

await writeFile(
  new URL('../../docs/openapi.json', import.meta.url),
  JSON.stringify(await buildOpenApiDocument()),
);
