import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { hasErrorCode } from '../errors';
import type { PhotoStore } from './types';

export function createFilePhotoStore(rootDirectory: string): PhotoStore {
  return {
    async write(name, content): Promise<void> {
      const path = join(rootDirectory, name);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, content, { flush: true });
    },
    async read(name): Promise<Buffer | null> {
      try {
        return await readFile(join(rootDirectory, name));
      } catch (error) {
        if (hasErrorCode(error, 'ENOENT')) return null;
        throw error;
      }
    },
    remove: name => rm(join(rootDirectory, name), { force: true }),
  };
}
