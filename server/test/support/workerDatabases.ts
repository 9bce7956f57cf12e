import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { dropDevDatabase } from '../../../dev/server/devDatabase';

/** Global setup. Each worker writes its database's URL to a file in `databaseUrlDirectory`, for the teardown. */
export default async function setUpWorkerDatabases(project: TestProject) {
  const directory = await mkdtemp(join(tmpdir(), 'noonplate-test-'));
  project.provide('databaseUrlDirectory', directory);
  return async () => {
    await Promise.all(
      (await readdir(directory)).map(async fileName =>
        dropDevDatabase(await readFile(join(directory, fileName), 'utf8')),
      ),
    );
    await rm(directory, { recursive: true });
  };
}
